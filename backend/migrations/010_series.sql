CREATE TABLE series (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  title text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  priority task_priority NOT NULL,
  client_name text NOT NULL,
  client_phone text,
  comments text NOT NULL,
  assignee_id uuid REFERENCES users,
  check_in_radius_m integer NOT NULL,
  service_duration_minutes integer NOT NULL,
  template_id uuid REFERENCES form_templates,
  site_id uuid REFERENCES sites,
  reference text,
  recurrence jsonb NOT NULL,
  start_date date NOT NULL,
  end_date date,
  -- HH:mm in the company's timezone.
  start_time text NOT NULL,
  end_time text NOT NULL,
  end_day_offset integer NOT NULL,
  next_generation_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  version integer NOT NULL
);
CREATE INDEX series_generation_idx ON series (company_id, next_generation_date);

-- The date that each task was generated for. It stays when the task is moved, replaced or cancelled on its own.
CREATE TABLE series_visits (
  company_id uuid NOT NULL REFERENCES companies,
  series_id uuid NOT NULL REFERENCES series,
  occurrence_date date NOT NULL,
  task_id uuid NOT NULL REFERENCES tasks,
  PRIMARY KEY (series_id, occurrence_date)
);

ALTER TABLE tasks ADD FOREIGN KEY (series_id) REFERENCES series;
CREATE INDEX tasks_series_idx ON tasks (series_id, window_start, number) WHERE series_id IS NOT NULL;
