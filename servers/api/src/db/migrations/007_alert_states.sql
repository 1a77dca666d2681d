ALTER TABLE favorites
  ADD COLUMN last_seen_inspection_date date,
  -- What the member was last told, as the domain's AlertState.
  ADD COLUMN alert_state jsonb,
  -- The last import that was compared with alert_state.
  ADD COLUMN alert_run_id integer;

-- Existing favorites start from the present, so the upgrade itself is no news.
UPDATE favorites f
SET last_seen_inspection_date = inspected.date,
    alert_run_id = r.import_run_id,
    alert_state = jsonb_build_object(
      'grade', r.current_grade, 'status', r.status, 'listed', r.listed, 'closedDate', r.closed_date,
      'inspectionDate', inspected.date, 'findingDate', inspected.date
    )
FROM restaurants r, LATERAL (
  SELECT max(date) AS date FROM inspections WHERE restaurant_id = r.id AND date <= r.updated_at
) inspected
WHERE r.id = f.restaurant_id;

-- An alert that is still queued has not been told. It is compared with what the member last saw.
UPDATE favorites f
SET alert_run_id = -1,
    alert_state = alert_state || jsonb_build_object(
      'grade', last_seen_grade, 'status', last_seen_status, 'closedDate', last_seen_closed_date
    )
FROM graphile_worker._private_jobs job
JOIN grade_events e ON e.import_run_id = (job.payload ->> 'runId')::integer
WHERE job.attempts < job.max_attempts
  AND f.user_id = (job.payload ->> 'userId')::uuid AND f.restaurant_id = e.restaurant_id;

ALTER TABLE favorites ALTER COLUMN alert_state SET NOT NULL, ALTER COLUMN alert_run_id SET NOT NULL;

-- The catalog derives these from the inspections.
ALTER TABLE restaurants
  DROP COLUMN current_grade,
  DROP COLUMN grade_date,
  DROP COLUMN latest_score,
  DROP COLUMN last_inspection_date,
  DROP COLUMN caution_score,
  DROP COLUMN caution_date,
  DROP COLUMN status,
  DROP COLUMN closed_date,
  DROP COLUMN reopened_date;
