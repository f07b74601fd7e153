import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

// The second tap of a double tap on Start lands on Stop.
const DOUBLE_TAP_MS = 700;

export function RecordButton({ session, now, canStart }) {
  const { t, format } = useWording();
  const { notify } = usePrompts();
  const { recorder } = useServices();

  const [start] = useAction(recorder.start, "live.errors");
  const [stop] = useAction(async () => {
    const age = recorder.liveView(1).now - session.startedAt;
    if (age < DOUBLE_TAP_MS) return;
    await recorder.stop();
    if (!recorder.get().ended) notify(t("live.saved"));
  });

  if (!session) return <Button icon="record-circle-outline" label={t("live.start")} disabled={!canStart} onPress={start} />;
  return (
    <Stack gap={8}>
      <Button tone="error" icon="stop-circle-outline" label={t("live.stop")} onPress={stop} />
      <Row gap={6} style={{ justifyContent: "center" }}>
        <Icon name="record" size={14} color="error" />
        <Text variant="secondary">{t("live.running", { elapsed: format.elapsed(now - session.startedAt), rate: session.samplingRateHz })}</Text>
      </Row>
    </Stack>
  );
}
