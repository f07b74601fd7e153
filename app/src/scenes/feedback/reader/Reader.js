import { searchTerms } from "@els/core/feedback/search";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { HeaderAction } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useColors, useWording } from "@/context/AppearanceContext";
import { commentCounts } from "@/entities/hotSpots";
import { lineOf } from "@/entities/lectureLine";
import { depthOfFirstHit } from "@/entities/passageSearch";
import { placeName } from "@/scenes/feedback/parts/placeName";
import { Opening } from "./Opening";
import { ClassOverview, PlainOverview, StressOverview } from "./Overview";
import { PassageList } from "./PassageList";
import { SearchBar } from "./SearchBar";
import { useMyStress } from "./useMyStress";
import { usePassageSearch } from "./usePassageSearch";
import { usePlace } from "./usePlace";

/** A text that has loaded. `target` is the passage to open at, and `query` the words to highlight from the start. */
export function Reader({ title, item, role, passages, comments, target, query, saved, remember, notices }) {
  const wording = useWording();
  const { t, format } = wording;
  const colors = useColors();
  const navigation = useNavigation();
  const line = useMemo(() => lineOf(passages), [passages]);
  const counts = useMemo(() => commentCounts(comments), [comments]);
  const [shiftMs, setShiftMs] = useState(saved.shiftMs);
  const { stress, isPending, lacksRecording } = useMyStress({ item, role, passages, line, shiftMs });

  const firstJump = () => target && { id: target.id, depth: depthOfFirstHit(target.text, searchTerms(query ?? "")) };
  const { index, jump, jumpTo, moveTo } = usePlace({ passages, savedId: saved.passageId, firstJump, remember });
  const search = usePassageSearch({ passages, firstQuery: query, current: index, jumpTo });
  const searching = search.query !== null;

  const { courseId, id: itemId } = item;
  const openPassage = useCallback((passageId) => navigation.push("Passage", { courseId, itemId, passageId }), [navigation, courseId, itemId]);

  function onAsk(at) {
    jumpTo(at);
    openPassage(passages[at].id);
  }
  function onShift(ms) {
    setShiftMs(ms);
    remember({ shiftMs: ms });
  }

  function overview() {
    const whole = line.timed ? format.elapsed(line.to) : passages.length;
    const placeText = t("reader.placeOf", { place: placeName(wording, passages[index], index), whole });
    const strip = { line, index, placeText, onJump: jumpTo };
    if (stress) return <StressOverview {...{ strip, passages, stress, onAsk }} alignment={{ startsAt: item.startsAt, shiftMs, onShift }} />;
    return role === "teacher" && item.kind === "transcript" ? <ClassOverview {...{ strip, passages, comments }} /> : <PlainOverview strip={strip} />;
  }

  const searchToggle = (
    <HeaderAction
      iconOnly
      icon={searching ? "close" : "magnify"}
      label={t(searching ? "reader.search.close" : "reader.search.open")}
      onPress={() => search.setQuery(searching ? null : "")}
    />
  );
  const paper = { flex: 1, backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Screen title={title} actions={searchToggle} scroll={false}>
      {searching ? <SearchBar search={search} autoFocus={search.query === ""} /> : notices}
      <View style={[paper, searching ? { borderTopWidth: 1 } : { borderBottomWidth: 1 }]}>
        {isPending ? null : (
          <PassageList
            {...{ passages, index, jump, line, stress, counts, search }}
            header={<Opening item={item} passageCount={passages.length} lacksRecording={lacksRecording} />}
            onPlace={moveTo}
            onOpen={openPassage}
          />
        )}
      </View>
      {searching || isPending ? null : overview()}
    </Screen>
  );
}
