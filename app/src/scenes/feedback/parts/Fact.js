import { Icon } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";

/** A quiet line of explanation beside its icon. */
export function Fact({ icon, text }) {
  return (
    <Row style={{ alignItems: "flex-start" }}>
      <Icon name={icon} size={18} />
      <Text variant="secondary">{text}</Text>
    </Row>
  );
}
