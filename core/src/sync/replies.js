import { z } from "zod";

const count = z.int().min(0);

export const participation = z.object({
  participant: z.object({ id: z.string(), pseudonym: z.string(), studyTitle: z.string(), studyCode: z.string() }).nullable(),
  deletion: z
    .object({ at: z.int().describe("Unix ms by the server's clock; rises with each deletion"), agoMs: z.int() })
    .nullable()
    .describe("The latest deletion of the user's study data"),
});

export const recordReceipt = z.object({
  outcomes: z.array(z.object({ id: z.string(), outcome: z.enum(["stored", "before_deletion", "simulated"]) })),
});

export const sampleReceipt = z.object({ sessionId: z.string(), received: count.describe("The batch's samples, new or not") });

export const dataCounts = z.object({
  sessions: count,
  samples: count,
  moodEntries: count,
  submissions: count,
  comments: count,
  courses: z
    .array(z.object({ id: z.string(), title: z.string(), assignments: count, transcripts: count }))
    .describe("Those that would lose assignments or transcripts"),
});

export const recommendationList = z.object({
  recommendations: z.array(
    z.object({ id: z.string(), createdAt: z.iso.datetime(), text: z.string(), basedOnFrom: z.iso.date(), basedOnTo: z.iso.date() }),
  ),
});
