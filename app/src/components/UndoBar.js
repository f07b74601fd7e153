import { useWording } from "@/context/AppearanceContext";
import { Button } from "./Button";
import { Fill, Row } from "./Stack";
import { Text } from "./Text";

/** Says what was just done, and offers to take it back. For a Screen's footer. */
export function UndoBar({ text, onUndo }) {
  const { t } = useWording();
  return (
    <Row style={{ marginVertical: -6 }}>
      <Fill>
        <Text role="status" variant="secondary">
          {text}
        </Text>
      </Fill>
      <Button compact kind="text" icon="undo" label={t("common.undo")} onPress={onUndo} />
    </Row>
  );
}
