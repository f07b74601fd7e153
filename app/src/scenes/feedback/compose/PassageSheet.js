import { passage as passageSchema } from "@els/core/feedback/requests";
import { MAX_PASSAGE_CHARS, MAX_SPEAKER_CHARS } from "@els/core/transcripts/limits";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { problemsIn } from "@/entities/postForm";
import { useProblemText } from "@/scenes/feedback/parts/useProblemText";

export function PassageSheet({ passage, onSave, onClose }) {
  const { t } = useWording();
  const textOf = useProblemText();
  const [speaker, setSpeaker] = useState(passage.speaker ?? "");
  const [text, setText] = useState(passage.text);
  const change = { speaker: speaker.trim() || null, text: text.trim() };
  const problems = problemsIn(passageSchema, { ...passage, ...change });
  const valid = Object.keys(problems).length === 0;

  function finish() {
    const changed = change.speaker !== passage.speaker || change.text !== passage.text;
    if (changed && !valid) return;
    if (changed) onSave(change);
    onClose();
  }

  // Escape and Back keep the correction, since it can be undone and a lost one can't.
  return (
    <Sheet title={t("compose.passage.correct")} onClose={finish}>
      <TextField
        label={t("compose.passage.speaker")}
        value={speaker}
        limit={MAX_SPEAKER_CHARS}
        error={textOf(problems.speaker)}
        onChangeText={setSpeaker}
      />
      <TextField
        multiline
        label={t("compose.passage.text")}
        value={text}
        limit={MAX_PASSAGE_CHARS}
        error={textOf(problems.text)}
        style={{ height: 220 }}
        onChangeText={setText}
      />
      <Button label={t("compose.passage.apply")} disabled={!valid} onPress={finish} />
      <Button kind="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
