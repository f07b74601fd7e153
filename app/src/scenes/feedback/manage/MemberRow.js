import { memo } from "react";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Fill, Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useUser } from "@/hooks/useFeedback";
import { RADIUS } from "@/theme/sizes";

export const MemberRow = memo(function MemberRow({ courseId, member: { userId, name, username, role, removed } }) {
  const { t } = useWording();
  const { confirm, notify } = usePrompts();
  const { feedback } = useServices();
  const isMe = useUser()?.id === userId;

  const [remove, removing] = useAction(async () => {
    const question = { title: t("teaching.members.removeTitle", { name }), body: t("teaching.members.removeBody") };
    if (!(await confirm({ ...question, confirmLabel: t("teaching.members.remove"), destructive: true }))) return;
    await feedback.removeMember(courseId, userId);
    notify(t("teaching.members.wasRemoved", { name }));
  }, "errors");
  const [readmit, readmitting] = useAction(async () => {
    await feedback.readmitMember(courseId, userId);
    notify(t("teaching.members.wasReadmitted", { name }));
  }, "errors");

  return (
    <Card gap={4} style={{ paddingVertical: 8, paddingRight: 4, marginBottom: 6, borderRadius: RADIUS.group }}>
      <Row>
        <Fill>
          <Text variant="strong">{name}</Text>
          <Row wrap gap={6}>
            <Text variant="secondary">{username}</Text>
            {role === "teacher" && <Tag tone="info" label={t("account.roles.teacher")} />}
            {isMe && <Tag label={t("teaching.members.you")} />}
            {removed && <Tag tone="warning" label={t("teaching.members.removed")} />}
          </Row>
        </Fill>
        {!isMe && !removed && (
          <IconButton icon="account-minus-outline" label={t("teaching.members.removeName", { name })} disabled={removing} onPress={remove} />
        )}
      </Row>
      {removed && (
        <Button
          compact
          kind="outlined"
          label={t("teaching.members.readmit")}
          aria-label={t("teaching.members.readmitName", { name })}
          busy={readmitting}
          onPress={readmit}
        />
      )}
    </Card>
  );
});
