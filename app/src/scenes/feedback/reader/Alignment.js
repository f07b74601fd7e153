import { MINUTE_MS } from "@els/core/samples/limits";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { MAX_SHIFT_MS } from "@/entities/lectureStress";

const STEPS_MS = [-MINUTE_MS, -10_000, 10_000, MINUTE_MS];

/** Moves the lecture's start against the student's own recording. */
export function Alignment({ startsAt, shiftMs, onShift }) {
  const { t, format } = useWording();
  const nameOf = (stepMs) => `${stepMs < 0 ? "−" : "+"}${format.elapsed(Math.abs(stepMs))}`;

  return (
    <Card>
      <Text variant="cardTitle">{t("reader.stress.alignment")}</Text>
      <Text aria-live="polite">{t("reader.stress.start", { time: format.exactTime(Date.parse(startsAt) + shiftMs) })}</Text>
      <Row wrap gap={4}>
        {STEPS_MS.map((stepMs) => (
          <Button
            key={stepMs}
            compact
            kind="outlined"
            label={nameOf(stepMs)}
            aria-label={t(stepMs < 0 ? "reader.stress.earlier" : "reader.stress.later", { step: nameOf(stepMs) })}
            disabled={Math.abs(shiftMs + stepMs) > MAX_SHIFT_MS}
            onPress={() => onShift(shiftMs + stepMs)}
            style={{ flexGrow: 1, paddingHorizontal: 8 }}
          />
        ))}
      </Row>
      <Text variant="secondary">{t("reader.stress.alignHint")}</Text>
      {shiftMs !== 0 && <Button compact kind="text" icon="restore" label={t("reader.stress.reset")} onPress={() => onShift(0)} />}
    </Card>
  );
}
