CREATE TABLE `key_values` (
	`scope` text NOT NULL,
	`key` text NOT NULL,
	`value_json` text NOT NULL,
	PRIMARY KEY(`scope`, `key`)
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`edited_at` text NOT NULL,
	`collection` text NOT NULL,
	`record_id` text NOT NULL,
	`operation` text NOT NULL,
	`fields` text NOT NULL,
	`derived_fields` text NOT NULL,
	`base_record` text,
	`record_label` text,
	`status` text NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE TABLE `records` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`server_json` text,
	`server_trip_id` text,
	`visible_json` text,
	`visible_trip_id` text,
	`is_edited` integer NOT NULL,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_by_trip` ON `records` (`visible_trip_id`,`collection`,`id`);--> statement-breakpoint
CREATE INDEX `records_by_is_edited` ON `records` (`is_edited`);