import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback } from "@/hooks/useFeedback";
import { COLUMN, GUTTER } from "@/theme/sizes";

/** Calls `children` with the course for as long as the user teaches it. A removal or a sign-out can end that while the screen is open. */
export function TeachersOnly({ courseId, children }) {
  const { t } = useWording();
  const course = useFeedback("course", [courseId]);
  if (course.data?.member && course.data.role === "teacher") return children(course.data);
  return (
    <View style={[COLUMN, { padding: GUTTER }]}>
      <Loaded query={course}>
        {() => <EmptyState icon="lock-outline" title={t("teaching.teachersOnly")} text={t("teaching.teachersOnlyText")} />}
      </Loaded>
    </View>
  );
}
