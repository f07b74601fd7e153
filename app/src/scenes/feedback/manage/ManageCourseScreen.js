import { useState } from "react";
import { Button } from "@/components/Button";
import { ColumnList } from "@/components/ColumnList";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { PeopleSearch, usePeopleSearch } from "@/scenes/feedback/parts/PeopleSearch";
import { AddTeacherSheet } from "./AddTeacherSheet";
import { CourseTitle } from "./CourseTitle";
import { JoinCode } from "./JoinCode";
import { MemberRow } from "./MemberRow";

// Joining changes no item, so nothing else would reload the list while a hall types in the code.
const MEMBERS_EVERY_MS = 10_000;
const removedLast = ({ members }) => [...members.filter((member) => !member.removed), ...members.filter((member) => member.removed)];

function Management({ course }) {
  const { t } = useWording();
  const [adding, setAdding] = useState(false);
  const members = useFeedback("members", [course.id], { select: removedLast, refetchInterval: MEMBERS_EVERY_MS });
  const search = usePeopleSearch(members.data);
  const counted = (role) => ({ count: members.data.filter((member) => member.role === role && !member.removed).length });

  const header = (
    <>
      <OfflineNotice text={t("teaching.needsServer")} />
      <CourseTitle course={course} />
      <JoinCode course={course} />
      <Stack gap={0}>
        <Text variant="section">{t("teaching.members.heading")}</Text>
        {members.data && (
          <Text variant="secondary">{`${t("courses.students", counted("student"))} · ${t("teaching.members.teachers", counted("teacher"))}`}</Text>
        )}
      </Stack>
      <Button kind="outlined" icon="account-plus-outline" label={t("teaching.members.addTeacher")} onPress={() => setAdding(true)} />
      <PeopleSearch search={search} />
    </>
  );

  return (
    <Screen title={t("courses.manage")} scroll={false}>
      <ColumnList
        header={header}
        data={search.found}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => <MemberRow courseId={course.id} member={item} />}
        empty={<Loaded query={members}>{() => <Text color="onSurfaceVariant">{t("teaching.nobodyFound")}</Text>}</Loaded>}
      />
      {adding && <AddTeacherSheet courseId={course.id} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export const ManageCourseScreen = courseScreen(Management);
