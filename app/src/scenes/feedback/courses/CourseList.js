import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useFeedback, useWatching } from "@/hooks/useFeedback";
import { useStore } from "@/hooks/useStore";
import { AddCourseSheet } from "./AddCourseSheet";
import { CourseCard } from "./CourseCard";
import { NotLoaded } from "./NotLoaded";

export function CourseList({ user }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { listed } = useStore(useServices().feedback.status);
  const query = useFeedback("courses");
  const [adding, setAdding] = useState(null);
  useWatching();

  const teaches = user.role === "teacher";
  const buttonFor = (way) => ({ label: t(`courses.${way}`), icon: "plus", onPress: () => setAdding(way) });
  const main = buttonFor(teaches ? "create" : "join");
  function open(course) {
    setAdding(null);
    navigation.navigate("CourseThread", { courseId: course.id });
  }

  function show(courses) {
    if (!courses.length && !listed) return <NotLoaded />;
    if (!courses.length)
      return <EmptyState icon="school-outline" title={t("courses.none")} text={t(`courses.noneText.${user.role}`)} action={main} />;
    return (
      <Stack>
        <Text variant="section">{t("courses.title")}</Text>
        {courses.map((course) => (
          <CourseCard key={course.id} course={course} onPress={() => open(course)} />
        ))}
        <Button kind="outlined" {...main} />
      </Stack>
    );
  }

  return (
    <>
      <OfflineNotice />
      <Loaded query={query}>{show}</Loaded>
      {adding && <AddCourseSheet way={adding} onAdded={open} onClose={() => setAdding(null)} />}
    </>
  );
}
