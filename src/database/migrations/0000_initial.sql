CREATE TABLE `cars` (
	`number` text PRIMARY KEY NOT NULL,
	`station_code` text NOT NULL,
	`fetched_at` text NOT NULL,
	`listing_id` text,
	`is_looked_up` integer DEFAULT false NOT NULL,
	`summary` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_versions` (
	`name` text PRIMARY KEY NOT NULL,
	`etag` text,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fault_codes` (
	`code` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`measurement_templates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`status` text NOT NULL,
	`car_number` text NOT NULL,
	`station_name` text NOT NULL,
	`search_text` text NOT NULL,
	`checked_count` integer NOT NULL,
	`fault_count` integer NOT NULL,
	`updated_at` text NOT NULL,
	`delivery_state` text,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `inspections_by_status` ON `inspections` (`status`,`user_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `inspections_failed_first` ON `inspections` (`user_id`,status = 'failed',`updated_at`);--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `send_queue` (
	`inspection_id` text PRIMARY KEY NOT NULL,
	`attempt_count` integer NOT NULL,
	`next_attempt_at` integer,
	`body` text NOT NULL,
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stations` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stations_by_position` ON `stations` (`lat`,`lon`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`media_id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`remote_url` text NOT NULL,
	`delivered_at` integer,
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `uploads_by_inspection` ON `uploads` (`inspection_id`);