import { useState } from "react";
import { Button } from "@/components/Button";
import { CURVE_COLUMNS, CurveChart } from "@/components/charts/CurveChart";
import { Loaded } from "@/components/Loaded";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useStored } from "@/hooks/useStored";
import { Figures } from "./Figures";
import { MoodList } from "./MoodList";
import { NoData } from "./NoData";
import { SessionNote } from "./SessionNote";
import { sessionSpan, SessionTags } from "./SessionTags";

function SessionCharts({ session }) {
  const { t } = useWording();
  const { from, to, edaCurve, stressCurve, peaks, moods } = session;
  const span = { from, to: Math.max(to, ...moods.map((mood) => mood.ts)) };
  return (
    <>
      <CurveChart title={t("charts.stress.legend")} measure="stress" curve={stressCurve} events={{ peaks, moods }} {...span} />
      <CurveChart title={t("charts.eda.legend")} measure="eda" curve={edaCurve} {...span} />
    </>
  );
}

export function SessionDetailScreen({ route }) {
  const wording = useWording();
  const { t, format } = wording;
  const { confirm } = usePrompts();
  const { journal } = useServices();
  const { sessionId } = route.params;
  const query = useStored(["sessions", "mood"], ["session", sessionId], () => journal.session(sessionId, CURVE_COLUMNS));
  const [note, setNote] = useState(null);
  const leave = useLeaveGuard(note !== null);

  const [remove] = useAction(async () => {
    const question = { title: t("analysis.deleteTitle"), body: t("analysis.deleteBody"), confirmLabel: t("common.delete"), destructive: true };
    if (!(await confirm(question))) return;
    await journal.deleteSession(sessionId);
    leave();
  });

  const show = (session) => (
    <>
      <Stack gap={6}>
        <Text variant="section">{`${format.date(session.startedAt)}, ${sessionSpan(wording, session)}`}</Text>
        <SessionTags session={session} />
      </Stack>
      <Figures {...session} />
      <SessionCharts session={session} />
      <MoodList moods={session.moods} />
      <SessionNote session={session} note={note} onChange={setNote} />
      {session.endedAt === null ? (
        <Text variant="secondary">{t("analysis.stopFirst")}</Text>
      ) : (
        <Button kind="outlined" tone="error" icon="trash-can-outline" label={t("analysis.delete")} onPress={remove} />
      )}
    </>
  );

  return (
    <Screen title={t("analysis.session")}>
      <Loaded query={query}>{(session) => (session ? show(session) : <NoData />)}</Loaded>
    </Screen>
  );
}
