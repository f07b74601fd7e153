import { useCallback } from "react";
import { Card } from "@/components/Card";
import { CURVE_COLUMNS, CurveChart } from "@/components/charts/CurveChart";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useTicking } from "@/hooks/useTicking";
import { RecordButton } from "./RecordButton";
import { StressGauge } from "./StressGauge";

const REDRAW_MS = 500;

/** The part of Live that redraws. `children` go between its buttons and its chart. */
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
        <RecordButton session={session} now={view.now} canStart={!["connecting", "reconnecting"].includes(status)} />
        {children}
      </Card>
      <CurveChart title={t("live.lastMinutes")} measure="eda" curve={view.curve} from={view.from} to={view.to} />
    </>
  );
}
