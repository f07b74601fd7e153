import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { COURSES, DRAFTS, ITEMS } from "@/entities/feedbackTopics";
import { useStore } from "./useStore";
import { useStored } from "./useStored";

const TOPICS = { courses: [COURSES, ITEMS, DRAFTS], course: [COURSES, ITEMS], draft: [DRAFTS], drafts: [DRAFTS] };
const ASKS_THE_SERVER = ["passages", "earlierTexts", "roster", "members", "teacherCandidates", "search"];

/** The signed-in `{ id, username, name, role }`, or null. */
export const useUser = () => useStore(useServices().account).user;

/** True without a network, and while the server doesn't answer. */
export const useOffline = () => useStore(useServices().backend.connection).status !== "online";

/**
 * The query of `feedback[name](...args)`, reloaded when its data changes. Its key holds the account, so nobody sees another's result.
 * With `keepPrevious`, the last result stays while only the later arguments change, such as a thread's limit.
 */
export function useFeedback(name, args = [], { keepPrevious = false, ...options } = {}) {
  const { feedback } = useServices();
  const scope = `${useUser()?.id} ${args[0]}`;
  const placeholderData = keepPrevious ? (data, previous) => (previous?.queryKey[1] === scope ? data : undefined) : undefined;
  const query = useStored(TOPICS[name] ?? [ITEMS], ["feedback", scope, name, ...args], () => feedback[name](...args), {
    placeholderData,
    ...options,
  });

  const offline = useOffline();
  const wasOffline = useRef(offline);
  const { refetch, isEnabled } = query;
  useEffect(() => {
    if (wasOffline.current && !offline && isEnabled && ASKS_THE_SERVER.includes(name)) refetch({ cancelRefetch: false });
    wasOffline.current = offline;
  }, [offline, isEnabled, name, refetch]);
  return query;
}

/** The refusal may come long after the tap, when its comment is gone, so whichever feedback screen is in front reports it. */
function useMeTooRefusals() {
  const { feedback } = useServices();
  const { t } = useWording();
  const { notify } = usePrompts();
  useFocusEffect(
    useCallback(() => {
      function report() {
        const code = feedback.takeMeTooRefusal();
        if (code) notify(t("errors.meTooRefused", { reason: t(`errors.${code}`, { defaultValue: t("errors.refused") }) }));
      }
      report();
      return feedback.status.subscribe(report);
    }, [feedback, notify, t]),
  );
}

/** Polls a course, or without an id the course list, while the screen is in front. */
export function useWatching(courseId) {
  const { feedback } = useServices();
  const user = useUser();
  useMeTooRefusals();
  useFocusEffect(
    useCallback(() => {
      if (user) return courseId ? feedback.watchCourse(courseId) : feedback.watchCourses();
    }, [feedback, user, courseId]),
  );
}
