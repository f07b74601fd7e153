import { FlatList } from "react-native";
import { KeyboardAwareScrollView } from "@/platform/keyboard";
import { COLUMN, CONTROL_HEIGHT, GUTTER } from "@/theme/sizes";

// A focused field stays clear of a footer with one row of buttons.
const renderScroller = (props) => <KeyboardAwareScrollView {...props} bottomOffset={CONTROL_HEIGHT + 3 * GUTTER} />;

/** A virtualised list for a Screen with `scroll={false}`. `header` scrolls with the rows, and may hold a form. */
export function ColumnList({ header, empty, ...list }) {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
      renderScrollComponent={renderScroller}
      contentContainerStyle={[COLUMN, { padding: GUTTER }]}
      ListHeaderComponent={<>{header}</>}
      ListHeaderComponentStyle={{ gap: GUTTER, marginBottom: GUTTER }}
      ListEmptyComponent={empty}
      {...list}
    />
  );
}
