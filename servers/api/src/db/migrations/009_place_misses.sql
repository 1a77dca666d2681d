-- The matcher accepts more spellings, so cached misses are looked up again.
DELETE FROM place_matches WHERE business_id IS NULL;
