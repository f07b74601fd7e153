import { MAX_BODY_CHARS, MAX_TITLE_CHARS } from "@els/core/feedback/limits";
import { opensWithCaptions } from "@els/core/transcripts/importTranscript";
import { useRef } from "react";
import { useWindowDimensions } from "react-native";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { GROWS_WITH_TEXT } from "@/platform/keyboard";
import { onSendKeys } from "@/scenes/feedback/parts/sendKeys";
import { useProblemText } from "@/scenes/feedback/parts/useProblemText";
import { ImportFailure } from "./ImportFailure";
import { DueFields, LectureFields } from "./TimeFields";

function ImportOffer({ body, importer, hasPassages }) {
  const { t } = useWording();
  const reason = opensWithCaptions(body) ? "captions" : body.length > MAX_BODY_CHARS ? "long" : null;
  if (!reason) return null;
  const label = t(hasPassages ? "compose.offer.replace" : "compose.offer.accept");
  const action = { label, busy: importer.busy === "body", disabled: Boolean(importer.busy), onPress: () => importer.fromField("body") };
  return (
    <>
      <Notice text={t(`compose.offer.${reason}`)} action={action} />
      <ImportFailure importer={importer} source="body" />
    </>
  );
}

export function TextFields({ kind, composition: { fields, change }, importer, sending: { problems, send }, now, hasPassages }) {
  const { t } = useWording();
  const textOf = useProblemText();
  const bodyInput = useRef(null);
  const maxHeight = useWindowDimensions().height * 0.45;
  const bodyError = problems.body?.reason === "required" ? t("compose.problems.noText") : textOf(problems.body);

  return (
    <>
      {kind !== "submission" && (
        <TextField
          label={t("compose.title")}
          value={fields.title}
          limit={MAX_TITLE_CHARS}
          error={textOf(problems.title)}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => bodyInput.current.focus()}
          onChangeText={(title) => change({ title })}
        />
      )}
      <TextField
        ref={bodyInput}
        multiline
        label={t(`compose.body.${kind}`)}
        hint={t(kind === "transcript" ? "compose.transcriptHint" : "compose.draftHint")}
        value={fields.body}
        limit={MAX_BODY_CHARS}
        error={bodyError}
        style={[GROWS_WITH_TEXT, { minHeight: kind === "transcript" || hasPassages ? 96 : 180, maxHeight }]}
        onKeyPress={onSendKeys(send)}
        onChangeText={(body) => change({ body })}
      />
      {kind !== "assignment" && <ImportOffer body={fields.body} importer={importer} hasPassages={hasPassages} />}
      {kind === "assignment" && <DueFields fields={fields} change={change} error={textOf(problems.dueAt)} now={now} />}
      {kind === "transcript" && <LectureFields fields={fields} change={change} error={textOf(problems.lectureDate ?? problems.startsAt)} />}
    </>
  );
}
