-- The provider's id for a restaurant, or null for a miss. Its terms let ids be kept.
CREATE TABLE place_matches (
  place_id text PRIMARY KEY,
  business_id text,
  checked_at timestamptz NOT NULL
);

-- Its content, which its terms let us keep for 24 hours.
CREATE TABLE place_infos (
  place_id text PRIMARY KEY,
  content jsonb NOT NULL,
  fetched_at timestamptz NOT NULL
);
