import { Slider } from "@miblanchard/react-native-slider";
import { Adjustable } from "@/components/Adjustable";
import { Card } from "@/components/Card";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { TARGET } from "@/theme/sizes";

const [LOWEST, HIGHEST] = [1, 5];

/** A five-step slider for the `scale` "valence" or "arousal". The library's has no role and no keys, which Adjustable adds. */
export function ScaleSlider({ scale, picture, value, onChange }) {
  const { t } = useWording();
  const colors = useColors();
  const wordFor = (level) => t(`mood.${scale}.levels.${level}`);

  return (
    <Card gap={4}>
      <Row gap={12}>
        <Fill>
          <Text variant="cardTitle">{t(`mood.${scale}.question`)}</Text>
          <Text color="onSurfaceVariant">{`${value} · ${wordFor(value)}`}</Text>
        </Fill>
        {picture}
      </Row>
      <Adjustable
        label={t(`mood.${scale}.question`)}
        min={LOWEST}
        max={HIGHEST}
        value={value}
        valueText={`${value}, ${wordFor(value)}`}
        onChange={onChange}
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
      </Adjustable>
      <Row spread aria-hidden>
        <Text variant="caption">{wordFor(LOWEST)}</Text>
        <Text variant="caption">{wordFor(HIGHEST)}</Text>
      </Row>
    </Card>
  );
}
