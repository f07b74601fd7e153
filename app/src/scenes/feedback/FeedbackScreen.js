import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useUser } from "@/hooks/useFeedback";
import { CourseList } from "./courses/CourseList";
import { SignInHint } from "./courses/SignInHint";

export function FeedbackScreen() {
  const { t } = useWording();
  const user = useUser();
  return <Screen title={t("common.tabs.Feedback")}>{user ? <CourseList key={user.id} user={user} /> : <SignInHint />}</Screen>;
}
