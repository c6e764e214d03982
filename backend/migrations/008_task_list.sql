CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent is declared STABLE, and generated columns and indexes need an IMMUTABLE function.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', value));

ALTER TABLE tasks
  ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(
      '#' || number::text || ' ' || title || ' ' || client_name || ' ' || address || ' ' || coalesce(reference, '')
    )
  ) STORED,
  ADD COLUMN title_sort_key text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
  ADD COLUMN unfinished_sort_key integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status IN ('completed', 'cancelled') THEN 1 ELSE 0 END
  ) STORED,
  ADD COLUMN priority_sort_key integer NOT NULL GENERATED ALWAYS AS (
    CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'normal' THEN 2 ELSE 3 END
  ) STORED,
  ADD COLUMN check_in_sort_key integer NOT NULL GENERATED ALWAYS AS (
    CASE check_in_state WHEN 'pending' THEN 0 WHEN 'rejected' THEN 1 WHEN 'confirmed' THEN 2 ELSE 3 END
  ) STORED;

CREATE INDEX tasks_search_idx ON tasks USING gin (search_text gin_trgm_ops);

-- One index per sort order.
CREATE INDEX tasks_title_sort_idx ON tasks (company_id, title_sort_key, window_start, number);
CREATE INDEX tasks_status_sort_idx ON tasks (company_id, status, window_start, number);
CREATE INDEX tasks_unfinished_sort_idx ON tasks (company_id, unfinished_sort_key, window_start, number);
CREATE INDEX tasks_priority_sort_idx ON tasks (company_id, priority_sort_key, window_start, number);
CREATE INDEX tasks_check_in_sort_idx ON tasks (company_id, check_in_sort_key, window_start, number);
CREATE INDEX tasks_assignee_sort_idx
  ON tasks (company_id, coalesce(assignee_id, '00000000-0000-0000-0000-000000000000'), window_start);

-- Filters that match few tasks.
CREATE INDEX tasks_awaiting_arrival_idx
  ON tasks (company_id, unfinished_sort_key, window_start, number) WHERE status IN ('assigned', 'accepted');
CREATE INDEX tasks_pending_check_in_idx ON tasks (company_id) WHERE check_in_state = 'pending';
CREATE INDEX tasks_failed_visit_idx ON tasks (company_id, status) WHERE failed_visit_at IS NOT NULL;
CREATE INDEX tasks_conflicting_work_idx ON tasks (company_id, status) WHERE has_conflicting_work;
CREATE INDEX tasks_replaced_idx ON tasks (company_id, window_start) WHERE replaced_by_task_id IS NOT NULL;
CREATE INDEX task_events_failed_visit_filter_idx ON task_events (company_id, task_id) WHERE details ? 'failedVisitReason';
