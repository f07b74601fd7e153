import { useRef } from "react";
import { Button } from "@/components/Button";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

// The second tap of a double tap lands on the opposite action.
const DOUBLE_TAP_MS = 700;

export function RecordButton({ recording, canStart }) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const { recorder, clock } = useServices();
  const toggledAt = useRef(-Infinity);

  const [toggle] = useAction(async () => {
    if (Math.abs(clock.now() - toggledAt.current) < DOUBLE_TAP_MS) return;
    await (recording ? recorder.stop() : recorder.start());
    toggledAt.current = clock.now();
    if (recording && !recorder.get().ended) notify(t("live.saved"));
  }, "live.errors");

  return recording ? (
    <Button tone="error" icon="stop-circle-outline" label={t("live.stop")} onPress={toggle} />
  ) : (
    <Button icon="record-circle-outline" label={t("live.start")} disabled={!canStart} onPress={toggle} />
  );
}
