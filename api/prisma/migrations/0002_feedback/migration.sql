CREATE TABLE "Course" (
  "id" UUID PRIMARY KEY,
  "title" TEXT NOT NULL,
  "joinCode" TEXT UNIQUE,
  "stamp" BIGINT NOT NULL DEFAULT 0,
  "createdAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "Membership" (
  "courseId" UUID NOT NULL REFERENCES "Course" ON DELETE CASCADE,
  "userId" UUID NOT NULL REFERENCES "User",
  "role" TEXT NOT NULL CHECK ("role" IN ('student', 'teacher')),
  "status" TEXT NOT NULL DEFAULT 'active' CHECK ("status" IN ('active', 'left', 'removed')),
  "joinedAt" TIMESTAMPTZ(3) NOT NULL,
  "readUpTo" BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY ("courseId", "userId")
);
CREATE INDEX "Membership_of_user" ON "Membership" ("userId");

CREATE TABLE "Item" (
  "id" UUID PRIMARY KEY,
  "courseId" UUID NOT NULL REFERENCES "Course" ON DELETE CASCADE,
  "parentId" UUID REFERENCES "Item",
  "submissionId" UUID,
  "kind" TEXT NOT NULL CHECK ("kind" IN ('assignment', 'transcript', 'comment', 'submission')),
  "position" BIGINT NOT NULL,
  "authorId" UUID NOT NULL REFERENCES "User",
  "authorRole" TEXT NOT NULL,
  "visibility" TEXT NOT NULL CHECK ("visibility" IN ('course', 'anonymous', 'teachers')),
  "title" TEXT,
  "body" TEXT NOT NULL,
  "searchText" TEXT NOT NULL,
  "createdAt" TIMESTAMPTZ(3) NOT NULL,
  "updatedAt" TIMESTAMPTZ(3) NOT NULL,
  "writtenAt" TIMESTAMPTZ(3),
  "revision" INTEGER NOT NULL DEFAULT 1,
  "deleted" BOOLEAN NOT NULL DEFAULT false,
  "hidden" BOOLEAN NOT NULL DEFAULT false,
  "pinned" BOOLEAN NOT NULL DEFAULT false,
  "question" BOOLEAN NOT NULL DEFAULT false,
  "answered" BOOLEAN NOT NULL DEFAULT false,
  "dueAt" TIMESTAMPTZ(3),
  "version" INTEGER,
  "receivedLate" BOOLEAN NOT NULL DEFAULT false,
  "lectureDate" TEXT,
  "startsAt" TIMESTAMPTZ(3),
  "passageCount" INTEGER NOT NULL DEFAULT 0,
  "durationMs" INTEGER,
  "preview" TEXT,
  "passageId" TEXT,
  "quote" TEXT
);
CREATE INDEX "Item_of_course" ON "Item" ("courseId", "kind");
CREATE INDEX "Item_of_parent" ON "Item" ("parentId");
CREATE INDEX "Item_of_author" ON "Item" ("authorId", "parentId");
CREATE INDEX "Item_below_submission" ON "Item" ("submissionId") WHERE "submissionId" IS NOT NULL;

CREATE TABLE "Passage" (
  "itemId" UUID NOT NULL REFERENCES "Item" ON DELETE CASCADE,
  "id" TEXT NOT NULL,
  "ordinal" INTEGER NOT NULL,
  "startMs" INTEGER,
  "endMs" INTEGER,
  "speaker" TEXT,
  "text" TEXT NOT NULL,
  "searchText" TEXT NOT NULL,
  PRIMARY KEY ("itemId", "id")
);

CREATE TABLE "ItemEdit" (
  "itemId" UUID NOT NULL REFERENCES "Item" ON DELETE CASCADE,
  "id" UUID NOT NULL,
  "receivedAt" TIMESTAMPTZ(3) NOT NULL,
  "receivedLate" BOOLEAN NOT NULL,
  PRIMARY KEY ("itemId", "id")
);

CREATE TABLE "EarlierText" (
  "itemId" UUID NOT NULL REFERENCES "Item" ON DELETE CASCADE,
  "revision" INTEGER NOT NULL,
  "body" TEXT NOT NULL,
  "passages" JSONB NOT NULL,
  "receivedAt" TIMESTAMPTZ(3) NOT NULL,
  "writtenAt" TIMESTAMPTZ(3),
  PRIMARY KEY ("itemId", "revision")
);

CREATE TABLE "Extension" (
  "itemId" UUID NOT NULL REFERENCES "Item" ON DELETE CASCADE,
  "audience" TEXT NOT NULL,
  "dueAt" TIMESTAMPTZ(3) NOT NULL,
  PRIMARY KEY ("itemId", "audience")
);

CREATE TABLE "MeToo" (
  "itemId" UUID NOT NULL REFERENCES "Item" ON DELETE CASCADE,
  "userId" UUID NOT NULL REFERENCES "User",
  PRIMARY KEY ("itemId", "userId")
);
CREATE INDEX "MeToo_of_user" ON "MeToo" ("userId");

-- An entry outlives its item, so that phones learn of the removal.
CREATE TABLE "FeedEntry" (
  "itemId" UUID NOT NULL,
  "audience" TEXT NOT NULL,
  "courseId" UUID NOT NULL REFERENCES "Course" ON DELETE CASCADE,
  "position" BIGINT NOT NULL,
  "stamp" BIGINT NOT NULL,
  "present" BOOLEAN NOT NULL,
  PRIMARY KEY ("itemId", "audience", "courseId")
);
CREATE INDEX "FeedEntry_changes" ON "FeedEntry" ("courseId", "audience", "stamp", "itemId");
CREATE INDEX "FeedEntry_thread" ON "FeedEntry" ("courseId", "audience", "position") WHERE "present";

CREATE TABLE "FeedbackErasure" (
  "userId" UUID PRIMARY KEY REFERENCES "User",
  "erasedAt" TIMESTAMPTZ(3) NOT NULL
);
