import { JOIN_CODE_LENGTH, normaliseJoinCode } from "@els/core/feedback/joinCode";
import { MAX_TITLE_CHARS } from "@els/core/feedback/limits";
import { title as courseTitle } from "@els/core/feedback/requests";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { failureText, useAction } from "@/hooks/useAction";

const WAYS = {
  join: {
    field: "code",
    method: "joinCourse",
    clean: normaliseJoinCode,
    isValid: (code) => code.length === JOIN_CODE_LENGTH,
    input: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off", spellCheck: false },
  },
  create: {
    field: "name",
    method: "createCourse",
    clean: (text) => text.trim(),
    isValid: (title) => courseTitle.safeParse(title).success,
    input: { limit: MAX_TITLE_CHARS },
  },
};

/** `way` is "join" or "create". `onAdded` gets the course. */
export function AddCourseSheet({ way, onAdded, onClose }) {
  const { t } = useWording();
  const { feedback } = useServices();
  const { field, method, clean, isValid, input } = WAYS[way];
  const [typed, setTyped] = useState("");
  const [error, setError] = useState(null);

  const [submit, busy] = useAction(async () => {
    if (!isValid(clean(typed))) return setError(t(`courses.${field}Invalid`));
    await feedback[method](clean(typed)).then(onAdded, (failure) => setError(failureText(t, failure, "errors")));
  });
  function change(text) {
    setTyped(text);
    setError(null);
  }

  return (
    <Sheet title={t(`courses.${way}`)} onClose={onClose}>
      <TextField
        autoFocus
        label={t(`courses.${field}`)}
        hint={t(`courses.${field}Hint`)}
        error={error}
        value={typed}
        returnKeyType="go"
        blurOnSubmit={false}
        onChangeText={change}
        onSubmitEditing={() => submit()}
        {...input}
      />
      <Button label={t(`courses.${way}Confirm`)} busy={busy} onPress={submit} />
      <Button kind="outlined" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
