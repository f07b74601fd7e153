import { Slider } from "@miblanchard/react-native-slider";
import { MAX_RATING, MIN_RATING } from "@els/core/mood/schema";
import { Adjustable } from "@/components/Adjustable";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { TARGET } from "@/theme/sizes";

const LEVELS = [1, 2, 3, 4, 5];
const THUMB = 28;

/**
 * A five-step slider for the `scale` "valence" or "arousal", below a picture of each step from `drawLevel(level, size)`.
 * The library's slider has no role and no keys, which Adjustable adds.
 */
export function ScaleSlider({ scale, drawLevel, value, onChange }) {
  const { t } = useWording();
  const colors = useColors();
  const wordFor = (level) => t(`mood.${scale}.levels.${level}`);

  return (
    <Card gap={0}>
      <Text variant="cardTitle">{t(`mood.${scale}.question`)}</Text>
      <Text color="onSurfaceVariant">{`${value} · ${wordFor(value)}`}</Text>
      {/* Above the slider's touch area, which reaches past its box. */}
      <Row spread gap={0} aria-hidden style={{ marginTop: 4, zIndex: 1 }}>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            testID={`${scale}-${level}`}
            tabIndex={-1}
            onPress={() => onChange(level)}
            style={{ alignItems: "center", justifyContent: "center" }}
          >
            {drawLevel(level, level === value ? TARGET : 28)}
          </Touchable>
        ))}
      </Row>
      <Adjustable
        label={t(`mood.${scale}.question`)}
        min={MIN_RATING}
        max={MAX_RATING}
        value={value}
        valueText={`${value}, ${wordFor(value)}`}
        onChange={onChange}
        style={{ marginHorizontal: (TARGET - THUMB) / 2 }}
      >
        <Slider
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={1}
          value={value}
          onValueChange={([level]) => onChange(level)}
          containerStyle={{ height: TARGET }}
          trackStyle={{ height: 8, borderRadius: 4 }}
          thumbStyle={{ width: THUMB, height: THUMB, borderRadius: THUMB / 2 }}
          thumbTouchSize={{ width: TARGET, height: TARGET }}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.primaryContainer}
        />
      </Adjustable>
      <Row spread aria-hidden>
        <Text variant="caption">{wordFor(MIN_RATING)}</Text>
        <Text variant="caption" style={{ textAlign: "right" }}>
          {wordFor(MAX_RATING)}
        </Text>
      </Row>
    </Card>
  );
}
