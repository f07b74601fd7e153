import { z } from "zod";
import { DAY_MS } from "../samples/limits.js";

export const ACTIVITIES = ["lecture", "self-study", "group-work", "exam", "break", "other"];
export const PLACES = ["home", "campus", "transit", "other"];
export const MIN_RATING = 1;
export const MAX_RATING = 5;
/** For the notes of mood entries and of sessions. */
export const MAX_NOTE_LENGTH = 500;
export const MAX_BACKDATE_MS = DAY_MS;

const rating = z.int().min(MIN_RATING).max(MAX_RATING);

export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const feelingSchema = z.object({ valence: rating, arousal: rating });
/** The part that syncs only with the context switch on. */
export const contextSchema = z.object({ activity: z.enum(ACTIVITIES), place: z.enum(PLACES), note: noteSchema.default("") });
export const moodSchema = feelingSchema.extend(contextSchema.shape);
