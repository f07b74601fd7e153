import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { MoodFace } from "@/components/MoodFace";
import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { spanOf } from "@/entities/lectureLine";
import { Highlighted } from "@/scenes/feedback/items/Highlighted";
import { placeName } from "@/scenes/feedback/parts/placeName";
import { COLUMN, GUTTER } from "@/theme/sizes";
import { MARGIN_WIDTH, StressMargin } from "./StressMargin";

function CommentsButton({ count, place, onPress }) {
  const { t } = useWording();
  const { primaryContainer } = useColors();
  return (
    <Touchable aria-label={t(count ? "reader.comments" : "reader.comment", { count, place })} onPress={onPress} style={styles.button}>
      {count > 0 ? (
        <Row gap={4} style={[styles.count, { backgroundColor: primaryContainer }]}>
          <Icon name="comment-text-outline" size={16} color="onPrimaryContainer" />
          <Text variant="label" color="onPrimaryContainer">
            {count}
          </Text>
        </Row>
      ) : (
        <Icon name="comment-plus-outline" size={18} color="outline" />
      )}
    </Touchable>
  );
}

function Events({ peaks, moods }) {
  const { t } = useWording();
  return (
    <Row wrap style={{ marginBottom: 6 }}>
      {peaks.length > 0 && <Tag tone="accent" icon="pulse" label={t("charts.peak")} />}
      {moods.map(({ id, valence }) => (
        <Row key={id} gap={4}>
          <MoodFace valence={valence} size={22} />
          <Text variant="caption">{t("reader.stress.mood", { feeling: t(`mood.valence.levels.${valence}`) })}</Text>
        </Row>
      ))}
    </Row>
  );
}

/** `terms` are highlighted, and `marked` says that the last jump led here. */
export const PassageRow = memo(function PassageRow({ passage, index, line, stress, count, terms, marked, onOpen }) {
  const wording = useWording();
  const colors = useColors();
  const place = placeName(wording, passage, index);
  const events = stress?.events.get(index);

  return (
    <View testID="passage" aria-current={marked ? "location" : undefined} style={marked && { backgroundColor: colors.elevation.level4 }}>
      <View style={[styles.row, stress && { paddingLeft: MARGIN_WIDTH + 8 }]}>
        {stress ? <StressMargin curve={stress.curve} span={spanOf(line, index)} /> : null}
        <Row style={styles.head}>
          <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
            {place}
          </Text>
          <Text variant="secondary" numberOfLines={1} style={{ flex: 1 }}>
            {passage.speaker}
          </Text>
          <CommentsButton count={count} place={place} onPress={() => onOpen(passage.id)} />
        </Row>
        {events ? <Events {...events} /> : null}
        <Highlighted selectable variant="reading" text={passage.text} terms={terms} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingLeft: GUTTER, paddingRight: GUTTER, paddingBottom: 12 },
  head: { marginRight: -8, marginBottom: -4 },
  button: { alignItems: "center", justifyContent: "center", paddingHorizontal: 4 },
  count: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 13 },
});
