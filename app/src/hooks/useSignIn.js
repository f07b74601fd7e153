import { useTheme } from "react-native-paper";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "./useAction";

/** The props of a button that opens the sign-in page. */
export function useSignIn() {
  const { account } = useServices();
  const { t, language } = useWording();
  const theme = useTheme().dark ? "dark" : "light";
  const [onPress, busy] = useAction(() => account.signIn({ language, theme }), "errors");
  return { label: t("account.signIn"), icon: "login", onPress, busy };
}
