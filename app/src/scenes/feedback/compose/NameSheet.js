import { MAX_SPEAKER_CHARS } from "@els/core/transcripts/limits";
import { useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { LinkRow, RowGroup, SwitchRow } from "@/components/Rows";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { speakersOf } from "@/entities/passageEdits";
import { spokenForms, withNameReplaced } from "@/entities/spokenNames";

const MOST_SPEAKERS_SHOWN = 30;
const isName = (text) => text.trim() !== "" && text.length <= MAX_SPEAKER_CHARS;

function NameChoice({ passages, onChoose }) {
  const { t } = useWording();
  const [typed, setTyped] = useState("");
  const speakers = useMemo(() => speakersOf(passages), [passages]);
  const shown = speakers.filter(({ name }) => name.toLowerCase().includes(typed.trim().toLowerCase())).slice(0, MOST_SPEAKERS_SHOWN);
  const chooseTyped = () => isName(typed) && onChoose(typed.trim());

  return (
    <>
      <TextField
        label={t("compose.name.typed")}
        hint={t("compose.name.typedHint")}
        autoCorrect={false}
        value={typed}
        limit={MAX_SPEAKER_CHARS}
        onChangeText={setTyped}
        onSubmitEditing={chooseTyped}
      />
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(({ name, count }) => (
            <LinkRow key={name} title={name} description={t("reader.passages", { count })} onPress={() => onChoose(name)} />
          ))}
        </RowGroup>
      )}
      {isName(typed) && <Button label={t("common.next")} onPress={chooseTyped} />}
    </>
  );
}

function Replacement({ passages, name, onReplace }) {
  const { t } = useWording();
  const [replacement, setReplacement] = useState(t("compose.name.usual"));
  const [choices, setChoices] = useState(new Map());
  const spoken = useMemo(() => spokenForms(passages, name), [passages, name]);
  const isChosen = ({ form, likely }) => choices.get(form) ?? likely;
  const forms = spoken.filter(isChosen).map(({ form }) => form);
  const ready = isName(replacement) && (forms.length > 0 || passages.some(({ speaker }) => speaker === name));
  const replace = () => ready && onReplace(withNameReplaced(passages, { name, replacement: replacement.trim(), forms }));

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("compose.name.replacement")}
        value={replacement}
        limit={MAX_SPEAKER_CHARS}
        onChangeText={setReplacement}
        onSubmitEditing={replace}
      />
      <Text variant={spoken.length ? "strong" : "secondary"}>{t(spoken.length ? "compose.name.spoken" : "compose.name.notSpoken")}</Text>
      {spoken.length > 0 && (
        <RowGroup>
          {spoken.map((found) => (
            <SwitchRow
              key={found.form}
              title={t("compose.name.form", { form: found.form, times: found.count })}
              description={found.excerpt}
              value={isChosen(found)}
              onChange={(on) => setChoices(new Map(choices).set(found.form, on))}
            />
          ))}
        </RowGroup>
      )}
      <Button label={t("compose.name.replace")} disabled={!ready} onPress={replace} />
    </>
  );
}

/** Replaces a name as a speaker's label and where it is spoken. Someone who is only mentioned can be typed in. */
export function NameSheet({ passages, onReplace, onClose }) {
  const { t } = useWording();
  const [name, setName] = useState(null);

  function replace(next) {
    onReplace(next);
    onClose();
  }

  return (
    <Sheet title={name ? t("compose.name.title", { name }) : t("compose.name.action")} onClose={onClose}>
      {name ? <Replacement passages={passages} name={name} onReplace={replace} /> : <NameChoice passages={passages} onChoose={setName} />}
      <Button kind="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
