import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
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

/** Surrounds every screen of the stack and of the tabs. */
export const screenLayout = ({ children }) => <WhileInFront>{children}</WhileInFront>;
