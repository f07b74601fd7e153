model Course {
  id        String   @id @db.Uuid
  title     String
  joinCode  String?  @unique
  /// The stamp of the newest write. Raising it locks the course, so stamps are committed in order.
  stamp     BigInt   @default(0)
  createdAt DateTime @db.Timestamptz(3)

  members Membership[]
  items   Item[]
}

model Membership {
  courseId String   @db.Uuid
  userId   String   @db.Uuid
  role     String
  /// active, left or removed
  status   String   @default("active")
  joinedAt DateTime @db.Timestamptz(3)
  readUpTo BigInt   @default(0)

  course Course @relation(fields: [courseId], references: [id], onDelete: Cascade)
  user   User   @relation(fields: [userId], references: [id])

  @@id([courseId, userId])
}

/// A deleted item keeps its row without any text, so that a repeated send cannot bring it back.
model Item {
  id           String    @id @db.Uuid
  courseId     String    @db.Uuid
  parentId     String?   @db.Uuid
  /// The submission that a comment stands below, at any depth.
  submissionId String?   @db.Uuid
  kind         String
  position     BigInt
  authorId     String    @db.Uuid
  authorRole   String
  visibility   String
  title        String?
  body         String
  searchText   String
  createdAt    DateTime  @db.Timestamptz(3)
  updatedAt    DateTime  @db.Timestamptz(3)
  writtenAt    DateTime? @db.Timestamptz(3)
  revision     Int       @default(1)
  deleted      Boolean   @default(false)
  hidden       Boolean   @default(false)
  pinned       Boolean   @default(false)
  question     Boolean   @default(false)
  answered     Boolean   @default(false)
  dueAt        DateTime? @db.Timestamptz(3)
  version      Int?
  /// What the first receipt said.
  receivedLate Boolean   @default(false)
  lectureDate  String?
  startsAt     DateTime? @db.Timestamptz(3)
  passageCount Int       @default(0)
  durationMs   Int?
  preview      String?
  passageId    String?
  quote        String?

  course     Course      @relation(fields: [courseId], references: [id], onDelete: Cascade)
  parent     Item?       @relation("replies", fields: [parentId], references: [id])
  replies    Item[]      @relation("replies")
  extensions Extension[]
}

model Passage {
  itemId     String  @db.Uuid
  id         String
  ordinal    Int
  startMs    Int?
  endMs      Int?
  speaker    String?
  text       String
  searchText String

  @@id([itemId, id])
}

model ItemEdit {
  itemId       String   @db.Uuid
  id           String   @db.Uuid
  receivedAt   DateTime @db.Timestamptz(3)
  receivedLate Boolean

  @@id([itemId, id])
}

/// What a submission said before an edit.
model EarlierText {
  itemId     String    @db.Uuid
  revision   Int
  body       String
  passages   Json
  receivedAt DateTime  @db.Timestamptz(3)
  writtenAt  DateTime? @db.Timestamptz(3)

  @@id([itemId, revision])
}

model Extension {
  itemId   String   @db.Uuid
  /// "course" or a student's id
  audience String
  dueAt    DateTime @db.Timestamptz(3)

  item Item @relation(fields: [itemId], references: [id], onDelete: Cascade)

  @@id([itemId, audience])
}

model MeToo {
  itemId String @db.Uuid
  userId String @db.Uuid

  @@id([itemId, userId])
}

/// Who sees an item, and when it last changed for them. Every read goes through this table.
model FeedEntry {
  itemId   String  @db.Uuid
  /// "teachers", "course" (all students) or one student's id
  audience String
  courseId String  @db.Uuid
  position BigInt
  stamp    BigInt
  present  Boolean

  @@id([itemId, audience, courseId])
}

model FeedbackErasure {
  userId   String   @id @db.Uuid
  erasedAt DateTime @db.Timestamptz(3)
}
