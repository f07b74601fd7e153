import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/Button";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors, useWording } from "@/context/AppearanceContext";
import { COLUMN, GUTTER, TARGET } from "@/theme/sizes";

export function StepHeader({ step, total, question, onBack }) {
  const { t } = useWording();
  const colors = useColors();

  return (
    <View role="banner" style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: colors.band }}>
      <Stack gap={4} style={[COLUMN, { padding: GUTTER, paddingTop: 8 }]}>
        <Row gap={12} style={{ minHeight: TARGET }}>
          {step > 1 && <IconButton icon="arrow-left" color="onBand" label={t("common.back")} onPress={onBack} style={{ marginLeft: -12 }} />}
          <View
            role="progressbar"
            aria-label={t("onboarding.progress", { step, total })}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={step}
            style={{ flex: 1, borderRadius: 4, backgroundColor: colors.activeTab }}
          >
            <View style={{ width: `${(100 * step) / total}%`, height: 8, borderRadius: 4, backgroundColor: colors.onBand }} />
          </View>
          <Text variant="label" color="onBand">{`${step}/${total}`}</Text>
        </Row>
        <Text variant="title" color="onBand" maxFontSizeMultiplier={1.2}>
          {question}
        </Text>
      </Stack>
    </View>
  );
}
