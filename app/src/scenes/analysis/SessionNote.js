import { MAX_NOTE_LENGTH } from "@els/core/mood/schema";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";

/** `note` is the unsaved text or null. The screen holds it, so that it can ask before leaving. */
export function SessionNote({ session, note, onChange }) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const { journal } = useServices();
  const [save, saving] = useAction(async () => {
    await journal.setSessionNote(session.id, note);
    onChange((typed) => (typed === note ? null : typed));
    notify(t("analysis.noteSaved"));
  });

  return (
    <Stack>
      <TextField multiline label={t("analysis.note")} limit={MAX_NOTE_LENGTH} value={note ?? session.note ?? ""} onChangeText={onChange} />
      {note !== null && <Button label={t("analysis.saveNote")} disabled={note.length > MAX_NOTE_LENGTH} busy={saving} onPress={save} />}
    </Stack>
  );
}
