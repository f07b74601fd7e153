import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

/** Calls `read` every `ms` while the screen can be seen, and returns its latest result. `read` must be stable. */
export function useTicking(read, ms) {
  const [value, setValue] = useState(read);

  useFocusEffect(
    useCallback(() => {
      const refresh = () => AppState.currentState !== "background" && setValue(read());
      refresh();
      const timer = setInterval(refresh, ms);
      const appState = AppState.addEventListener("change", refresh);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, [read, ms]),
  );
  return value;
}
