import { useState } from "react";
import { ACTIVITIES, MAX_BACKDATE_MS, MAX_NOTE_LENGTH, PLACES } from "@els/core/mood/schema";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/DateTimeField";
import { Field } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { MoodFace } from "@/components/MoodFace";
import { OptionChips } from "@/components/Options";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { ScaleSlider } from "./ScaleSlider";

// Activity and place start unchosen: a default would end up in the study's data.
const BLANK = { valence: 3, arousal: 3, activity: null, place: null, note: "" };
const AROUSAL_ICONS = ["sleep", "speedometer-slow", "speedometer-medium", "speedometer", "lightning-bolt-outline"];

/** Edits `saved`, or makes a new entry. With `canBackdate` that has a time field; untouched, it means now. */
export function MoodForm({ saved, canBackdate }) {
  const { t, format } = useWording();
  const { confirm, notify } = usePrompts();
  const { journal, clock } = useServices();
  const [openedAt] = useState(clock.now);
  const [changes, setChanges] = useState({});
  const [errors, setErrors] = useState({});
  const leave = useLeaveGuard(Object.keys(changes).length > 0);
  const mood = { ...(saved ?? BLANK), ...changes };

  const setter = (name) => (value) => {
    setChanges((earlier) => ({ ...earlier, [name]: value }));
    setErrors((earlier) => ({ ...earlier, [name]: null }));
  };

  const [save, saving] = useAction(async () => {
    const age = clock.now() - changes.ts;
    const found = {
      ts: (age < 0 || age > MAX_BACKDATE_MS) && t("mood.whenError"),
      activity: !mood.activity && t("mood.activityError"),
      place: !mood.place && t("mood.placeError"),
      note: mood.note.length > MAX_NOTE_LENGTH && t("mood.noteError", { limit: MAX_NOTE_LENGTH }),
    };
    setErrors(found);
    // The field at fault may be scrolled out of sight.
    const first = Object.values(found).find(Boolean);
    if (first) return notify(first);
    await journal.saveMood(mood);
    notify(t("mood.saved"));
    leave();
  });

  const [remove] = useAction(async () => {
    if (!(await confirm({ title: t("mood.deleteTitle"), body: t("mood.deleteBody"), confirmLabel: t("common.delete"), destructive: true }))) return;
    await journal.deleteMood(saved.id);
    leave();
  });

  const choice = (name, values) => (
    <Field label={t(`mood.${name}`)} error={errors[name]}>
      <OptionChips
        label={t(`mood.${name}`)}
        options={values.map((value) => ({ value, label: t(`mood.${name}Names.${value}`) }))}
        value={mood[name]}
        onChange={setter(name)}
      />
    </Field>
  );

  return (
    <Screen title={t(saved ? "mood.entry" : "mood.log")} footer={<Button label={t("common.save")} busy={saving} onPress={save} />}>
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
      <ScaleSlider scale="valence" value={mood.valence} onChange={setter("valence")} picture={<MoodFace valence={mood.valence} size={48} />} />
      <ScaleSlider
        scale="arousal"
        value={mood.arousal}
        onChange={setter("arousal")}
        picture={<Icon name={AROUSAL_ICONS[mood.arousal - 1]} size={44} />}
      />
      {choice("activity", ACTIVITIES)}
      {choice("place", PLACES)}
      <TextField multiline label={t("mood.note")} limit={MAX_NOTE_LENGTH} value={mood.note} onChangeText={setter("note")} />
      {saved && <Button kind="text" tone="error" label={t("mood.delete")} onPress={remove} />}
    </Screen>
  );
}
