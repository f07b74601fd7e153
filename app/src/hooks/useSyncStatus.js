import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { obstacleOf, RECORD_TOPICS, totalOf } from "@/entities/syncRules";
import { useSettings, useStore } from "./useStore";
import { useStored } from "./useStored";

function progressOf({ running, wait }, counts) {
  if (running || !counts) return "running";
  if (wait) return wait.reason;
  if (totalOf(counts.failed) > 0) return "failed";
  if (totalOf(counts.queued) > 0) return "queued";
  return totalOf(counts.unowned) > 0 ? "unowned" : "done";
}

/** Where sync stands: `status` is a key of the texts `study.status`, `words` its text, and `counts` those of `sync.counts()` once loaded. */
export function useSyncStatus() {
  const { t, format } = useWording();
  const { sync, account, network } = useServices();
  const state = useStore(sync);
  const { data: counts } = useStored(RECORD_TOPICS, ["sync-counts"], sync.counts);
  const status = obstacleOf({ settings: useSettings(), user: useStore(account).user, network: useStore(network) }) ?? progressOf(state, counts);
  return { status, counts, words: t(`study.status.${status}`, { time: state.wait && format.time(state.wait.until) }) };
}
