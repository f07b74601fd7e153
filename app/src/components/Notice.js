import { useColors } from "@/context/AppearanceContext";
import { useAnnouncement } from "@/platform/useAnnouncement";
import { textRoleOn } from "@/theme/colors";
import { RADIUS } from "@/theme/sizes";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Fill, Row } from "./Stack";
import { Text } from "./Text";
import { TONES } from "./tones";

/** A banner that screen readers announce. `action` is `{ label, onPress }`. */
export function Notice({ tone = "info", icon = TONES[tone].icon, title, text, action }) {
  useAnnouncement(tone === "error" && [title, text].filter(Boolean).join(". "));
  const { fill } = TONES[tone];
  const ink = textRoleOn(fill);
  const look = { alignItems: "flex-start", padding: 12, borderRadius: RADIUS.group, backgroundColor: useColors()[fill] };

  return (
    <Row role={tone === "error" ? "alert" : "status"} aria-live="polite" gap={10} style={look}>
      <Icon name={icon} color={ink} />
      <Fill gap={2}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="secondary" color={ink}>
            {text}
          </Text>
        ) : null}
        {action ? <Button compact kind="outlined" tone={ink} style={{ marginTop: 6 }} {...action} /> : null}
      </Fill>
    </Row>
  );
}
