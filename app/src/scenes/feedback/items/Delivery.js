import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

/** "Pending" or "sent", on the user's own items. */
export function DeliveryMark({ item }) {
  const { t } = useWording();
  if (item.delivery === "pending") return <Tag tone="warning" icon="clock-outline" label={t(`feedback.delivery.pending.${item.unsent}`)} />;
  return (
    <Row gap={2}>
      <Icon name="check" size={14} color="onSurfaceVariant" />
      <Text variant="caption">{t("feedback.delivery.sent")}</Text>
    </Row>
  );
}

/** Why the server refused an item, and the ways on. */
export function Refusal({ item, onEdit }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const { confirm } = usePrompts();
  const { courseId, id, unsent } = item;

  const [retry] = useAction(() => feedback.retry(courseId, id), "errors");
  const [discard] = useAction(async () => {
    const confirmLabel = t("common.discard.confirm");
    const question = { title: t("feedback.delivery.discardTitle"), body: t(`feedback.delivery.discard.${unsent}`), confirmLabel, destructive: true };
    if (await confirm(question)) await feedback.discard(courseId, id);
  }, "errors");

  return (
    <Stack gap={8}>
      <Notice
        tone="error"
        title={t(`feedback.delivery.failed.${unsent}`)}
        text={t(`errors.${item.failure}`, { defaultValue: t("errors.refused") })}
      />
      <Row wrap gap={4}>
        <Button compact kind="outlined" label={t("common.retry")} onPress={retry} />
        {item.editable ? <Button compact kind="text" label={t("common.edit")} onPress={onEdit} /> : null}
        <Button compact kind="text" tone="error" label={t("common.discard.confirm")} onPress={discard} />
      </Row>
    </Stack>
  );
}
