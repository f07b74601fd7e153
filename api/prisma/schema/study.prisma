model Study {
  id           String         @id @default(uuid()) @db.Uuid
  title        String
  /// In upper case, without its dash.
  code         String         @unique
  /// A closed code admits no one. It still names the study to the operator.
  codeOpen     Boolean        @default(true)
  createdAt    DateTime       @db.Timestamptz(3)
  participants Participant[]
  sessions     StudySession[]
  moodEntries  MoodEntry[]
}

/// The only link between an account and research data. Deleting it deletes that data.
model Participant {
  id          String         @id @default(uuid()) @db.Uuid
  userId      String         @unique @db.Uuid
  /// Where new records go. A record stays in the study that first received it.
  studyId     String         @db.Uuid
  /// The code that they joined with. Showing them the study's present one would hand it to whoever came in by a leaked one.
  code        String
  user        User           @relation(fields: [userId], references: [id])
  study       Study          @relation(fields: [studyId], references: [id])
  sessions    StudySession[]
  moodEntries MoodEntry[]
}

model StudySession {
  key            Int            @id @default(autoincrement())
  participantId  String         @db.Uuid
  /// The phone's id, which means something only together with the participant.
  id             String         @db.Uuid
  studyId        String         @db.Uuid
  revision       Int
  startedAt      DateTime       @db.Timestamptz(3)
  endedAt        DateTime?      @db.Timestamptz(3)
  samplingRateHz Int
  /// As the phone named it.
  timeZone       String
  simulated      Boolean
  /// Null if context was never sent.
  note           String?
  participant    Participant    @relation(fields: [participantId], references: [id], onDelete: Cascade)
  study          Study          @relation(fields: [studyId], references: [id])
  minutes        SampleMinute[]

  @@unique([participantId, id])
}

/// One clock minute of a session, packed as in core/src/samples/packedMinute.js.
model SampleMinute {
  startAt    DateTime     @db.Timestamptz(3)
  sessionKey Int
  count      Int
  /// In 0.0001 µS.
  edaSum     Int
  stressSum  Int
  data       Bytes
  session    StudySession @relation(fields: [sessionKey], references: [key], onDelete: Cascade)

  @@id([sessionKey, startAt])
}

model MoodEntry {
  participantId String      @db.Uuid
  id            String      @db.Uuid
  studyId       String      @db.Uuid
  revision      Int
  at            DateTime    @db.Timestamptz(3)
  sessionId     String?     @db.Uuid
  valence       Int
  arousal       Int
  /// These three are null if context was never sent.
  activity      String?
  place         String?
  note          String?
  participant   Participant @relation(fields: [participantId], references: [id], onDelete: Cascade)
  study         Study       @relation(fields: [studyId], references: [id])

  @@id([participantId, id])
}

/// When a user last deleted their study data.
model StudyErasure {
  userId   String   @id @db.Uuid
  erasedAt DateTime @db.Timestamptz(3)
}
