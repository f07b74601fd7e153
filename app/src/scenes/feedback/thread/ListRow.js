import { ScrollView } from "react-native";
import { Stack } from "@/components/Stack";
import { COLUMN } from "@/theme/sizes";

/** Centres a row of a list that is as wide as the window, so that the wheel scrolls it from anywhere. A `first` one stands below a bar. */
export function ListRow({ first, children }) {
  return (
    <Stack gap={8} style={[COLUMN, { paddingHorizontal: 12, paddingVertical: 4 }, first && { marginTop: 8 }]}>
      {children}
    </Stack>
  );
}

/** Stands in place of an empty list, and scrolls as the list would. */
export function OnlyRow({ children }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <ListRow first>{children}</ListRow>
    </ScrollView>
  );
}
