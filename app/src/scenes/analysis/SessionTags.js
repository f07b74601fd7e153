import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { useWording } from "@/context/AppearanceContext";
import { SyncTag } from "./SyncTag";

export function SessionTags({ session }) {
  const { t } = useWording();
  return (
    <Row wrap gap={6}>
      <Tag label={`${session.samplingRateHz} Hz`} />
      {session.simulated ? <Tag tone="accent" icon="flask-outline" label={t(session.example ? "demo.example" : "demo.simulated")} /> : null}
      <SyncTag state={session.syncState} />
    </Row>
  );
}

export function sessionSpan({ t, format }, { startedAt, endedAt }) {
  return endedAt === null ? t("analysis.runningSince", { time: format.time(startedAt) }) : `${format.time(startedAt)}–${format.time(endedAt)}`;
}
