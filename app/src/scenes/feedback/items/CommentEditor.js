import { MAX_BODY_CHARS } from "@els/core/feedback/limits";
import { createContext, useContext, useState } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useDraft } from "@/hooks/useDraft";
import { onSendKeys } from "@/scenes/feedback/parts/sendKeys";
import { useSheetAction } from "@/scenes/feedback/parts/useSheetAction";

/** Closing it keeps the changed text as a draft, and only "Discard" drops that. */
function CommentEditor({ item, onClose }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const { courseId, id } = item;
  const key = `edit-comment:${id}`;
  const draft = useDraft(courseId, key);
  const body = draft.value?.body ?? item.body;
  const valid = body.trim() !== "" && body.length <= MAX_BODY_CHARS;

  const change = (text) => draft.save(text === item.body ? null : { body: text, route: ["Item", { courseId, itemId: id }] });
  const saving = useSheetAction(onClose, async () => {
    if (draft.value || item.failure) await feedback.edit(courseId, id, { body: body.trim() }, { draftKeys: [key] });
  });
  const save = () => valid && saving.run();
  const discard = () => draft.save(null).then(onClose);

  if (draft.value === undefined) return null;
  return (
    <Sheet title={t("feedback.composer.edit")} onClose={onClose}>
      <TextField
        autoFocus
        hideLabel
        multiline
        label={t("feedback.composer.edit")}
        limit={MAX_BODY_CHARS}
        value={body}
        onChangeText={change}
        onKeyPress={onSendKeys(save)}
        style={{ height: 160 }}
      />
      {saving.failure && <Notice tone="error" text={saving.failure} />}
      <Button label={t("common.save")} disabled={!valid} busy={saving.busy} onPress={save} />
      <Button kind="outlined" label={t(draft.value ? "common.discard.confirm" : "common.cancel")} onPress={discard} />
    </Sheet>
  );
}

const HostContext = createContext(null);

/** Returns `[edit(comment), editor]`. Render the editor; inside a host it stays null, since the host shows it. */
export function useCommentEditor() {
  const [item, setItem] = useState(null);
  const editInHost = useContext(HostContext);
  return [editInHost ?? setItem, item && <CommentEditor item={item} onClose={() => setItem(null)} />];
}

/** Goes around a virtualised list, where a card can be unmounted by new posts while its comment is being edited. */
export function CommentEditorHost({ children }) {
  const [edit, editor] = useCommentEditor();
  return (
    <HostContext value={edit}>
      {children}
      {editor}
    </HostContext>
  );
}
