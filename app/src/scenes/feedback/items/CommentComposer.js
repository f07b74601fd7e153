import { visibilityChoices, visibilityOf } from "@els/core/feedback/audience";
import { MAX_BODY_CHARS } from "@els/core/feedback/limits";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/Button";
import { Fill, Row } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { useColors, useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useDraft } from "@/hooks/useDraft";
import { useFeedback } from "@/hooks/useFeedback";
import { GROWS_WITH_TEXT } from "@/platform/keyboard";
import { CONTROL_HEIGHT } from "@/theme/sizes";
import { Audience } from "./Audience";
import { onSendKeys } from "./sendKeys";
import { useCourseRole } from "./useCourseRole";

const ancestorsIn = (conversation) => conversation?.ancestors ?? [];

function routeTo(courseId, parent, passage) {
  if (!parent) return ["CourseThread", { courseId }];
  return passage ? ["Reader", { courseId, itemId: parent.id, passageId: passage.id }] : ["Item", { courseId, itemId: parent.id }];
}

function Composer({ courseId, parent, passage, draftKey, onSent, autoFocus }) {
  const { t } = useWording();
  const colors = useColors();
  const { feedback } = useServices();
  const role = useCourseRole(courseId);
  const draft = useDraft(courseId, draftKey);
  const above = useFeedback("conversation", [courseId, parent?.id], { enabled: Boolean(parent), select: ancestorsIn }).data;
  // The choice outlasts a sent comment, so that a second one doesn't reveal a hidden name.
  const [chosen, setChosen] = useState();
  const [started, setStarted] = useState(false);
  const maxHeight = useWindowDimensions().height / 4;

  const ancestors = parent ? [parent, ...(above ?? [])] : [];
  const body = draft.value?.body ?? "";
  const visibility = visibilityOf({ kind: "comment", visibility: chosen ?? draft.value?.visibility }, role, ancestors);
  const ready = body.trim() !== "" && body.length <= MAX_BODY_CHARS && (!parent || above !== undefined);

  function change(changes) {
    const next = { body, visibility, route: routeTo(courseId, parent, passage), ...changes };
    setChosen(next.visibility);
    draft.save(next.body ? next : null);
  }

  const [send] = useAction(async () => {
    if (!ready) return;
    const content = {
      kind: "comment",
      body: body.trim(),
      visibility,
      parentId: parent?.id,
      passage: passage && { id: passage.id, text: passage.text },
    };
    setChosen(visibility);
    // Emptied before the write, so that the next words are not wiped with these.
    draft.forget();
    const id = await feedback.post(courseId, content, { draftKeys: [draftKey] }).catch((error) => {
      change({});
      throw error;
    });
    onSent?.(id);
  }, "errors");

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
            placeholder={label}
            limit={MAX_BODY_CHARS}
            value={body}
            onChangeText={(text) => change({ body: text })}
            onFocus={() => setStarted(true)}
            onKeyPress={onSendKeys(send)}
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
