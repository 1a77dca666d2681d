-- Names each import's result. Being random, it differs between databases and after a restore.
ALTER TABLE import_runs ADD COLUMN version uuid NOT NULL DEFAULT gen_random_uuid();

-- The import that last wrote the row, or 0 for one before this migration. Without a default, an
-- importer that does not set it fails instead of writing a change that devices would miss.
ALTER TABLE restaurants ADD COLUMN import_run_id integer NOT NULL DEFAULT 0;
ALTER TABLE restaurants ALTER COLUMN import_run_id DROP DEFAULT;

ALTER TABLE violation_descriptions ADD COLUMN import_run_id integer NOT NULL DEFAULT 0;
ALTER TABLE violation_descriptions ALTER COLUMN import_run_id DROP DEFAULT;
