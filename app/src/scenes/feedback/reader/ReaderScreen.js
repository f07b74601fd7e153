import { useEffect } from "react";
import { View } from "react-native";
import { Notice } from "@/components/Notice";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { courseScreen } from "@/scenes/feedback/courses/CourseGate";
import { COLUMN } from "@/theme/sizes";
import { Reader } from "./Reader";
import { isReadable, Unreadable } from "./Unreadable";
import { useReadingPlace } from "./useReadingPlace";
import { useText } from "./useText";

function LoadingReader({ courseId, itemId, passageId, query, course }) {
  const { t } = useWording();
  const { notify } = usePrompts();
  const queries = useText(courseId, itemId);
  const [saved, remember] = useReadingPlace(courseId, itemId);
  const [item, text, comments] = [queries.item.data, queries.text.data, queries.comments.data];
  const title = item?.title ?? t(`feedback.kinds.${item?.kind ?? "transcript"}`);
  const target = text?.passages.find(({ id }) => id === passageId);

  const targetIsGone = Boolean(passageId && text && !target);
  useEffect(() => {
    if (targetIsGone) notify(t("reader.passageGone"));
  }, [targetIsGone, notify, t]);

  if (!isReadable(queries) || !saved) return <Unreadable title={title} queries={queries} />;
  const notices = text.outdated ? (
    <View style={[COLUMN, { padding: 8 }]}>
      <Notice tone="warning" text={t("reader.outdated")} />
    </View>
  ) : null;
  return <Reader {...{ title, item, comments, target, query, saved, remember, notices }} role={course.role} passages={text.passages} />;
}

/** Params: `{ courseId, itemId, passageId?, query? }`. */
export const ReaderScreen = courseScreen(LoadingReader);
