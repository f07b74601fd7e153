import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useFeedback } from "@/hooks/useFeedback";
import { FullItem } from "@/scenes/feedback/items/FullItem";
import { ItemCard } from "@/scenes/feedback/items/ItemCard";
import { ListRow } from "./ListRow";

// A form keeps its larger parts, such as passages, under keys that extend its own.
const isPartOf = (draft, whole) => draft.key.startsWith(`${whole.key}:`) && !draft.value.route;

function DraftCard({ course, draft, parts, onResume }) {
  const { t, format } = useWording();
  const { feedback } = useServices();
  const { confirm } = usePrompts();
  const { title, body, route } = draft.value;

  const [discard] = useAction(async () => {
    const question = { title: t("courses.unsent.discardTitle"), body: t("feedback.delivery.discard.create"), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t("common.discard.confirm") }))) return;
    for (const { key } of [...parts, draft]) await feedback.clearDraft(course.id, key);
  }, "errors");

  return (
    <Card gap={6} style={{ padding: 12, borderStyle: "dashed" }}>
      <Text variant="secondary">{t("courses.unsent.draft", { when: format.dateTime(draft.savedAt) })}</Text>
      {title ? (
        <Text selectable variant="cardTitle">
          {title}
        </Text>
      ) : null}
      {body ? <Text selectable>{body}</Text> : null}
      <Row wrap gap={4}>
        {course.member && route ? <Button compact kind="outlined" label={t("courses.unsent.resume")} onPress={() => onResume(route)} /> : null}
        <Button compact kind="text" tone="error" label={t("common.discard.confirm")} onPress={discard} />
      </Row>
    </Card>
  );
}

/** Everything written in a course that the server doesn't have. A text stays in reach here even when its post or course is gone. */
export function UnsentList({ course, onShowThread }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const items = useFeedback("unsent", [course.id]).data;
  const drafts = useFeedback("drafts", [course.id]).data;
  if (!items || !drafts) return null;
  const resume = ([name, params]) => (name === "CourseThread" ? onShowThread() : navigation.push(name, params));

  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingVertical: 4 }}>
      <ListRow>
        {items.map((item) => (course.member ? <ItemCard key={item.id} preview item={item} /> : <FullItem key={item.id} showParent item={item} />))}
        {drafts
          .filter((draft) => !drafts.some((whole) => isPartOf(draft, whole)))
          .map((draft) => (
            <DraftCard key={draft.key} course={course} draft={draft} parts={drafts.filter((part) => isPartOf(part, draft))} onResume={resume} />
          ))}
        {items.length + drafts.length === 0 ? <EmptyState icon="check-circle-outline" title={t("courses.unsent.none")} /> : null}
      </ListRow>
    </ScrollView>
  );
}
