import { Stack } from "@/components/Stack";
import { COLUMN } from "@/theme/sizes";

/** Centres a row of a list that is as wide as the window, so that the wheel scrolls it from anywhere. */
export function ListRow({ children }) {
  return (
    <Stack gap={8} style={[COLUMN, { paddingHorizontal: 12, paddingVertical: 4 }]}>
      {children}
    </Stack>
  );
}
