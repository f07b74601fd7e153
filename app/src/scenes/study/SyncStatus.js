import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { totalOf } from "@/entities/syncRules";
import { useAction } from "@/hooks/useAction";
import { useStore } from "@/hooks/useStore";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { countWords } from "@/i18n/countWords";

const TONES = { off: "neutral", done: "success", failure: "warning", failed: "error" };
const ACTIONS = { done: "syncNow", queued: "syncNow", unowned: "syncNow", failure: "syncNow", failed: "retry" };

export function SyncStatus() {
  const { t, format } = useWording();
  const { sync, account } = useServices();
  const { participant, lastSyncAt, deletedAt } = useStore(sync);
  const { user } = useStore(account);
  const { status, words, counts } = useSyncStatus();
  const [syncNow] = useAction(sync.syncNow);
  const [claim] = useAction(sync.claim);
  if (!counts) return null;

  const { queued, failed, unowned } = counts;
  const unsent = { sessions: queued.sessions + failed.sessions, moodEntries: queued.moodEntries + failed.moodEntries };
  const details = [
    user && participant && status === "off" && t("study.switchOnHint", { name: t("study.switches.syncEnabled.title") }),
    totalOf(unsent) > 0 && t("study.notYetSent", { records: countWords(t, "study", unsent) }),
    user && lastSyncAt && t("study.lastSyncAt", { time: format.dateTime(lastSyncAt) }),
    user && deletedAt && t("study.deleted", { date: format.date(deletedAt) }),
  ];

  return (
    <>
      <Notice
        tone={TONES[status]}
        title={words}
        text={details.filter(Boolean).join("\n")}
        action={ACTIONS[status] && { label: t(`study.${ACTIONS[status]}`), onPress: syncNow }}
      />
      {user && totalOf(unowned) > 0 && (
        <Notice
          tone="warning"
          icon="account-question-outline"
          title={t("study.unowned.title")}
          text={t("study.unowned.text", { records: countWords(t, "study", unowned) })}
          action={{ label: t("study.unowned.claim"), onPress: claim }}
        />
      )}
    </>
  );
}
