-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateEnum
CREATE TYPE "Provider" AS ENUM ('google', 'apple');

-- CreateEnum
CREATE TYPE "Tier" AS ENUM ('free', 'trial', 'pro');

-- CreateEnum
CREATE TYPE "LedgerReason" AS ENUM ('refill', 'reply', 'failed', 'carried');

-- CreateTable
CREATE TABLE "Account" (
    "id" UUID NOT NULL,
    "provider" "Provider" NOT NULL,
    "subject" TEXT NOT NULL,
    "grant" TEXT,
    "epoch" UUID NOT NULL,
    "seq" INTEGER NOT NULL DEFAULT 0,
    "trialEndsAt" DOUBLE PRECISION NOT NULL,
    "timeZone" TEXT NOT NULL,
    "creditsResetDate" TEXT NOT NULL,
    "creditsUsed" INTEGER NOT NULL,

    CONSTRAINT "Account_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Session" (
    "id" UUID NOT NULL,
    "accountId" UUID NOT NULL,
    "expiresAt" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Session_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "SyncedRecord" (
    "accountId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "seq" INTEGER NOT NULL,
    "json" TEXT NOT NULL,

    CONSTRAINT "SyncedRecord_pkey" PRIMARY KEY ("accountId","name")
);

-- CreateTable
CREATE TABLE "Hold" (
    "id" UUID NOT NULL,
    "accountId" UUID NOT NULL,
    "messageId" TEXT NOT NULL,
    "date" TEXT NOT NULL,
    "tier" "Tier" NOT NULL,
    "expiresAt" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Hold_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LedgerEntry" (
    "id" BIGSERIAL NOT NULL,
    "accountId" UUID NOT NULL,
    "at" DOUBLE PRECISION NOT NULL,
    "date" TEXT NOT NULL,
    "reason" "LedgerReason" NOT NULL,
    "change" INTEGER NOT NULL,
    "tier" "Tier" NOT NULL,
    "messageId" TEXT,

    CONSTRAINT "LedgerEntry_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Purchase" (
    "store" TEXT NOT NULL,
    "id" TEXT NOT NULL,
    "accountId" UUID NOT NULL,
    "receipt" TEXT NOT NULL,
    "paidThrough" DOUBLE PRECISION NOT NULL,
    "renews" BOOLEAN NOT NULL,
    "refunded" BOOLEAN NOT NULL,
    "recheckAt" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Purchase_pkey" PRIMARY KEY ("store","id")
);

-- CreateTable
CREATE TABLE "Report" (
    "accountId" UUID NOT NULL,
    "recordName" TEXT NOT NULL,
    "at" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Report_pkey" PRIMARY KEY ("accountId","recordName")
);

-- CreateTable
CREATE TABLE "TrialMarker" (
    "identityHash" TEXT NOT NULL,
    "trialEndsAt" DOUBLE PRECISION NOT NULL,
    "creditsResetDate" TEXT NOT NULL,
    "creditsUsed" INTEGER NOT NULL,
    "expiresAt" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "TrialMarker_pkey" PRIMARY KEY ("identityHash")
);

-- CreateTable
CREATE TABLE "UsedNonce" (
    "hash" TEXT NOT NULL,
    "expiresAt" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "UsedNonce_pkey" PRIMARY KEY ("hash")
);

-- CreateIndex
CREATE UNIQUE INDEX "Account_provider_subject_key" ON "Account"("provider", "subject");

-- CreateIndex
CREATE INDEX "Session_accountId_idx" ON "Session"("accountId");

-- CreateIndex
CREATE INDEX "SyncedRecord_accountId_seq_idx" ON "SyncedRecord"("accountId", "seq");

-- CreateIndex
CREATE UNIQUE INDEX "Hold_accountId_messageId_key" ON "Hold"("accountId", "messageId");

-- CreateIndex
CREATE INDEX "LedgerEntry_accountId_id_idx" ON "LedgerEntry"("accountId", "id");

-- CreateIndex
CREATE INDEX "Purchase_accountId_idx" ON "Purchase"("accountId");

-- AddForeignKey
ALTER TABLE "Session" ADD CONSTRAINT "Session_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "SyncedRecord" ADD CONSTRAINT "SyncedRecord_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Hold" ADD CONSTRAINT "Hold_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "LedgerEntry" ADD CONSTRAINT "LedgerEntry_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Purchase" ADD CONSTRAINT "Purchase_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Report" ADD CONSTRAINT "Report_accountId_fkey" FOREIGN KEY ("accountId") REFERENCES "Account"("id") ON DELETE CASCADE ON UPDATE CASCADE;

