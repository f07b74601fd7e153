import { MAX_PAGE_SIZE, MAX_QUERY_CHARS, PAGE_SIZE } from "@els/core/feedback/limits";
import { searchTerms } from "@els/core/feedback/search";
import { useEffect, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { CourseGate } from "@/scenes/feedback/courses/CourseGate";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { Quote } from "@/scenes/feedback/items/Quote";
import { CardList } from "./CardList";
import { ListRow } from "./ListRow";

const TYPING_PAUSE_MS = 200;
const FIRST_PASSAGES = 3;

function Hit({ item, passages, query, terms }) {
  const { t } = useWording();
  const [all, setAll] = useState(false);
  const shown = all ? passages : passages.slice(0, FIRST_PASSAGES);
  return (
    <ItemCard preview item={item} terms={terms}>
      {passages.length > 0 && (
        <>
          {shown.map((passage) => (
            <Quote key={passage.id} courseId={item.courseId} itemId={item.id} passage={passage} terms={terms} query={query} />
          ))}
          {shown.length < passages.length && <Button compact kind="text" label={t("courses.search.morePassages")} onPress={() => setAll(true)} />}
        </>
      )}
    </ItemCard>
  );
}

function Results({ courseId, query }) {
  const { t } = useWording();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const asked = useFeedback("search", [courseId, query, { limit }], { keepPrevious: true });
  // The phone's own hits stand in until the server has looked through the transcripts.
  const here = useFeedback("searchHere", [courseId, query], { enabled: asked.isPending });
  const search = asked.isPending && here.data?.hits.length ? here : asked;
  const terms = useMemo(() => searchTerms(query), [query]);
  const rows = useMemo(() => search.data?.hits.map((hit) => ({ id: hit.item.id, ...hit })), [search.data]);
  if (!rows)
    return (
      <ListRow>
        <Loaded query={search} />
      </ListRow>
    );

  const { hasMore, everywhere } = search.data;
  const count = hasMore ? t("courses.search.manyHits", { total: rows.length }) : t("courses.search.hits", { count: rows.length });
  return (
    <>
      <ListRow>
        <Text role="status" variant="secondary">
          {asked.isPending ? t("common.loading") : [count, !everywhere && t("courses.search.partial")].filter(Boolean).join(" ")}
        </Text>
      </ListRow>
      <CardList
        data={rows}
        renderItem={({ item: hit }) => (
          <ListRow>
            <Hit item={hit.item} passages={hit.passages} query={query} terms={terms} />
          </ListRow>
        )}
        onEndReached={() => hasMore && setLimit(Math.min(limit * 2, MAX_PAGE_SIZE))}
      />
    </>
  );
}

function Search({ courseId }) {
  const { t } = useWording();
  const [typed, setTyped] = useState("");
  const [query, setQuery] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim().slice(0, MAX_QUERY_CHARS)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const label = t("courses.search.open");
  return (
    <Screen scroll={false} title={label}>
      <ListRow>
        <TextField
          autoFocus
          hideLabel
          label={label}
          placeholder={t("courses.search.placeholder")}
          returnKeyType="search"
          autoCorrect={false}
          limit={MAX_QUERY_CHARS}
          value={typed}
          onChangeText={setTyped}
          style={{ marginTop: 8 }}
        />
        {query ? null : <EmptyState icon="magnify" title={t("courses.search.prompt")} text={t("courses.search.promptText")} />}
      </ListRow>
      {query ? <Results key={query} courseId={courseId} query={query} /> : null}
    </Screen>
  );
}

export function SearchScreen({ route }) {
  return <CourseGate courseId={route.params.courseId}>{(course) => <Search courseId={course.id} />}</CourseGate>;
}
