import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useMoment } from "@/scenes/feedback/parts/useMoment";
import { textRoleOn } from "@/theme/colors";
import { authorOf, KIND_ICONS } from "./itemWords";

/** Of the first and last name, without titles such as "Prof. Dr.". */
function initialsOf(name) {
  const words = name.trim().replace(/^(\S{2,}\.\s+)+/, "");
  const letters = words.match(/\S+/g)?.map((word) => [...word][0].toUpperCase()) ?? [];
  return letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0];
}

function Avatar({ item }) {
  const fill = item.authorRole === "teacher" ? "primary" : "primaryContainer";
  const look = { width: 36, height: 36, borderRadius: 18, alignItems: "center", justifyContent: "center", backgroundColor: useColors()[fill] };
  const icon = item.kind === "comment" ? !item.authorName && "incognito" : KIND_ICONS[item.kind];
  return (
    <View aria-hidden style={look}>
      {icon ? (
        <Icon name={icon} size={20} color={textRoleOn(fill)} />
      ) : (
        <Text variant="label" color={textRoleOn(fill)} maxFontSizeMultiplier={1.2}>
          {initialsOf(item.authorName)}
        </Text>
      )}
    </View>
  );
}

/** Who wrote an item, in which role, and when. */
export function Byline({ item, style }) {
  const { t } = useWording();
  const moment = useMoment();
  const facts = [t(`account.roles.${item.authorRole}`), moment(item.createdAt), item.edited && t("feedback.item.edited")];
  return (
    <Row gap={10} style={style}>
      <Avatar item={item} />
      <Fill>
        <Text variant="label" numberOfLines={2}>
          {item.mine ? t("feedback.item.you", { name: item.authorName }) : authorOf(item, t)}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
      </Fill>
    </Row>
  );
}
