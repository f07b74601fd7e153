CREATE TABLE "Installation" (
  "id" INTEGER PRIMARY KEY CHECK ("id" = 1),
  "demo" BOOLEAN NOT NULL
);

CREATE TABLE "User" (
  "id" UUID PRIMARY KEY,
  "username" TEXT NOT NULL UNIQUE,
  "name" TEXT NOT NULL,
  "role" TEXT NOT NULL CHECK ("role" IN ('student', 'teacher')),
  "passwordHash" TEXT,
  "createdAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "SignIn" (
  "id" UUID PRIMARY KEY,
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "lastRefreshHash" TEXT NOT NULL,
  "refreshedAt" TIMESTAMPTZ(3) NOT NULL
);
CREATE INDEX ON "SignIn" ("userId");

CREATE TABLE "TokenPair" (
  "refreshHash" TEXT PRIMARY KEY,
  "accessHash" TEXT NOT NULL UNIQUE,
  "parentHash" TEXT NOT NULL,
  "signInId" UUID NOT NULL REFERENCES "SignIn" ON DELETE CASCADE,
  "issuedAt" TIMESTAMPTZ(3) NOT NULL,
  "accessExpiresAt" TIMESTAMPTZ(3) NOT NULL
);
CREATE INDEX ON "TokenPair" ("signInId");

CREATE TABLE "SignInCode" (
  "hash" TEXT PRIMARY KEY,
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "redirectUri" TEXT NOT NULL,
  "codeChallenge" TEXT NOT NULL,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "TeacherInvitation" (
  "hash" TEXT PRIMARY KEY,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "ResetLink" (
  "hash" TEXT PRIMARY KEY,
  "userId" UUID NOT NULL UNIQUE REFERENCES "User" ON DELETE CASCADE,
  "expiresAt" TIMESTAMPTZ(3) NOT NULL
);

CREATE TABLE "GuessCount" (
  "key" TEXT PRIMARY KEY,
  "drainedAt" TIMESTAMPTZ(3) NOT NULL
);
