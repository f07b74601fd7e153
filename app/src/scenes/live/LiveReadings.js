import { useCallback } from "react";
import { Card } from "@/components/Card";
import { CURVE_COLUMNS, CurveChart } from "@/components/charts/CurveChart";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useTicking } from "@/hooks/useTicking";
import { RecordButton } from "./RecordButton";
import { StressGauge } from "./StressGauge";

const REDRAW_MS = 500;

function Stopwatch({ session, now }) {
  const { t, format } = useWording();
  return (
    <Row gap={6} style={{ justifyContent: "center", marginTop: 4 }}>
      <Icon name="record" size={14} color="error" />
      <Text variant="secondary">{t("live.running", { elapsed: format.elapsed(now - session.startedAt), rate: session.samplingRateHz })}</Text>
    </Row>
  );
}

/** The part of Live that redraws. `children` go below the record button. */
export function LiveReadings({ status, session, children }) {
  const { t } = useWording();
  const { recorder } = useServices();
  const read = useCallback(() => recorder.liveView(CURVE_COLUMNS), [recorder]);
  const view = useTicking(read, REDRAW_MS);
  const current = status === "live" ? view : { stressLevel: null, edaMicroS: null };

  return (
    <>
      <Card gap={16}>
        <StressGauge level={current.stressLevel} edaMicroS={current.edaMicroS} />
        <Stack gap={8}>
          <RecordButton recording={Boolean(session)} canStart={!["connecting", "reconnecting"].includes(status)} />
          {children}
          {session && <Stopwatch session={session} now={view.now} />}
        </Stack>
      </Card>
      <CurveChart title={t("live.lastMinutes")} measure="eda" curve={view.curve} from={view.from} to={view.to} />
    </>
  );
}
