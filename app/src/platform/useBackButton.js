import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's Back to `onBack`, for steps that the navigator doesn't know. With null it does what it usually does. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
