CREATE TABLE "Study" (
  "id" UUID PRIMARY KEY,
  "title" TEXT NOT NULL,
  "code" TEXT NOT NULL UNIQUE,
  "createdAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "Participant" (
  "id" UUID PRIMARY KEY,
  "userId" UUID NOT NULL UNIQUE REFERENCES "User",
  "studyId" UUID NOT NULL REFERENCES "Study"
);

CREATE TABLE "StudySession" (
  "key" SERIAL PRIMARY KEY,
  "participantId" UUID NOT NULL REFERENCES "Participant" ON DELETE CASCADE,
  "id" UUID NOT NULL,
  "studyId" UUID NOT NULL REFERENCES "Study",
  "revision" INTEGER NOT NULL,
  "startedAt" TIMESTAMPTZ(3) NOT NULL,
  "endedAt" TIMESTAMPTZ(3),
  "samplingRateHz" INTEGER NOT NULL,
  "timeZone" TEXT NOT NULL,
  "simulated" BOOLEAN NOT NULL,
  "note" TEXT,
  UNIQUE ("participantId", "id")
);

CREATE TABLE "SampleMinute" (
  "startAt" TIMESTAMPTZ(3) NOT NULL,
  "sessionKey" INTEGER NOT NULL REFERENCES "StudySession" ON DELETE CASCADE,
  "count" INTEGER NOT NULL,
  "edaSum" INTEGER NOT NULL,
  "stressSum" INTEGER NOT NULL,
  "data" BYTEA NOT NULL,
  PRIMARY KEY ("sessionKey", "startAt")
);
-- A minute is packed already and always fits a page, so compressing it or moving it out of its row would only cost time.
ALTER TABLE "SampleMinute" ALTER COLUMN "data" SET STORAGE PLAIN;

CREATE TABLE "MoodEntry" (
  "participantId" UUID NOT NULL REFERENCES "Participant" ON DELETE CASCADE,
  "id" UUID NOT NULL,
  "studyId" UUID NOT NULL REFERENCES "Study",
  "revision" INTEGER NOT NULL,
  "at" TIMESTAMPTZ(3) NOT NULL,
  "sessionId" UUID,
  "valence" INTEGER NOT NULL,
  "arousal" INTEGER NOT NULL,
  "activity" TEXT,
  "place" TEXT,
  "note" TEXT,
  PRIMARY KEY ("participantId", "id")
);

CREATE TABLE "StudyErasure" (
  "userId" UUID PRIMARY KEY REFERENCES "User",
  "erasedAt" TIMESTAMPTZ(3) NOT NULL
);
