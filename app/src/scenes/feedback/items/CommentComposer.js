import { visibilityChoices, visibilityOf } from "@els/core/feedback/audience";
import { MAX_BODY_CHARS } from "@els/core/feedback/limits";
import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/Button";
import { Fill, Row } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { useColors, useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { failureText } from "@/hooks/useAction";
import { useDraft } from "@/hooks/useDraft";
import { useFeedback } from "@/hooks/useFeedback";
import { GROWS_WITH_TEXT } from "@/platform/keyboard";
import { onSendKeys } from "@/scenes/feedback/parts/sendKeys";
import { CONTROL_HEIGHT } from "@/theme/sizes";
import { Audience } from "./Audience";
import { useCourseRole } from "./useCourseRole";

const ancestorsIn = (conversation) => conversation?.ancestors ?? [];

function routeTo(courseId, parent, passage) {
  if (!parent) return ["CourseThread", { courseId }];
  return passage ? ["Passage", { courseId, itemId: parent.id, passageId: passage.id }] : ["Item", { courseId, itemId: parent.id }];
}

function Composer({ courseId, parent, passage, draftKey, onSent, autoFocus }) {
  const { t } = useWording();
  const colors = useColors();
  const { feedback } = useServices();
  const { notify } = usePrompts();
  const role = useCourseRole(courseId);
  const draft = useDraft(courseId, draftKey);
  const above = useFeedback("conversation", [courseId, parent?.id], { enabled: Boolean(parent), select: ancestorsIn }).data;
  // The choice outlasts a sent comment, so that a second one doesn't reveal a hidden name.
  const [chosen, setChosen] = useState();
  // The text as of now, ahead of the next render; null until it changes.
  const typed = useRef(null);
  const [started, setStarted] = useState(false);
  const maxHeight = useWindowDimensions().height / 4;

  const ancestors = parent ? [parent, ...(above ?? [])] : [];
  const body = draft.value?.body ?? "";
  const visibility = visibilityOf({ kind: "comment", visibility: chosen ?? draft.value?.visibility }, role, ancestors);
  const ready = body.trim() !== "" && body.length <= MAX_BODY_CHARS && (!parent || above !== undefined);

  function change(changes) {
    const next = { body, visibility, route: routeTo(courseId, parent, passage), ...changes };
    typed.current = next.body;
    setChosen(next.visibility);
    draft.save(next.body ? next : null);
  }

  // Not a `useAction`: a second comment may follow while the first is still being stored.
  async function send() {
    if (!ready || typed.current === "") return;
    const quoted = passage && { id: passage.id, text: passage.text };
    const content = { kind: "comment", body: body.trim(), visibility, parentId: parent?.id, passage: quoted };
    setChosen(visibility);
    typed.current = "";
    draft.forget();
    try {
      const id = await feedback.post(courseId, content, { draftKeys: [draftKey] });
      onSent?.(id);
    } catch (error) {
      change({ body: [body, typed.current].filter(Boolean).join("\n") });
      notify(failureText(t, error, "errors"));
    }
  }

  // Keeps a student from taking this field for the place to hand in.
  const asks = role === "student" && parent?.kind === "assignment";
  const open = started || body !== "" || Boolean(parent);
  const label = t(parent?.kind === "comment" || parent?.kind === "submission" ? "feedback.composer.reply" : "feedback.composer.comment");

  return (
    <View style={{ marginTop: open ? -8 : 0 }}>
      {open && (
        <Audience
          value={visibility}
          choices={visibilityChoices(role, ancestors)}
          role={role}
          ancestors={ancestors}
          onChange={(choice) => change({ visibility: choice })}
        />
      )}
      <Row style={{ alignItems: "flex-end" }}>
        <Fill>
          <TextField
            hideLabel
            multiline
            autoFocus={autoFocus}
            label={label}
            placeholder={asks ? t("feedback.composer.ask") : label}
            limit={MAX_BODY_CHARS}
            value={body}
            onChangeText={(text) => change({ body: text })}
            onFocus={() => setStarted(true)}
            onKeyPress={(event) => onSendKeys(send)(event)}
            style={[GROWS_WITH_TEXT, { minHeight: CONTROL_HEIGHT, maxHeight }]}
          />
        </Fill>
        <IconButton
          icon="send"
          color="onPrimary"
          label={t("feedback.composer.send")}
          disabled={!ready}
          onPress={send}
          style={{ width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: CONTROL_HEIGHT / 2, backgroundColor: colors.primary }}
        />
      </Row>
    </View>
  );
}

/** Writes a comment on the course, on the ITEM `parent`, or on one `passage` of it. Each of these places has its own draft. */
export function CommentComposer(props) {
  const draftKey = ["comment", props.parent?.id, props.passage?.id].filter(Boolean).join(":");
  return <Composer key={draftKey} draftKey={draftKey} {...props} />;
}
