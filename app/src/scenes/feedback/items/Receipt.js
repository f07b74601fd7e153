import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { wasQueued } from "@/entities/itemRules";
import { useMoment } from "@/scenes/feedback/parts/useMoment";

/** When a submission's text arrived and whether that was late, beside the device's claim of when it was written. */
export function Receipt({ item }) {
  const { t } = useWording();
  const moment = useMoment();
  const say = (key, when) => t(`feedback.work.${key}`, { when: moment(when) });
  const { unsent, late, edited, createdAt, updatedAt, writtenAt, effectiveDueAt } = item;

  if (unsent === "create" || unsent === "edit") {
    return <Notice tone="neutral" icon="clock-outline" title={t(`feedback.work.waiting.${unsent}`)} text={t("feedback.work.waitingText")} />;
  }
  const lines = [wasQueued(item) && say("written", writtenAt), edited && say("firstReceived", createdAt), late && say("due", effectiveDueAt)];
  return (
    <Notice tone={late ? "warning" : "success"} title={say(late ? "receivedLate" : "received", updatedAt)} text={lines.filter(Boolean).join("\n")} />
  );
}
