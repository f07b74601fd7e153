import { AppState } from "react-native";
import { createStore } from "@/services/store";

/** A store of `{ active }`. In a browser, AppState follows the tab's visibility. */
export const foreground = createStore({ active: AppState.currentState !== "background" });

AppState.addEventListener("change", (state) => foreground.set({ active: state !== "background" }));
