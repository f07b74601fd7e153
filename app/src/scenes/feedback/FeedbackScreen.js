import { useNavigation } from "@react-navigation/native";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useUser } from "@/hooks/useFeedback";
import { CourseList } from "./courses/CourseList";
import { SignInHint } from "./courses/SignInHint";

export function FeedbackScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { environment } = useServices();
  const user = useUser();
  return (
    <Screen title={t("common.tabs.Feedback")}>
      {user ? <CourseList key={user.id} user={user} /> : <SignInHint />}
      {user && environment.canRecord && (
        <RowGroup>
          <LinkRow
            title={t("recommendations.title")}
            description={t("recommendations.hint")}
            onPress={() => navigation.navigate("Recommendations")}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
