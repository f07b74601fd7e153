import { EmptyState } from "@/components/EmptyState";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useFeedback, useUser } from "@/hooks/useFeedback";
import { useStored } from "@/hooks/useStored";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { draftKeysOf } from "@/services/feedback/composition";
import { ComposeForm } from "./ComposeForm";

function Compose({ courseId, kind, parentId, itemId }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const keys = draftKeysOf({ kind, parentId, itemId });
  const identity = `${useUser()?.id} ${courseId} ${keys.fields}`;

  // Read once: from then on the form holds the newest text.
  const readStart = async () => ({
    fields: await feedback.draft(courseId, keys.fields),
    passages: await feedback.draft(courseId, keys.passages),
    item: itemId ? await feedback.item(courseId, itemId) : null,
  });
  const start = useStored([], ["compose", identity], readStart, { staleTime: Infinity, gcTime: 0, subscribed: true });
  const current = useFeedback("item", [courseId, itemId], { enabled: Boolean(itemId) }).data;

  const title = t(`compose.${itemId ? "editTitle" : "newTitle"}.${kind}`);
  if (start.data && (!itemId || start.data.item)) {
    const item = current ?? start.data.item;
    const place = { courseId, kind, parentId: item?.parentId ?? parentId };
    return <ComposeForm key={identity} title={title} place={place} item={item} keys={keys} draft={start.data} />;
  }
  return (
    <Screen title={title}>
      <Loaded query={start}>{() => <EmptyState icon="file-hidden" title={t("feedback.item.gone")} />}</Loaded>
    </Screen>
  );
}

export const ComposeScreen = courseScreen(Compose);
