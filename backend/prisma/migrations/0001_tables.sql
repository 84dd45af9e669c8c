CREATE TYPE "Provider" AS ENUM ('password', 'apple', 'google');

CREATE TYPE "Tier" AS ENUM ('free', 'unlocked');

CREATE TYPE "DayPart" AS ENUM ('morning', 'afternoon', 'evening');

CREATE TYPE "SlotSource" AS ENUM ('generated', 'manual');

CREATE TYPE "Asker" AS ENUM ('owner', 'viewer');

CREATE TYPE "QuestionStatus" AS ENUM ('pending', 'answered', 'failed');

CREATE TYPE "Platform" AS ENUM ('ios', 'android');

CREATE TYPE "Store" AS ENUM ('apple', 'google');

CREATE TYPE "Product" AS ENUM ('trip_unlock', 'premium_yearly');

CREATE TYPE "PurchaseState" AS ENUM ('active', 'expired', 'refunded');

CREATE TABLE "User" (
    "id" UUID NOT NULL,
    "email" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "premiumUntil" TIMESTAMPTZ(3),
    "premiumProductId" TEXT,

    CONSTRAINT "User_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Identity" (
    "userId" UUID NOT NULL,
    "provider" "Provider" NOT NULL,
    "subject" TEXT NOT NULL,
    "passwordHash" TEXT,
    "appleRefreshToken" TEXT,

    CONSTRAINT "Identity_pkey" PRIMARY KEY ("userId")
);

CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "userId" UUID,
    "shareLinkId" UUID,
    "lastUsedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Companion" (
    "id" UUID NOT NULL,
    "ownerId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "birthDate" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Companion_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Trip" (
    "id" UUID NOT NULL,
    "ownerId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "destinationCity" TEXT NOT NULL,
    "countryCode" TEXT NOT NULL,
    "startDate" TEXT NOT NULL,
    "endDate" TEXT NOT NULL,
    "timeZone" TEXT NOT NULL,
    "homeTimeZone" TEXT,
    "departTime" TEXT NOT NULL,
    "returnTime" TEXT NOT NULL,
    "latitude" DOUBLE PRECISION,
    "longitude" DOUBLE PRECISION,
    "tier" "Tier" NOT NULL DEFAULT 'free',
    "questionsUsed" INTEGER NOT NULL DEFAULT 0,
    "generationsUsed" INTEGER NOT NULL DEFAULT 0,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "deletedAt" TIMESTAMPTZ(3),
    "version" UUID NOT NULL DEFAULT gen_random_uuid(),

    CONSTRAINT "Trip_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "TripTraveller" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "companionId" UUID,
    "name" TEXT NOT NULL,
    "ageAtDeparture" INTEGER,
    "position" INTEGER NOT NULL,

    CONSTRAINT "TripTraveller_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PlanDay" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "date" TEXT NOT NULL,
    "index" INTEGER NOT NULL,

    CONSTRAINT "PlanDay_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PlanSlot" (
    "id" UUID NOT NULL,
    "dayId" UUID NOT NULL,
    "part" "DayPart" NOT NULL,
    "title" TEXT NOT NULL DEFAULT '',
    "notes" TEXT NOT NULL DEFAULT '',
    "source" "SlotSource" NOT NULL DEFAULT 'generated',
    "version" INTEGER NOT NULL DEFAULT 0,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "PlanSlot_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "PlanGeneration" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "idempotencyKey" TEXT,
    "date" TEXT,
    "done" BOOLEAN NOT NULL DEFAULT false,
    "deadline" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "PlanGeneration_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Question" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "askedBy" "Asker" NOT NULL,
    "viewerLabel" TEXT,
    "text" TEXT NOT NULL,
    "answer" TEXT,
    "status" "QuestionStatus" NOT NULL DEFAULT 'pending',
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "idempotencyKey" TEXT,
    "drawsOnFree" BOOLEAN NOT NULL DEFAULT false,
    "deadline" TIMESTAMPTZ(3),

    CONSTRAINT "Question_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "ShareLink" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "token" TEXT NOT NULL,
    "active" BOOLEAN NOT NULL DEFAULT true,
    "createdAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "ShareLink_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "ReminderSetting" (
    "tripId" UUID NOT NULL,
    "d30" BOOLEAN NOT NULL DEFAULT false,
    "d7" BOOLEAN NOT NULL DEFAULT false,
    "d1" BOOLEAN NOT NULL DEFAULT false,
    "departMorning" BOOLEAN NOT NULL DEFAULT false,
    "dailyNudge" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "ReminderSetting_pkey" PRIMARY KEY ("tripId")
);

CREATE TABLE "Reminder" (
    "id" TEXT NOT NULL,
    "tripId" UUID NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "leasedUntil" TIMESTAMPTZ(3),

    CONSTRAINT "Reminder_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Device" (
    "userId" UUID NOT NULL,
    "installId" TEXT NOT NULL,
    "pushToken" TEXT NOT NULL,
    "platform" "Platform" NOT NULL,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Device_pkey" PRIMARY KEY ("userId","installId")
);

CREATE TABLE "DeviceMessage" (
    "userId" UUID NOT NULL,
    "installId" TEXT NOT NULL,
    "reminderId" TEXT NOT NULL,
    "tripId" UUID NOT NULL,
    "expiresAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "DeviceMessage_pkey" PRIMARY KEY ("userId","installId","reminderId")
);

CREATE TABLE "Purchase" (
    "id" UUID NOT NULL,
    "userId" UUID,
    "tripId" UUID,
    "productId" "Product" NOT NULL,
    "store" "Store" NOT NULL,
    "transactionId" TEXT NOT NULL,
    "expiresAt" TIMESTAMPTZ(3),
    "state" "PurchaseState" NOT NULL DEFAULT 'active',
    "originId" TEXT,
    "reportedAt" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "Purchase_pkey" PRIMARY KEY ("id")
);

CREATE TABLE "Advisory" (
    "countryCode" TEXT NOT NULL,
    "level" INTEGER NOT NULL,
    "text" TEXT NOT NULL,
    "url" TEXT,
    "publishedAt" TIMESTAMPTZ(3) NOT NULL,
    "generatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Advisory_pkey" PRIMARY KEY ("countryCode")
);

CREATE TABLE "RateCounter" (
    "key" TEXT NOT NULL,
    "hits" INTEGER NOT NULL,
    "resetsAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "RateCounter_pkey" PRIMARY KEY ("key")
);

CREATE UNIQUE INDEX "Identity_provider_subject_key" ON "Identity"("provider", "subject");

CREATE INDEX "Session_userId_idx" ON "Session"("userId");

CREATE INDEX "Session_shareLinkId_idx" ON "Session"("shareLinkId");

CREATE INDEX "Companion_ownerId_idx" ON "Companion"("ownerId");

CREATE INDEX "Trip_ownerId_idx" ON "Trip"("ownerId");

CREATE INDEX "TripTraveller_companionId_idx" ON "TripTraveller"("companionId");

CREATE UNIQUE INDEX "TripTraveller_tripId_companionId_key" ON "TripTraveller"("tripId", "companionId");

CREATE INDEX "PlanDay_tripId_idx" ON "PlanDay"("tripId");

CREATE UNIQUE INDEX "PlanSlot_dayId_part_key" ON "PlanSlot"("dayId", "part");

CREATE UNIQUE INDEX "PlanGeneration_tripId_idempotencyKey_key" ON "PlanGeneration"("tripId", "idempotencyKey");

CREATE INDEX "Question_tripId_createdAt_idx" ON "Question"("tripId", "createdAt");

CREATE INDEX "Question_deadline_idx" ON "Question"("deadline");

CREATE UNIQUE INDEX "Question_tripId_askedBy_idempotencyKey_key" ON "Question"("tripId", "askedBy", "idempotencyKey");

CREATE UNIQUE INDEX "ShareLink_token_key" ON "ShareLink"("token");

CREATE INDEX "ShareLink_tripId_idx" ON "ShareLink"("tripId");

CREATE INDEX "Reminder_tripId_idx" ON "Reminder"("tripId");

CREATE INDEX "Reminder_at_idx" ON "Reminder"("at");

CREATE INDEX "DeviceMessage_tripId_idx" ON "DeviceMessage"("tripId");

CREATE INDEX "Purchase_originId_idx" ON "Purchase"("originId");

CREATE INDEX "Purchase_userId_idx" ON "Purchase"("userId");

CREATE INDEX "Purchase_tripId_idx" ON "Purchase"("tripId");

CREATE UNIQUE INDEX "Purchase_store_transactionId_key" ON "Purchase"("store", "transactionId");

ALTER TABLE "Identity" ADD CONSTRAINT "Identity_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Session" ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Session" ADD CONSTRAINT "Session_shareLinkId_fkey" FOREIGN KEY ("shareLinkId") REFERENCES "ShareLink"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Companion" ADD CONSTRAINT "Companion_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Trip" ADD CONSTRAINT "Trip_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "TripTraveller" ADD CONSTRAINT "TripTraveller_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "TripTraveller" ADD CONSTRAINT "TripTraveller_companionId_fkey" FOREIGN KEY ("companionId") REFERENCES "Companion"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "PlanDay" ADD CONSTRAINT "PlanDay_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "PlanSlot" ADD CONSTRAINT "PlanSlot_dayId_fkey" FOREIGN KEY ("dayId") REFERENCES "PlanDay"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "PlanGeneration" ADD CONSTRAINT "PlanGeneration_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Question" ADD CONSTRAINT "Question_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "ShareLink" ADD CONSTRAINT "ShareLink_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "ReminderSetting" ADD CONSTRAINT "ReminderSetting_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Reminder" ADD CONSTRAINT "Reminder_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Device" ADD CONSTRAINT "Device_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "DeviceMessage" ADD CONSTRAINT "DeviceMessage_userId_installId_fkey" FOREIGN KEY ("userId", "installId") REFERENCES "Device"("userId", "installId") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "DeviceMessage" ADD CONSTRAINT "DeviceMessage_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

ALTER TABLE "Purchase" ADD CONSTRAINT "Purchase_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "Purchase" ADD CONSTRAINT "Purchase_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE SET NULL ON UPDATE CASCADE;
