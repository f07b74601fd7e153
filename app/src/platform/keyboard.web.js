// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider } from "react";
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from "react-native";

export const useKeyboardOpen = () => false;

export const GROWS_WITH_TEXT = { fieldSizing: "content" };
