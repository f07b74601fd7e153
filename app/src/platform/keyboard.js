import { useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView } from "react-native-keyboard-controller";

export const useKeyboardOpen = () => useKeyboardState((state) => state.isVisible);

/** The style of a text field that is as high as its text, which a phone's is by itself. */
export const GROWS_WITH_TEXT = {};
