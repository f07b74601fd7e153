import { memo } from "react";
import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { Highlighted } from "@/scenes/feedback/items/Highlighted";
import { sourceOf } from "@/scenes/feedback/parts/placeName";

export const PassageCard = memo(function PassageCard({ passage, number, terms, onCorrect, onRemove }) {
  const wording = useWording();
  const { t } = wording;

  return (
    <Card gap={0} style={{ paddingTop: 4, marginBottom: 8 }}>
      <Row gap={0} style={{ marginRight: -12 }}>
        <Fill>
          <Text variant="label" color="primary">
            {sourceOf(wording, passage, number - 1)}
          </Text>
        </Fill>
        <IconButton icon="pencil-outline" label={t("compose.passage.correctNumber", { number })} onPress={() => onCorrect(passage)} />
        <IconButton icon="trash-can-outline" label={t("compose.passage.removeNumber", { number })} onPress={() => onRemove(passage)} />
      </Row>
      <Highlighted text={passage.text} terms={terms.length ? terms : undefined} />
    </Card>
  );
});
