import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { MenuSheet } from "@/components/Menu";
import { OptionChips } from "@/components/Options";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors, useWording } from "@/context/AppearanceContext";
import { headlineOf, KIND_ICONS } from "@/scenes/feedback/items/itemWords";
import { COLUMN } from "@/theme/sizes";

const KINDS = ["assignment", "transcript", "comment", "submission"];
// Below this the thread needs the room, and the filter alone leads to pinned items.
const ROOM_FOR_PINNED = 640;

function NewPost({ courseId }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const entry = (kind, title) => ({ icon: KIND_ICONS[kind], title, onPress: () => navigation.navigate("Compose", { courseId, kind }) });
  const entries = [entry("assignment", t("courses.newAssignment")), entry("transcript", t("courses.newTranscript"))];
  return (
    <View style={{ marginRight: 12 }}>
      <Button compact icon="plus" label={t("courses.new")} aria-haspopup="dialog" onPress={() => setOpen(true)} />
      {open && <MenuSheet title={t("courses.newPost")} entries={entries} onClose={() => setOpen(false)} />}
    </View>
  );
}

function PinnedLine({ pinned, onShowAll }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const newest = pinned[pinned.length - 1];
  const headline = headlineOf(newest, t).slice(0, 200);
  const open = () => (pinned.length > 1 ? onShowAll() : navigation.push("Item", { courseId: newest.courseId, itemId: newest.id }));
  return (
    <Touchable
      aria-label={t("courses.thread.pinnedItem", { headline })}
      onPress={open}
      style={[COLUMN, { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 16, marginTop: -8 }]}
    >
      <Icon name="pin-outline" size={18} color="tertiary" />
      <Fill>
        <Text variant="secondary" color="onSurface" numberOfLines={1}>
          {headline}
        </Text>
      </Fill>
      {pinned.length > 1 ? <Text variant="label">+{pinned.length - 1}</Text> : null}
    </Touchable>
  );
}

/** The filters, the teachers' way to Compose, and the newest pinned item. A filter is "all", "pinned", "unsent" or a kind. */
export function ThreadBar({ course, pinned, hasUnsent, filter, onFilter }) {
  const { t } = useWording();
  const colors = useColors();
  const roomy = useWindowDimensions().height >= ROOM_FOR_PINNED;
  const offered = (name, present) => (present || filter === name ? [name] : []);
  const filters = ["all", ...KINDS, ...offered("pinned", pinned.length), ...offered("unsent", hasUnsent)];
  const options = filters.map((value) => ({ value, label: t(`courses.thread.filters.${value}`) }));
  const chips = useRef(null);

  // These filters are also chosen from elsewhere, and then their chip may lie off the screen.
  useEffect(() => {
    if (filter === "all") chips.current.scrollTo({ x: 0 });
    if (filter === "pinned" || filter === "unsent") chips.current.scrollToEnd();
  }, [filter]);

  return (
    <View style={{ borderBottomWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface }}>
      <Row style={COLUMN}>
        <ScrollView
          ref={chips}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: 12, paddingVertical: 8 }}
        >
          <OptionChips wrap={false} label={t("courses.thread.filter")} options={options} value={filter} onChange={onFilter} />
        </ScrollView>
        {course.role === "teacher" ? <NewPost courseId={course.id} /> : null}
      </Row>
      {roomy && pinned.length > 0 && filter === "all" ? <PinnedLine pinned={pinned} onShowAll={() => onFilter("pinned")} /> : null}
    </View>
  );
}
