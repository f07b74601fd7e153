import { isLate } from "@els/core/feedback/deadlines";
import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { Replies } from "./Conversation";
import { FullItem } from "./FullItem";
import { ItemCard } from "./ItemCard";

export function OtherVersions({ versions, shown }) {
  const { t } = useWording();
  const others = versions.filter((version) => version.id !== shown?.id).reverse();
  if (!others.length) return null;
  return (
    <Stack gap={8}>
      <Text variant="strong">{t("feedback.work.versions")}</Text>
      {others.map((version) => (
        <ItemCard key={version.id} preview showParent={false} item={version} />
      ))}
    </Stack>
  );
}

/** A student's part of an assignment: their newest submission with its private conversation, and the way to hand in. */
export function OwnWork({ assignment, versions, onReply }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { clock } = useServices();
  const newest = versions.filter((version) => !version.deleted).pop();
  const overdue = isLate(clock.now(), assignment.effectiveDueAt);
  const compose = () => navigation.push("Compose", { courseId: assignment.courseId, kind: "submission", parentId: assignment.id });
  if (assignment.deleted && !versions.length) return null;

  return (
    <Stack gap={8}>
      <Text variant="section">{t("feedback.work.title")}</Text>
      {newest ? (
        <>
          <FullItem key={newest.id} item={newest} onReply={onReply} />
          <Replies key={`below ${newest.id}`} itemId={newest.id} replies={newest.replies} onReply={onReply} />
        </>
      ) : (
        <Text color="onSurfaceVariant">{t("feedback.work.none")}</Text>
      )}
      {assignment.deleted ? null : (
        <>
          <Button
            kind={newest ? "outlined" : "filled"}
            icon="tray-arrow-up"
            label={t(newest ? "feedback.work.resubmit" : "feedback.work.submit")}
            onPress={compose}
          />
          {overdue ? <Text variant="secondary">{t(newest ? "compose.brief.versionIsLate" : "compose.brief.isLate")}</Text> : null}
        </>
      )}
      <OtherVersions versions={versions} shown={newest} />
    </Stack>
  );
}
