import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Fill } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { sourceOf } from "@/scenes/feedback/parts/placeName";
import { Highlighted } from "./Highlighted";

/** A passage of the item `itemId`, which opens in the reader. */
export function Quote({ courseId, itemId, passage, terms, query }) {
  const wording = useWording();
  const colors = useColors();
  const navigation = useNavigation();
  const { id, text, state = "current" } = passage;
  const open = state === "removed" ? undefined : () => navigation.push("Reader", { courseId, itemId, passageId: id, query });
  const Base = open ? Touchable : View;
  const look = { flexDirection: "row", alignItems: "center", padding: 8, paddingLeft: 10, borderLeftWidth: 3, borderRadius: 6 };

  return (
    <Base {...(open && { onPress: open })} style={[look, { borderColor: colors.primary, backgroundColor: colors.elevation.level3 }]}>
      <Fill>
        <Text variant="label">{sourceOf(wording, passage)}</Text>
        {text ? <Highlighted variant="secondary" numberOfLines={terms ? 3 : 2} text={text} terms={terms} /> : null}
        {state === "current" ? null : <Text variant="caption">{wording.t(`feedback.quote.${state}`)}</Text>}
      </Fill>
      {open ? <Icon name="chevron-right" /> : null}
    </Base>
  );
}
