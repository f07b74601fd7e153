import { act, render, screen } from "@testing-library/react-native";
import { Platform, Text, View } from "react-native";
import { Dialog } from "./dialogs";

const dialog = (words) => (
  <View>
    <Dialog key={words}>
      <Text>{words}</Text>
    </Dialog>
  </View>
);
const isShown = (words) => screen.queryByText(words) !== null;

test("a dialog opens at once, but on iOS not before the one that it follows is gone", () => {
  jest.useFakeTimers();
  render(dialog("menu"));
  expect(isShown("menu")).toBe(true);

  screen.rerender(dialog("editor"));
  expect([isShown("menu"), isShown("editor")]).toEqual([false, Platform.OS !== "ios"]);
  act(() => jest.advanceTimersByTime(150));
  expect(isShown("editor")).toBe(true);
});
