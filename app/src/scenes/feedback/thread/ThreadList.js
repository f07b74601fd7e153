import { useEffect, useState } from "react";
import { Loaded } from "@/components/Loaded";
import { useServices } from "@/context/ServicesContext";
import { useFeedback } from "@/hooks/useFeedback";
import { NotLoaded } from "@/scenes/feedback/courses/NotLoaded";
import { ListRow, OnlyRow } from "./ListRow";
import { ThreadItems } from "./ThreadItems";
import { firstWindow, newerWindow, olderWindow, queryOf } from "./threadWindow";

function Window({ ref, course, kind, opening, empty, onRestart }) {
  const [window, setWindow] = useState(() => firstWindow(opening.unreadCount));
  const query = useFeedback("thread", [course.id, { kinds: kind && [kind], ...queryOf(window) }], { keepPrevious: true });
  // A page left from the last visit would open the list at the wrong place.
  const [fresh, setFresh] = useState(false);
  if (!fresh && query.isFetchedAfterMount) setFresh(true);

  const page = query.data;
  const settled = !query.isPlaceholderData;
  const atLatest = window.befores.length === 0;

  if (!fresh) return null;
  if (!page)
    return (
      <ListRow>
        <Loaded query={query} />
      </ListRow>
    );
  if (!page.items.length) return <OnlyRow>{page.complete ? empty : <NotLoaded />}</OnlyRow>;
  return (
    <ThreadItems
      ref={ref}
      course={course}
      page={page}
      readUpTo={opening.readUpTo}
      marksRead={!kind}
      atLatest={atLatest && (settled || window.limit > page.items.length)}
      onOlder={() => settled && page.hasOlder && setWindow(olderWindow(window, page.items))}
      onNewer={() => settled && !atLatest && setWindow(newerWindow(window))}
      onRestart={onRestart}
    />
  );
}

const AT_THE_END = { unreadCount: 0, readUpTo: 0 };

/** The course's items, oldest first: all of them, or those of one `kind`. Its ref has `toNewest()`. */
export function ThreadList({ ref, course, kind, empty }) {
  const { feedback } = useServices();
  const [opening, setOpening] = useState(kind ? AT_THE_END : null);
  const [jumps, setJumps] = useState(0);

  // Read once: the divider stays where it is while the mark moves on.
  useEffect(() => {
    const open = (found) => setOpening((current) => current ?? found ?? AT_THE_END);
    feedback.course(course.id).then(open, () => open(null));
  }, [feedback, course.id]);

  function restart() {
    setOpening(AT_THE_END);
    setJumps(jumps + 1);
  }

  return opening && <Window key={jumps} ref={ref} course={course} kind={kind} opening={opening} empty={empty} onRestart={restart} />;
}
