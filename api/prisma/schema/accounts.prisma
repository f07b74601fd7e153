model User {
  id           String       @id @default(uuid()) @db.Uuid
  /// The sign-in name, in lower case.
  username     String       @unique
  /// The name that the user's courses see.
  name         String
  /// "student" or "teacher".
  role         String
  /// Demo accounts have none.
  passwordHash String?
  createdAt    DateTime     @db.Timestamptz(3)
  signIns      SignIn[]
  signInCodes  SignInCode[]
  resetLink    ResetLink?
  memberships  Membership[]
  participant  Participant?
}

/// One device's sign-in. Deleting it revokes all of its tokens.
model SignIn {
  id              String      @id @default(uuid()) @db.Uuid
  userId          String      @db.Uuid
  /// The refresh token that was used last. Only it and its direct successors are still good.
  lastRefreshHash String
  refreshedAt     DateTime    @db.Timestamptz(3)
  user            User        @relation(fields: [userId], references: [id], onDelete: Cascade)
  tokens          TokenPair[]

  @@index([userId])
}

model TokenPair {
  refreshHash     String   @id
  accessHash      String   @unique
  /// The refresh token that was traded for this pair. The first pair names itself.
  parentHash      String
  signInId        String   @db.Uuid
  issuedAt        DateTime @db.Timestamptz(3)
  accessExpiresAt DateTime @db.Timestamptz(3)
  signIn          SignIn   @relation(fields: [signInId], references: [id], onDelete: Cascade)

  @@index([signInId])
}

/// An OAuth authorization code.
model SignInCode {
  hash          String   @id
  userId        String   @db.Uuid
  redirectUri   String
  codeChallenge String
  expiresAt     DateTime @db.Timestamptz(3)
  user          User     @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model TeacherInvitation {
  hash      String   @id
  expiresAt DateTime @db.Timestamptz(3)
}

model ResetLink {
  hash      String   @id
  userId    String   @unique @db.Uuid
  expiresAt DateTime @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)
}

/// What was lately spent of one rate limit (wrong guesses, or posted bytes), under a hash of whose it is.
model GuessCount {
  key       String   @id
  /// When all of it is forgotten.
  drainedAt DateTime @db.Timestamptz(3)
}
