import { useRef, useState } from "react";
import { View } from "react-native";
import { ACTIVITIES, MAX_BACKDATE_MS, MAX_NOTE_LENGTH, moodSchema, PLACES } from "@els/core/mood/schema";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/DateTimeField";
import { Field } from "@/components/Field";
import { MoodFace } from "@/components/MoodFace";
import { OptionGrid } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { ArousalWave } from "./ArousalWave";
import { ScaleSlider } from "./ScaleSlider";

// Activity and place start unchosen: a default would end up in the study's data.
const BLANK = { valence: 3, arousal: 3, activity: null, place: null, note: "" };
const ICONS = {
  lecture: "human-male-board",
  "self-study": "book-open-variant-outline",
  "group-work": "account-group-outline",
  exam: "file-document-edit-outline",
  break: "coffee-outline",
  home: "home-outline",
  campus: "school-outline",
  transit: "train",
  other: "dots-horizontal",
};

/** Edits `saved`, or makes a new entry. With `canBackdate` that has a time field; untouched, it means now. */
export function MoodForm({ saved, canBackdate }) {
  const { t, format } = useWording();
  const { confirm, notify } = usePrompts();
  const { journal, clock } = useServices();
  const [openedAt] = useState(clock.now);
  const [changes, setChanges] = useState({});
  const [errors, setErrors] = useState({});
  const leave = useLeaveGuard(Object.keys(changes).length > 0);
  const scroller = useRef(null);
  const tops = useRef({ ts: 0 });
  const mood = { ...(saved ?? BLANK), ...changes };

  const setter = (name) => (value) => {
    setChanges((earlier) => ({ ...earlier, [name]: value }));
    setErrors((earlier) => ({ ...earlier, [name]: null }));
  };

  const [save, saving] = useAction(async () => {
    const age = clock.now() - changes.ts;
    const faulty = moodSchema.safeParse(mood).error?.issues.map(({ path }) => path[0]) ?? [];
    if (age < 0 || age > MAX_BACKDATE_MS) faulty.unshift("ts");
    const found = Object.fromEntries(faulty.map((name) => [name, t(`mood.errors.${name}`, { limit: MAX_NOTE_LENGTH })]));
    setErrors(found);
    if (faulty.length > 0) return scroller.current.scrollTo({ y: tops.current[faulty[0]] });
    await journal.saveMood(mood);
    notify(t("mood.saved"));
    leave();
  });

  const [remove] = useAction(async () => {
    if (!(await confirm({ title: t("mood.deleteTitle"), body: t("mood.deleteBody"), confirmLabel: t("common.delete"), destructive: true }))) return;
    await journal.deleteMood(saved.id);
    leave();
  });

  /** Notes where a field is, so that a save can scroll to its error. */
  const placed = (name, field) => <View onLayout={({ nativeEvent }) => (tops.current[name] = nativeEvent.layout.y)}>{field}</View>;
  const choice = (name, values, columns) =>
    placed(
      name,
      <Field label={t(`mood.${name}`)} error={errors[name]}>
        <OptionGrid
          label={t(`mood.${name}`)}
          options={values.map((value) => ({ value, icon: ICONS[value], label: t(`mood.${name}Names.${value}`) }))}
          columns={columns}
          value={mood[name]}
          onChange={setter(name)}
        />
      </Field>,
    );

  return (
    <Screen
      scrollRef={scroller}
      title={t(saved ? "mood.entry" : "mood.log")}
      footer={<Button label={t("common.save")} busy={saving} onPress={save} />}
    >
      {saved && <Text variant="strong">{format.dateTime(saved.ts)}</Text>}
      {canBackdate && (
        <DateTimeField
          label={t("mood.when")}
          hint={t("mood.whenHint")}
          error={errors.ts}
          value={mood.ts ?? openedAt}
          min={openedAt - MAX_BACKDATE_MS}
          max={openedAt}
          onChange={setter("ts")}
        />
      )}
      <ScaleSlider
        scale="valence"
        value={mood.valence}
        onChange={setter("valence")}
        drawLevel={(level, size) => <MoodFace valence={level} size={size} />}
      />
      <ScaleSlider
        scale="arousal"
        value={mood.arousal}
        onChange={setter("arousal")}
        drawLevel={(level, size) => <ArousalWave arousal={level} size={size} />}
      />
      {choice("activity", ACTIVITIES, 3)}
      {choice("place", PLACES, 4)}
      {placed(
        "note",
        <TextField multiline label={t("mood.note")} limit={MAX_NOTE_LENGTH} error={errors.note} value={mood.note} onChangeText={setter("note")} />,
      )}
      {saved && <Button kind="text" tone="error" label={t("mood.delete")} onPress={remove} />}
    </Screen>
  );
}
