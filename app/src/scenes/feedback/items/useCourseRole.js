import { useFeedback } from "@/hooks/useFeedback";

const roleIn = (course) => (course?.member ? course.role : null);

/** "student" or "teacher", or null outside the course. Every card asks, so it is read again only after a change. */
export const useCourseRole = (courseId) => useFeedback("course", [courseId], { select: roleIn, staleTime: Infinity }).data ?? null;
