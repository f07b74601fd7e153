import { DEMO_STUDY_CODE, MAX_TYPED_CODE_CHARS } from "@els/core/sync/studyCode";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InfoRow, RowGroup } from "@/components/Rows";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { failureText, useAction } from "@/hooks/useAction";
import { useSettings, useStore } from "@/hooks/useStore";

function CodeForm({ hint, onDone, onCancel }) {
  const { t } = useWording();
  const { sync, environment } = useServices();
  const [code, setCode] = useState(useSettings().studyCode ?? "");
  const [error, setError] = useState(null);

  function type(typed) {
    setCode(typed);
    setError(null);
  }

  const [join, joining] = useAction(async (typed) => {
    type(typed);
    if (!typed.trim()) return setError(t("study.codeMissing"));
    await sync.join(typed).then(onDone, (failure) => setError(failureText(t, failure, "errors")));
  });

  return (
    <Card gap={12}>
      <TextField
        label={t("study.code")}
        hint={hint}
        error={error}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => join(code)}
        maxLength={MAX_TYPED_CODE_CHARS}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button label={t("study.join")} busy={joining} onPress={() => join(code)} />
      {environment.isDemo && (
        <Button kind="outlined" label={t("study.useDemoCode", { code: DEMO_STUDY_CODE })} onPress={() => join(DEMO_STUDY_CODE)} />
      )}
      {onCancel && <Button kind="text" label={t("common.cancel")} onPress={onCancel} />}
    </Card>
  );
}

export function StudyCode() {
  const { t } = useWording();
  const { participant } = useStore(useServices().sync);
  const [changing, setChanging] = useState(false);
  const close = () => setChanging(false);

  if (!participant) return <CodeForm hint={t("study.codeHint")} onDone={close} />;
  if (changing) return <CodeForm hint={t("study.changeHint")} onDone={close} onCancel={close} />;
  return (
    <RowGroup title={t("study.study")}>
      <InfoRow icon="school-outline" title={participant.studyTitle} description={t("study.pseudonym", { pseudonym: participant.pseudonym })}>
        <Button compact kind="outlined" label={t("study.changeCode")} onPress={() => setChanging(true)} />
      </InfoRow>
    </RowGroup>
  );
}
