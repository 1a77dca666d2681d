-- The city's records as it publishes them today, and what we saw change.
-- Only the import writes these tables, in one transaction, so they do without the foreign keys
-- that would cost a lookup for each row copied.

CREATE TABLE restaurants (
  id text COLLATE "C" PRIMARY KEY,
  name text,
  building text,
  street text,
  borough text,
  zip text,
  phone text,
  cuisine text,
  lat double precision,
  lng double precision,
  current_grade text NOT NULL,
  grade_date date,
  latest_score integer,
  last_inspection_date date,
  caution_score integer,
  caution_date date,
  status text NOT NULL,
  closed_date date,
  reopened_date date,
  listed boolean NOT NULL,
  -- The last A, B or C that we showed, kept through Grade Pending.
  last_letter text,
  -- A digest of the restaurant with its history. The import skips it while that is the same.
  fingerprint text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE inspections (
  id text COLLATE "C" PRIMARY KEY,
  restaurant_id text COLLATE "C" NOT NULL,
  date date NOT NULL,
  type text,
  action text,
  score integer,
  grade text,
  grade_date date,
  -- What the city first published, where it has since changed the score or the grade.
  previous_score integer,
  previous_grade text,
  revised_on date,
  -- [code, description id, critical flag] for each violation. They are only ever read and
  -- replaced with their inspection; the violations view has them as rows.
  citations json NOT NULL
);
CREATE INDEX inspections_restaurant ON inspections (restaurant_id);

-- A few hundred sentences make up half of the city's file, so each is stored once, under a digest.
CREATE TABLE violation_descriptions (
  id bigint PRIMARY KEY,
  description text NOT NULL
);

CREATE VIEW violations AS
SELECT i.id || '-' || (citation ->> 0) AS id,
       i.id AS inspection_id,
       citation ->> 0 AS code,
       d.description,
       citation ->> 2 AS critical
FROM inspections i
CROSS JOIN json_array_elements(i.citations) AS citation
LEFT JOIN violation_descriptions d ON d.id = (citation ->> 1)::bigint;

CREATE TABLE grade_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  restaurant_id text COLLATE "C" NOT NULL,
  inspection_id text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  from_grade text,
  to_grade text,
  date date NOT NULL,
  still_closed boolean NOT NULL,
  import_run_id integer NOT NULL
);
CREATE INDEX grade_events_run ON grade_events (import_run_id, restaurant_id);

CREATE TABLE import_runs (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  source text NOT NULL,
  status text NOT NULL CHECK (status IN ('running', 'ok', 'failed')),
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  failure text,
  record_date date,
  rows_read integer NOT NULL DEFAULT 0,
  rows_skipped integer NOT NULL DEFAULT 0,
  restaurants integer NOT NULL DEFAULT 0,
  inspections integer NOT NULL DEFAULT 0,
  violations integer NOT NULL DEFAULT 0,
  added integer NOT NULL DEFAULT 0,
  changed integer NOT NULL DEFAULT 0,
  unlisted integer NOT NULL DEFAULT 0,
  events integer NOT NULL DEFAULT 0
);
