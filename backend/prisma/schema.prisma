// Calendar dates and clock times are text, so that no driver can shift them into a zone.

generator client {
  provider            = "prisma-client"
  output              = "../src/generated"
  moduleFormat        = "cjs"
  importFileExtension = ""
  previewFeatures     = ["relationJoins"]
}

datasource db {
  provider = "postgresql"
}

enum Provider {
  password
  apple
  google
}

model User {
  id               String    @id @default(uuid(7)) @db.Uuid
  email            String?
  createdAt        DateTime  @default(now()) @db.Timestamptz(3)
  premiumUntil     DateTime? @db.Timestamptz(3)
  premiumProductId String?

  identity   Identity?
  sessions   Session[]
  companions Companion[]
  trips      Trip[]
  devices    Device[]
  purchases  Purchase[]
}

/// How an account signs in. The subject of a password identity is its e-mail address.
model Identity {
  userId            String   @id @db.Uuid
  provider          Provider
  subject           String
  passwordHash      String?
  appleRefreshToken String?

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([provider, subject])
}

/// An owner's session has a user; a viewer's has a share link.
model Session {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String?  @db.Uuid
  shareLinkId String?  @db.Uuid
  lastUsedAt  DateTime @db.Timestamptz(3)

  user      User?      @relation(fields: [userId], references: [id], onDelete: Cascade)
  shareLink ShareLink? @relation(fields: [shareLinkId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([shareLinkId])
}

model Companion {
  id        String   @id @default(uuid(7)) @db.Uuid
  ownerId   String   @db.Uuid
  name      String
  birthDate String?
  createdAt DateTime @default(now()) @db.Timestamptz(3)

  owner User            @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  trips TripTraveller[]

  @@index([ownerId])
}

enum Tier {
  free
  unlocked
}

model Trip {
  id              String    @id @default(uuid(7)) @db.Uuid
  ownerId         String    @db.Uuid
  name            String
  destinationCity String
  countryCode     String
  startDate       String
  endDate         String
  timeZone        String
  homeTimeZone    String?
  departTime      String
  returnTime      String
  latitude        Float?
  longitude       Float?
  tier            Tier      @default(free)
  questionsUsed   Int       @default(0)
  generationsUsed Int       @default(0)
  createdAt       DateTime  @default(now()) @db.Timestamptz(3)
  deletedAt       DateTime? @db.Timestamptz(3)
  /// A trigger replaces it on every update of the row. It is random, not a count, so that a
  /// restored backup cannot reuse a value that a cache has seen.
  version         String    @default(dbgenerated("gen_random_uuid()")) @db.Uuid

  owner           User             @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  travellers      TripTraveller[]
  days            PlanDay[]
  generations     PlanGeneration[]
  questions       Question[]
  shareLinks      ShareLink[]
  reminderSetting ReminderSetting?
  reminders       Reminder[]
  messages        DeviceMessage[]
  purchases       Purchase[]

  @@index([ownerId])
}

model TripTraveller {
  id             String  @id @default(uuid(7)) @db.Uuid
  tripId         String  @db.Uuid
  companionId    String? @db.Uuid
  name           String
  ageAtDeparture Int?
  position       Int

  trip      Trip       @relation(fields: [tripId], references: [id], onDelete: Cascade)
  companion Companion? @relation(fields: [companionId], references: [id], onDelete: SetNull)

  @@unique([tripId, companionId])
  @@index([companionId])
}

model PlanDay {
  id     String @id @default(uuid(7)) @db.Uuid
  tripId String @db.Uuid
  date   String
  index  Int

  trip  Trip       @relation(fields: [tripId], references: [id], onDelete: Cascade)
  slots PlanSlot[]

  @@index([tripId])
}

enum DayPart {
  morning
  afternoon
  evening
}

enum SlotSource {
  generated
  manual
}

model PlanSlot {
  id        String     @id @default(uuid(7)) @db.Uuid
  dayId     String     @db.Uuid
  part      DayPart
  title     String     @default("")
  notes     String     @default("")
  source    SlotSource @default(generated)
  version   Int        @default(0)
  updatedAt DateTime   @default(now()) @db.Timestamptz(3)

  day PlanDay @relation(fields: [dayId], references: [id], onDelete: Cascade)

  @@unique([dayId, part])
}

/// Until `done` or its deadline, it reserves the trip's generation. Afterwards it answers retries.
model PlanGeneration {
  id             String   @id @default(uuid(7)) @db.Uuid
  tripId         String   @db.Uuid
  idempotencyKey String?
  /// The day regenerated, or null for the whole plan.
  date           String?
  done           Boolean  @default(false)
  deadline       DateTime @db.Timestamptz(3)

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@unique([tripId, idempotencyKey])
}

enum Asker {
  owner
  viewer
}

enum QuestionStatus {
  pending
  answered
  failed
}

/// A pending question reserves allowance. It is charged only when it is answered.
model Question {
  id             String         @id @default(uuid(7)) @db.Uuid
  tripId         String         @db.Uuid
  askedBy        Asker
  viewerLabel    String?
  text           String
  answer         String?
  status         QuestionStatus @default(pending)
  createdAt      DateTime       @default(now()) @db.Timestamptz(3)
  idempotencyKey String?
  /// Asked while the trip was not premium.
  drawsOnFree    Boolean        @default(false)
  /// Set while pending.
  deadline       DateTime?      @db.Timestamptz(3)

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@unique([tripId, askedBy, idempotencyKey])
  @@index([tripId, createdAt])
  @@index([deadline])
}

model ShareLink {
  id        String   @id @default(uuid(7)) @db.Uuid
  tripId    String   @db.Uuid
  token     String   @unique
  active    Boolean  @default(true)
  createdAt DateTime @default(now()) @db.Timestamptz(3)

  trip     Trip      @relation(fields: [tripId], references: [id], onDelete: Cascade)
  sessions Session[]

  @@index([tripId])
}

model ReminderSetting {
  tripId        String  @id @db.Uuid
  d30           Boolean @default(false)
  d7            Boolean @default(false)
  d1            Boolean @default(false)
  departMorning Boolean @default(false)
  dailyNudge    Boolean @default(false)

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)
}

/// A reminder still to send. A replica claims it by setting `leasedUntil`.
model Reminder {
  id          String    @id
  tripId      String    @db.Uuid
  at          DateTime  @db.Timestamptz(3)
  leasedUntil DateTime? @db.Timestamptz(3)

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@index([tripId])
  @@index([at])
}

enum Platform {
  ios
  android
}

model Device {
  userId    String   @db.Uuid
  installId String
  pushToken String
  platform  Platform
  updatedAt DateTime @default(now()) @db.Timestamptz(3)

  user     User            @relation(fields: [userId], references: [id], onDelete: Cascade)
  messages DeviceMessage[]

  @@id([userId, installId])
}

/// A reminder queued for one install of one account.
model DeviceMessage {
  userId     String   @db.Uuid
  installId  String
  reminderId String
  tripId     String   @db.Uuid
  expiresAt  DateTime @db.Timestamptz(3)

  device Device @relation(fields: [userId, installId], references: [userId, installId], onDelete: Cascade)
  trip   Trip   @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@id([userId, installId, reminderId])
  @@index([tripId])
}

enum Store {
  apple
  google
}

enum Product {
  trip_unlock
  premium_yearly
}

enum PurchaseState {
  active
  expired
  refunded
}

/// Outlives its account, tied to no one, so that a receipt cannot be used twice.
model Purchase {
  id            String        @id @default(uuid()) @db.Uuid
  userId        String?       @db.Uuid
  tripId        String?       @db.Uuid
  productId     Product
  store         Store
  transactionId String
  expiresAt     DateTime?     @db.Timestamptz(3)
  state         PurchaseState @default(active)
  /// The store's id of the purchase that this one renews or replaces.
  originId      String?
  /// When the store gave the state held here. An earlier report cannot undo it.
  reportedAt    DateTime      @default(now()) @db.Timestamptz(3)

  user User? @relation(fields: [userId], references: [id], onDelete: SetNull)
  trip Trip? @relation(fields: [tripId], references: [id], onDelete: SetNull)

  @@unique([store, transactionId])
  @@index([originId])
  @@index([userId])
  @@index([tripId])
}

model Advisory {
  countryCode String   @id
  level       Int
  text        String
  url         String?
  publishedAt DateTime @db.Timestamptz(3)
  /// When the source made the file that this came from.
  generatedAt DateTime @db.Timestamptz(3)
}

/// Sign-in attempts, counted here so that every replica sees the same number.
model RateCounter {
  key      String   @id
  hits     Int
  resetsAt DateTime @db.Timestamptz(3)
}
