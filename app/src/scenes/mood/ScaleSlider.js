import { Slider } from "@miblanchard/react-native-slider";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { TARGET } from "@/theme/sizes";

const [LOWEST, HIGHEST] = [1, 5];
const STEPS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1, Home: -HIGHEST, End: HIGHEST };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A five-step slider for the `scale` "valence" or "arousal". The library's has no role and no keys, so they are added here. */
export function ScaleSlider({ scale, picture, value, onChange }) {
  const { t } = useWording();
  const colors = useColors();
  const wordFor = (level) => t(`mood.${scale}.levels.${level}`);

  function step(event, name) {
    if (!STEPS[name]) return;
    event.preventDefault();
    onChange(Math.min(HIGHEST, Math.max(LOWEST, value + STEPS[name])));
  }

  return (
    <Card gap={4}>
      <Row gap={12}>
        <Fill>
          <Text variant="cardTitle">{t(`mood.${scale}.question`)}</Text>
          <Text color="onSurfaceVariant">{`${value} · ${wordFor(value)}`}</Text>
        </Fill>
        {picture}
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t(`mood.${scale}.question`)}
        aria-valuemin={LOWEST}
        aria-valuemax={HIGHEST}
        aria-valuenow={value}
        aria-valuetext={`${value}, ${wordFor(value)}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={(event) => step(event, event.nativeEvent.actionName)}
        onKeyDown={(event) => step(event, event.key)}
      >
        <Slider
          minimumValue={LOWEST}
          maximumValue={HIGHEST}
          step={1}
          value={value}
          onValueChange={([level]) => onChange(level)}
          containerStyle={{ height: TARGET }}
          trackStyle={{ height: 8, borderRadius: 4 }}
          thumbStyle={{ width: 28, height: 28, borderRadius: 14 }}
          thumbTouchSize={{ width: TARGET, height: TARGET }}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.primaryContainer}
        />
      </View>
      <Row spread aria-hidden>
        <Text variant="caption">{wordFor(LOWEST)}</Text>
        <Text variant="caption">{wordFor(HIGHEST)}</Text>
      </Row>
    </Card>
  );
}
