import { z } from "zod";
import { id } from "../feedback/requests.js";
import { contextSchema, feelingSchema, noteSchema } from "../mood/schema.js";
import { MAX_PACKED_MINUTE_BYTES } from "../samples/packedMinute.js";
import { MINUTE_MS, SAMPLING_RATES } from "../samples/limits.js";
import { LATEST_TS, MAX_BATCH_MINUTES, MAX_BATCH_RECORDS } from "./limits.js";
import { MAX_TYPED_CODE_CHARS } from "./studyCode.js";

const ts = z.int().min(0).max(LATEST_TS).describe("Unix ms by the phone's clock");
const samplingRateHz = z.literal(SAMPLING_RATES);
const revision = z.int32().min(1).describe("Rises with each edit. A lower one never replaces a higher one");
const optionalContext = (schema) => schema.optional().describe("Only with the context switch on. Without it, the stored context stays");

export const studyCode = z.object({ code: z.string().max(MAX_TYPED_CODE_CHARS) });

export const session = z.object({
  id,
  revision,
  startedAt: ts,
  endedAt: ts.nullable(),
  samplingRateHz,
  timeZone: z.string().regex(/^[\w/:+-]{1,64}$/),
  simulated: z.boolean(),
  context: optionalContext(z.object({ note: noteSchema })),
});

export const moodEntry = feelingSchema.extend({ id, revision, ts, sessionId: id.nullable(), context: optionalContext(contextSchema) });

// The count is checked first, so that a flood of entries is refused without looking at each.
const listOf = (entry, max) =>
  z.preprocess((list) => (Array.isArray(list) && list.length > max ? list.slice(0, max + 1) : list), z.array(entry).min(1).max(max));

const recordBatch = (record) =>
  z.object({
    participantId: id.describe("From GET /me/study. A deletion ends it, so that nothing prepared before is taken"),
    sentAt: ts.describe("The phone's clock now, by which the server tells how far off it is"),
    records: listOf(record, MAX_BATCH_RECORDS).refine((list) => new Set(list.map((each) => each.id)).size === list.length, "An id is repeated"),
  });

export const sessionBatch = recordBatch(session);
export const moodBatch = recordBatch(moodEntry);

const minute = z.object({
  startTs: ts.multipleOf(MINUTE_MS),
  data: z
    .base64()
    .max(Math.ceil(MAX_PACKED_MINUTE_BYTES / 3) * 4)
    .describe("A packed minute, or any part of one"),
});

const isRising = (minutes) => minutes.every((each, index) => index === 0 || each.startTs > minutes[index - 1].startTs);

export const sampleBatch = z.object({
  sessionId: id,
  samplingRateHz,
  minutes: listOf(minute, MAX_BATCH_MINUTES).refine(isRising, "Minutes must be in time order, each once"),
});

export const languageQuery = z.object({ language: z.enum(["de", "en"]).default("en") });
