import { useCallback } from "react";
import { View } from "react-native";
import { MINUTE_MS } from "@els/core/samples/limits";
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
// Side by side on a wide screen, one below the other on a phone.
const BUTTON_SLOT = { flexGrow: 1, flexShrink: 1, flexBasis: 260 };

function Stopwatch({ session, now }) {
  const { t, format } = useWording();
  return (
    <Row gap={6} style={{ justifyContent: "center", marginTop: 4 }}>
      <Icon name="record" size={14} color="error" />
      <Text variant="secondary">{t("live.running", { elapsed: format.elapsed(now - session.startedAt), rate: session.samplingRateHz })}</Text>
    </Row>
  );
}

/** The part of Live that redraws. `children` follow the record button. */
export function LiveReadings({ status, session, children }) {
  const { t } = useWording();
  const { recorder } = useServices();
  const read = useCallback(() => recorder.liveView(CURVE_COLUMNS), [recorder]);
  const view = useTicking(read, REDRAW_MS);
  const current = status === "live" ? view : { stressLevel: null, edaMicroS: null };
  // The chart starts with one minute and grows to five, so that the first readings are more than a sliver.
  const from = Math.max(view.from, Math.min(view.curve[0]?.[0].ts ?? view.to, view.to - MINUTE_MS));

  return (
    <>
      <Card gap={16}>
        <StressGauge level={current.stressLevel} edaMicroS={current.edaMicroS} />
        <Stack gap={8}>
          <Row wrap>
            <View style={BUTTON_SLOT}>
              <RecordButton recording={Boolean(session)} canStart={!["connecting", "reconnecting"].includes(status)} />
            </View>
            <View style={BUTTON_SLOT}>{children}</View>
          </Row>
          {session && <Stopwatch session={session} now={view.now} />}
        </Stack>
      </Card>
      <CurveChart title={t("live.lastMinutes")} measure="eda" curve={view.curve} from={from} to={view.to} />
    </>
  );
}
