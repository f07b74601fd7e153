import { memo } from "react";
import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useWording } from "@/context/AppearanceContext";
import { useMoment } from "@/scenes/feedback/parts/useMoment";
import { GUTTER, RADIUS } from "@/theme/sizes";

const STATES = {
  submitted: { tone: "success", icon: "check" },
  late: { tone: "warning", icon: "clock-alert-outline" },
  missing: { tone: "neutral", icon: "minus" },
};

export function StateTags({ row }) {
  const { t } = useWording();
  const moment = useMoment();
  return (
    <Row wrap gap={4}>
      <Tag {...STATES[row.state]} label={t(`teaching.states.${row.state}`)} />
      {row.unanswered && <Tag tone="info" label={t("teaching.states.unanswered")} />}
      {row.versions > 1 && <Tag label={t("teaching.versions", { count: row.versions })} />}
      {row.extended && <Tag tone="accent" label={t("feedback.tags.extended", { when: moment(row.dueAt) })} />}
      {!row.member && <Tag label={t("teaching.states.left")} />}
    </Row>
  );
}

export const RosterRow = memo(function RosterRow({ row, onOpen, onExtend }) {
  const { t } = useWording();
  const moment = useMoment();
  return (
    <Card gap={0} style={{ flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 4, marginBottom: 6, borderRadius: RADIUS.group }}>
      <Touchable onPress={() => onOpen(row)} style={{ flex: 1, gap: 2, paddingVertical: 10, paddingLeft: GUTTER }}>
        <Text variant="strong">{row.name}</Text>
        <Text variant="secondary">{row.submittedAt ? `${row.username} · ${moment(row.submittedAt)}` : row.username}</Text>
        <StateTags row={row} />
      </Touchable>
      {row.dueAt && (
        <IconButton icon="clock-plus-outline" label={t("teaching.extension.forName", { name: row.name })} onPress={() => onExtend(row)} />
      )}
    </Card>
  );
});
