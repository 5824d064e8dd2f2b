// Instants are milliseconds since 1970, as in the API. A Float holds them exactly.

generator client {
  provider            = "prisma-client"
  output              = "../src/generated"
  engineType          = "client"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}

enum Provider {
  google
  apple
}

enum Tier {
  free
  trial
  pro
}

enum LedgerReason {
  refill
  reply
  failed
  carried
}

/// Every change to an account's records or credits first takes this row's lock.
model Account {
  id               String   @id @default(uuid()) @db.Uuid
  provider         Provider
  subject          String
  /// Apple's refresh token, kept only to revoke it.
  grant            String?
  /// Names this line of `seq` numbers. Restoring a backup starts a new one.
  epoch            String   @default(uuid()) @db.Uuid
  seq              Int      @default(0)
  trialEndsAt      Float
  timeZone         String
  creditsResetDate String
  creditsUsed      Int

  sessions  Session[]
  records   SyncedRecord[]
  holds     Hold[]
  ledger    LedgerEntry[]
  purchases Purchase[]
  reports   Report[]

  @@unique([provider, subject])
}

model Session {
  id        String  @id @default(uuid()) @db.Uuid
  accountId String  @db.Uuid
  account   Account @relation(fields: [accountId], references: [id], onDelete: Cascade)
  expiresAt Float

  @@index([accountId])
}

model SyncedRecord {
  accountId String  @db.Uuid
  account   Account @relation(fields: [accountId], references: [id], onDelete: Cascade)
  /// `kind/key`
  name      String
  seq       Int
  /// JSON in a text column keeps NUL and lone surrogates, which jsonb would not.
  json      String

  @@id([accountId, name])
  @@index([accountId, seq])
}

/// A reply on its way.
model Hold {
  id        String  @id @default(uuid()) @db.Uuid
  accountId String  @db.Uuid
  account   Account @relation(fields: [accountId], references: [id], onDelete: Cascade)
  messageId String
  date      String
  tier      Tier
  expiresAt Float

  @@unique([accountId, messageId])
}

model LedgerEntry {
  id        BigInt       @id @default(autoincrement())
  accountId String       @db.Uuid
  account   Account      @relation(fields: [accountId], references: [id], onDelete: Cascade)
  at        Float
  date      String
  reason    LedgerReason
  change    Int
  tier      Tier
  messageId String?

  @@index([accountId, id])
}

model Purchase {
  store       String
  id          String
  accountId   String  @db.Uuid
  account     Account @relation(fields: [accountId], references: [id], onDelete: Cascade)
  receipt     String
  paidThrough Float
  renews      Boolean
  refunded    Boolean
  /// When to ask the store about it again.
  recheckAt   Float

  @@id([store, id])
  @@index([accountId])
}

model Report {
  accountId  String  @db.Uuid
  account    Account @relation(fields: [accountId], references: [id], onDelete: Cascade)
  /// The reply's `SyncedRecord.name`.
  recordName String
  at         Float

  @@id([accountId, recordName])
}

/// All that outlives an account.
model TrialMarker {
  identityHash     String @id
  trialEndsAt      Float
  creditsResetDate String
  creditsUsed      Int
  expiresAt        Float
}

model UsedNonce {
  hash      String @id
  expiresAt Float
}
