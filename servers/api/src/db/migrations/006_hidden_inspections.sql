-- Inspections that left the city's data. One that returns is moved back with its revision.
CREATE TABLE hidden_inspections (LIKE inspections INCLUDING INDEXES, hidden_on date NOT NULL);

-- The city clears the marker N once a grade arrives, which is no revision.
UPDATE inspections SET previous_score = NULL, previous_grade = NULL, revised_on = NULL
WHERE revised_on IS NOT NULL
  AND previous_score IS NOT DISTINCT FROM score
  AND coalesce(previous_grade, 'NotYetGraded') = coalesce(grade, 'NotYetGraded');
