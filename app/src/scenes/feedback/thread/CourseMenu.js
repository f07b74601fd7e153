import { useNavigation } from "@react-navigation/native";
import { Menu } from "@/components/Menu";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

export function CourseMenu({ course, onShowUnsent }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { feedback } = useServices();
  const { confirm } = usePrompts();
  const teaches = course.role === "teacher";
  const goTo = (name) => () => navigation.navigate(name, { courseId: course.id });

  const [leave] = useAction(async () => {
    const warning = course.pendingCount + course.failedCount > 0 && t("courses.leaveUnsent");
    const body = [warning, t(`courses.leaveBody.${course.role}`)].filter(Boolean).join(" ");
    if (!(await confirm({ title: t("courses.leaveTitle"), body, confirmLabel: t("courses.leave"), destructive: true }))) return;
    await feedback.leaveCourse(course.id);
    navigation.popToTop();
  }, "errors");

  const entries = [
    teaches && { icon: "help-circle-outline", title: t("courses.questions"), onPress: goTo("OpenQuestions") },
    teaches && { icon: "account-cog-outline", title: t("courses.manage"), description: t("courses.manageHint"), onPress: goTo("ManageCourse") },
    { icon: "file-edit-outline", title: t("courses.unsent.title"), onPress: onShowUnsent },
    (!teaches || course.teacherNames.length > 1) && { icon: "exit-run", tone: "error", title: t("courses.leave"), onPress: leave },
  ];
  return <Menu title={course.title} label={t("courses.menu")} color="onBand" entries={entries} />;
}
