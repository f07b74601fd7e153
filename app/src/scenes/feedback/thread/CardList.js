import { LegendList } from "@legendapp/list/react-native";
import { CommentEditorHost } from "@/scenes/feedback/items/CommentEditor";

const idOf = (entry) => entry.id;

/** A virtualised list of cards of any height. Each entry has an `id`. */
export function CardList(props) {
  return (
    <CommentEditorHost>
      <LegendList
        keyExtractor={idOf}
        estimatedItemSize={150}
        recycleItems={false}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1, minHeight: 0 }}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: 4 }}
        {...props}
      />
    </CommentEditorHost>
  );
}
