-- The city's 2010 Neighborhood Tabulation Area code. Existing rows get it at the next import.
ALTER TABLE restaurants ADD COLUMN nta text;
