CREATE TABLE `catalogServices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`iconKey` text,
	`isCustom` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `catalogServices_pending` ON `catalogServices` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE TABLE `connections` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`fromInstanceId` text NOT NULL,
	`toInstanceId` text NOT NULL,
	`label` text
);
--> statement-breakpoint
CREATE INDEX `connections_pending` ON `connections` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE TABLE `credentialValues` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`credentialId` text NOT NULL,
	`version` integer NOT NULL,
	`keyId` text NOT NULL,
	`cipherText` text NOT NULL,
	`iv` text NOT NULL,
	`authTag` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credentialValues_pending` ON `credentialValues` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `credentialValues_credentialId` ON `credentialValues` (`credentialId`);--> statement-breakpoint
CREATE TABLE `credentials` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`projectId` text,
	`projectServiceId` text,
	`name` text NOT NULL,
	`tags` text NOT NULL,
	`expiresAt` text,
	`remindDaysBefore` integer NOT NULL,
	`aiAccess` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `credentials_pending` ON `credentials` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE TABLE `envGroups` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`environmentId` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `envGroups_pending` ON `envGroups` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `envGroups_environmentId` ON `envGroups` (`environmentId`);--> statement-breakpoint
CREATE TABLE `environments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `environments_pending` ON `environments` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `environments_projectId` ON `environments` (`projectId`);--> statement-breakpoint
CREATE TABLE `instances` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`environmentId` text NOT NULL,
	`projectServiceId` text,
	`name` text NOT NULL,
	`host` text,
	`region` text
);
--> statement-breakpoint
CREATE INDEX `instances_pending` ON `instances` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `instances_environmentId` ON `instances` (`environmentId`);--> statement-breakpoint
CREATE TABLE `mcpClients` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`tokenHash` text NOT NULL,
	`pairedAt` integer NOT NULL,
	`lastSeenAt` integer NOT NULL,
	`revoked` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `mcpClients_tokenHash_unique` ON `mcpClients` (`tokenHash`);--> statement-breakpoint
CREATE TABLE `pairingTokens` (
	`tokenHash` text PRIMARY KEY NOT NULL,
	`expiresAt` integer NOT NULL,
	`used` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`planId` text,
	`projectServiceId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`paidOn` text NOT NULL,
	`kind` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_pending` ON `payments` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `payments_projectServiceId` ON `payments` (`projectServiceId`);--> statement-breakpoint
CREATE INDEX `payments_planId` ON `payments` (`planId`);--> statement-breakpoint
CREATE INDEX `payments_paidOn` ON `payments` (`paidOn`);--> statement-breakpoint
CREATE INDEX `payments_currency_updatedAt` ON `payments` (`currency`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `pendingLogos` (
	`logoUri` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`projectServiceId` text NOT NULL,
	`name` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`period` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`priceChanges` text NOT NULL,
	`remindDaysBefore` integer
);
--> statement-breakpoint
CREATE INDEX `plans_pending` ON `plans` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `plans_projectServiceId` ON `plans` (`projectServiceId`);--> statement-breakpoint
CREATE TABLE `projectServices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`projectId` text NOT NULL,
	`catalogServiceId` text NOT NULL,
	`notes` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projectServices_pending` ON `projectServices` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `projectServices_projectId` ON `projectServices` (`projectId`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`category` text NOT NULL,
	`tags` text NOT NULL,
	`logoUri` text,
	`links` text NOT NULL,
	`templateId` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projects_pending` ON `projects` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE TABLE `quarantinedRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejectedRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`lockCredentials` integer NOT NULL,
	`aiCredentialAccessGlobal` integer NOT NULL,
	`syncEnabled` integer NOT NULL,
	`mcpEnabled` integer NOT NULL,
	`mcpPort` integer NOT NULL,
	`entitlement` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`email` text NOT NULL,
	`cursor` integer NOT NULL,
	`generation` integer,
	`lastSyncedAt` integer
);
--> statement-breakpoint
CREATE TABLE `variables` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`deletedAt` integer,
	`isPending` integer NOT NULL,
	`envGroupId` text NOT NULL,
	`projectServiceId` text,
	`key` text NOT NULL,
	`value` text NOT NULL,
	`credentialId` text
);
--> statement-breakpoint
CREATE INDEX `variables_pending` ON `variables` (id) WHERE isPending = 1;--> statement-breakpoint
CREATE INDEX `variables_envGroupId` ON `variables` (`envGroupId`);--> statement-breakpoint
CREATE INDEX `variables_credentialId` ON `variables` (`credentialId`);