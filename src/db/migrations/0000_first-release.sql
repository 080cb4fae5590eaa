CREATE TABLE `change_counter` (
	`id` integer PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history_packs` (
	`period` integer PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`change_number` integer NOT NULL,
	`packed` text NOT NULL,
	`checkpoint` text
);
--> statement-breakpoint
CREATE TABLE `history_revision` (
	`id` integer PRIMARY KEY NOT NULL,
	`token` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lift_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`at` integer NOT NULL,
	`type` text NOT NULL,
	`exercise_id` text NOT NULL,
	`scheme` text NOT NULL,
	`weight` real,
	`unit` text NOT NULL,
	`session_id` text
);
--> statement-breakpoint
CREATE TABLE `session_lifts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`position` integer NOT NULL,
	`slot_id` text,
	`superset_with_next` integer DEFAULT false NOT NULL,
	`skipped` integer DEFAULT false NOT NULL,
	`skipped_sets` text,
	`notes` text DEFAULT '' NOT NULL,
	`plan` text,
	`slot` text,
	`explanation` text
);
--> statement-breakpoint
CREATE INDEX `lifts_by_session` ON `session_lifts` (`session_id`,`position`);--> statement-breakpoint
CREATE INDEX `lifts_by_exercise` ON `session_lifts` (`exercise_id`,`session_id`);--> statement-breakpoint
CREATE INDEX `lifts_by_change` ON `session_lifts` (`change_number`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`day` integer NOT NULL,
	`gym_id` text,
	`program_id` text,
	`program_day_id` text,
	`easing` text,
	`import_id` text,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_time` ON `sessions` (`state`,`deleted`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_program` ON `sessions` (`program_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_change` ON `sessions` (`change_number`);--> statement-breakpoint
CREATE TABLE `set_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`lift_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`planned_index` integer,
	`prescribed_weight` real,
	`prescribed_reps` integer,
	`weight` real NOT NULL,
	`unit` text NOT NULL,
	`reps` integer NOT NULL,
	`seconds` integer,
	`rpe` real,
	`adjustment_undone` integer DEFAULT false NOT NULL,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sets_by_lift` ON `set_entries` (`lift_id`,`position`);--> statement-breakpoint
CREATE INDEX `sets_by_change` ON `set_entries` (`change_number`);--> statement-breakpoint
CREATE TABLE `custom_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`definition` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercise_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gyms` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`bar_weight` real NOT NULL,
	`plates` text NOT NULL,
	`dumbbells` text NOT NULL,
	`stack_step` real NOT NULL,
	`stations` text NOT NULL,
	`overrides` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`template_id` text,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`days` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `away_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`start_day` integer NOT NULL,
	`end_day` integer
);
--> statement-breakpoint
CREATE TABLE `body_weights` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`day` integer NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goal_lifts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`exercise_id` text NOT NULL,
	`target` real NOT NULL,
	`unit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `soreness_checkins` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`session_id` text NOT NULL,
	`muscle` text NOT NULL,
	`guess` text NOT NULL,
	`answer` text NOT NULL,
	`pain` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `checkins_by_session` ON `soreness_checkins` (`session_id`);--> statement-breakpoint
CREATE INDEX `checkins_by_change` ON `soreness_checkins` (`change_number`);--> statement-breakpoint
CREATE TABLE `trial_arcs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_number` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`start_day` integer NOT NULL,
	`length_days` integer NOT NULL,
	`weekly_target` integer NOT NULL
);
