/** What a write to the database can change for the feedback screens. */
export const COURSES = "feedback.courses";
export const ITEMS = "feedback.items";
export const DRAFTS = "feedback.drafts";
export const FEEDBACK_TOPICS = [COURSES, ITEMS, DRAFTS];
