import { Row } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { hasSubmitted } from "@/entities/itemRules";
import { useFeedback } from "@/hooks/useFeedback";
import { useMoment } from "@/scenes/feedback/parts/useMoment";
import { AUDIENCE_ICONS } from "./itemWords";
import { useCourseRole } from "./useCourseRole";

// A student's copy of a course holds no submissions but their own.
const OWN_WORK = { kinds: ["submission"], limit: 500 };

function useSubmitted({ courseId, id, kind }) {
  const enabled = useCourseRole(courseId) === "student" && kind === "assignment";
  const select = ({ items }) => hasSubmitted(items, id);
  return useFeedback("thread", [courseId, OWN_WORK], { enabled, select, staleTime: Infinity }).data;
}

function tagsOf(item, { submitted, besideReceipt }, { t, format, moment, now }) {
  const tag = (key, icon, tone, values) => ({ label: t(`feedback.tags.${key}`, values), icon, tone });
  const dueAt = item.kind === "assignment" && (item.effectiveDueAt ?? item.dueAt);
  const extended = dueAt && Date.parse(dueAt) > Date.parse(item.dueAt);
  return [
    item.pinned && tag("pinned", "pin-outline", "accent"),
    dueAt && tag(extended ? "extended" : "due", "calendar-clock", Date.parse(dueAt) < now ? "neutral" : "info", { when: moment(dueAt) }),
    submitted && tag("submitted", "check-circle-outline", "success"),
    item.lectureDate && tag("lecture", "calendar-outline", "neutral", { date: format.date(item.lectureDate) }),
    item.durationMs && { label: format.duration(item.durationMs / 60_000), icon: "timer-outline" },
    item.version > 1 && tag("version", "history", "neutral", { version: item.version }),
    item.late && !besideReceipt && tag("late", "clock-alert-outline", "warning"),
    item.visibility !== "course" && tag(item.visibility, AUDIENCE_ICONS[item.visibility]),
    item.hidden && tag("hidden", "eye-off-outline", "warning"),
    item.answered && tag("answered", "check-circle-outline", "success"),
  ].filter(Boolean);
}

/** A receipt says "late" by itself. */
export function ItemTags({ item, besideReceipt }) {
  const tags = tagsOf(
    item,
    { submitted: useSubmitted(item), besideReceipt },
    { ...useWording(), moment: useMoment(), now: useServices().clock.now() },
  );
  if (!tags.length) return null;
  return (
    <Row wrap gap={6}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
