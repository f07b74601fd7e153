ALTER TABLE "Study" ADD COLUMN "codeOpen" BOOLEAN NOT NULL DEFAULT true;

ALTER TABLE "Participant" ADD COLUMN "code" TEXT;
UPDATE "Participant" p SET "code" = s."code" FROM "Study" s WHERE s."id" = p."studyId";
ALTER TABLE "Participant" ALTER COLUMN "code" SET NOT NULL;
