import { ROSTER_FILTERS } from "@els/core/feedback/roster";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ColumnList } from "@/components/ColumnList";
import { EmptyState } from "@/components/EmptyState";
import { HeaderAction } from "@/components/Header";
import { Loaded } from "@/components/Loaded";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { OptionChips } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { PeopleSearch, usePeopleSearch } from "@/scenes/feedback/parts/PeopleSearch";
import { useMoment } from "@/scenes/feedback/parts/useMoment";
import { extensionOf, ExtensionSheet } from "./ExtensionSheet";
import { RosterRow } from "./RosterRow";
import { useRosterExport } from "./useRosterExport";

const EVERYONE = { userId: null };

function Deadline({ assignment, onExtend }) {
  const { t } = useWording();
  const moment = useMoment();
  const extended = extensionOf(assignment, null);
  return (
    <Card gap={4}>
      <Text variant="cardTitle">{assignment.title}</Text>
      <Text variant="secondary">{assignment.dueAt ? t("feedback.tags.due", { when: moment(assignment.dueAt) }) : t("teaching.noDeadline")}</Text>
      {extended && <Text variant="label">{t("teaching.extension.forAllUntil", { when: moment(extended) })}</Text>}
      {assignment.dueAt && (
        <Button
          compact
          kind="outlined"
          icon="clock-plus-outline"
          label={t("teaching.extension.forAll")}
          style={{ marginTop: 4 }}
          onPress={onExtend}
        />
      )}
    </Card>
  );
}

function Roster({ courseId, itemId }) {
  const navigation = useNavigation();
  const { t } = useWording();
  const moment = useMoment();
  const assignment = useFeedback("item", [courseId, itemId]).data;
  const roster = useFeedback("roster", [courseId, itemId]);
  const [filter, setFilter] = useState("all");
  const [extending, setExtending] = useState(null);
  const [exportCsv, exporting] = useRosterExport(roster, assignment);

  const { rows, counts, outdated, fetchedAt } = roster.data ?? {};
  const search = usePeopleSearch(useMemo(() => rows?.filter(ROSTER_FILTERS[filter]), [rows, filter]));
  const filters = counts && Object.keys(ROSTER_FILTERS).map((value) => ({ value, label: t(`teaching.filters.${value}`, { number: counts[value] }) }));
  // The order is fixed here, because a reply takes a student out of "not yet answered".
  const review = useCallback(
    ({ userId }) => navigation.navigate("Review", { courseId, itemId, studentId: userId, queue: search.found.map((row) => row.userId) }),
    [navigation, courseId, itemId, search.found],
  );

  const header = (
    <>
      {outdated && <Notice tone="warning" icon="cloud-off-outline" text={t("teaching.outdated", { when: moment(fetchedAt) })} />}
      {!outdated && <OfflineNotice text={t("teaching.needsServer")} />}
      {assignment && <Deadline assignment={assignment} onExtend={() => setExtending(EVERYONE)} />}
      {counts?.all > 0 && <OptionChips label={t("courses.thread.filter")} options={filters} value={filter} onChange={setFilter} />}
      {counts?.all > 0 && <PeopleSearch search={search} />}
    </>
  );
  const nobody = () =>
    counts.all === 0 ? (
      <EmptyState icon="account-multiple-outline" title={t("teaching.noStudents")} text={t("teaching.noStudentsText")} />
    ) : (
      <EmptyState
        icon="filter-outline"
        title={t(search.query ? "teaching.nobodyFound" : `teaching.nobodyIs.${filter}`)}
        text={t("teaching.otherFilter")}
      />
    );
  const actions = rows && (
    <HeaderAction icon="tray-arrow-down" label="CSV" aria-label={t("teaching.exportCsv")} busy={exporting} onPress={exportCsv} />
  );

  return (
    <Screen title={t("teaching.roster")} scroll={false} actions={actions}>
      <ColumnList
        header={header}
        data={search.found}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => <RosterRow row={item} onOpen={review} onExtend={setExtending} />}
        empty={<Loaded query={roster}>{nobody}</Loaded>}
      />

      {extending && assignment && <ExtensionSheet assignment={assignment} student={extending} onClose={() => setExtending(null)} />}
    </Screen>
  );
}

export const RosterScreen = courseScreen(Roster);
