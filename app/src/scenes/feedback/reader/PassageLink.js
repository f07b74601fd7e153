import { LinkRow } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { sourceOf } from "@/scenes/feedback/parts/placeName";

/** A row that quotes the start of a passage and leads to it. */
export function PassageLink({ passage, index, description, onPress, children }) {
  const wording = useWording();
  return (
    <LinkRow title={sourceOf(wording, passage, index)} description={description} onPress={onPress}>
      <Text variant="secondary" color="onSurface" numberOfLines={3}>
        {passage.text}
      </Text>
      {children}
    </LinkRow>
  );
}
