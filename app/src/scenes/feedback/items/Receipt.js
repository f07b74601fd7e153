import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { momentOf } from "./itemWords";

// A text that took longer than this to arrive was queued, and its two times are worth telling apart.
const QUEUED_MS = 60_000;

/** When a submission's text arrived and whether that was late, beside the device's claim of when it was written. */
export function Receipt({ item }) {
  const { t, format } = useWording();
  const { clock } = useServices();
  const say = (key, when) => t(`feedback.work.${key}`, { when: momentOf(when, format, clock.now()) });
  const { unsent, delivery, late, edited, createdAt, updatedAt, writtenAt, effectiveDueAt } = item;

  if (item.deleted || delivery === "failed") return null;
  if (unsent === "create" || unsent === "edit") {
    return <Notice tone="neutral" icon="clock-outline" title={t(`feedback.work.waiting.${unsent}`)} text={t("feedback.work.waitingText")} />;
  }
  const queued = writtenAt && (late || Date.parse(updatedAt) - Date.parse(writtenAt) > QUEUED_MS);
  const lines = [queued && say("written", writtenAt), edited && say("firstReceived", createdAt), late && say("due", effectiveDueAt)];
  return (
    <Notice tone={late ? "warning" : "success"} title={say(late ? "receivedLate" : "received", updatedAt)} text={lines.filter(Boolean).join("\n")} />
  );
}
