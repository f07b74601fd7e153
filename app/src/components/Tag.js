import { useColors } from "@/context/AppearanceContext";
import { textRoleOn } from "@/theme/colors";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { TONES } from "./tones";

/** A small state label, such as "late" or "pending". */
export function Tag({ label, icon, tone = "neutral", style }) {
  const { fill } = TONES[tone];
  const look = { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 3, borderRadius: 8, backgroundColor: useColors()[fill] };
  return (
    <Row gap={4} style={[look, style]}>
      {icon ? <Icon name={icon} size={14} color={textRoleOn(fill)} /> : null}
      <Text variant="caption" color={textRoleOn(fill)}>
        {label}
      </Text>
    </Row>
  );
}
