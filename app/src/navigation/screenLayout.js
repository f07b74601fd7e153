import { useIsFocused } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { ScreenFailure } from "@/components/ScreenFailure";
import { COVERED_SCREENS } from "@/platform/coveredScreens";

/** Keeps a browser's Tab key out of the screens that lie behind or beside the one in front. */
function WhileInFront({ children }) {
  const covered = !useIsFocused();
  return (
    <View inert={covered} style={[{ flex: 1 }, covered && COVERED_SCREENS.style]}>
      {children}
    </View>
  );
}

/** Surrounds every screen of the stack and of the tabs. Uncaught, a screen's error would end the app, and a recording with it. */
export const screenLayout = ({ children }) => (
  <WhileInFront>
    <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
  </WhileInFront>
);
