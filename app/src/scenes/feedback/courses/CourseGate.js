import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useFeedback, useUser, useWatching } from "@/hooks/useFeedback";
import { SignInHint } from "./SignInHint";

/** Calls `children` with the COURSE. Without it, shows a screen that says why: the sign-in or the membership can end at any time. */
export function CourseGate({ courseId, children }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const user = useUser();
  const query = useFeedback("course", [courseId], { keepPrevious: true });
  if (user && query.data) return <Fragment key={user.id}>{children(query.data)}</Fragment>;

  const action = { label: t("courses.toList"), onPress: () => navigation.popToTop() };
  return (
    <Screen title={t("courses.course")}>
      {user ? <Loaded query={query}>{() => <EmptyState icon="school-outline" title={t("courses.gone")} action={action} />}</Loaded> : <SignInHint />}
    </Screen>
  );
}

/** Makes a screen that keeps its course fresh while it is in front. `View` gets the route's params and the `course`. */
export const courseScreen = (View) =>
  function CourseScreen({ route: { params } }) {
    useWatching(params.courseId);
    return <CourseGate courseId={params.courseId}>{(course) => <View course={course} {...params} />}</CourseGate>;
  };
