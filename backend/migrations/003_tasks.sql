CREATE TYPE task_status AS ENUM ('draft', 'assigned', 'accepted', 'declined', 'in_progress', 'completed', 'cancelled');
CREATE TYPE task_priority AS ENUM ('low', 'normal', 'high', 'urgent');
CREATE TYPE check_in_state AS ENUM ('pending', 'confirmed', 'rejected');

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  number integer NOT NULL,
  title text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  window_start timestamptz(3) NOT NULL,
  window_end timestamptz(3) NOT NULL,
  priority task_priority NOT NULL,
  client_name text NOT NULL,
  client_phone text,
  comments text NOT NULL,
  assignee_id uuid REFERENCES users,
  check_in_radius_m integer NOT NULL,
  service_duration_minutes integer NOT NULL,
  template_id uuid REFERENCES form_templates,
  template_version_id uuid REFERENCES form_template_versions,
  site_id uuid,
  series_id uuid,
  reference text,
  status task_status NOT NULL,
  decline_reason text,
  planned_arrival timestamptz(3),
  replaces_task_id uuid REFERENCES tasks,
  replaced_by_task_id uuid REFERENCES tasks,
  check_in_state check_in_state,
  checked_in_at timestamptz(3),
  completed_at timestamptz(3),
  failed_visit_at timestamptz(3),
  has_mocked_check_in boolean NOT NULL DEFAULT false,
  has_conflicting_work boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version integer NOT NULL,
  UNIQUE (company_id, number),
  CHECK (window_start < window_end)
);
CREATE INDEX tasks_company_window_idx ON tasks (company_id, window_start, number);
CREATE INDEX tasks_assignee_window_idx ON tasks (assignee_id, window_start);
CREATE INDEX tasks_assignee_recency_idx ON tasks (assignee_id, greatest(window_end, updated_at));
CREATE INDEX tasks_open_idx ON tasks (company_id, assignee_id) WHERE status IN ('assigned', 'accepted', 'in_progress');

-- Everyone who was ever assigned: a former assignee can still deliver work done offline.
CREATE TABLE task_assignees (
  company_id uuid NOT NULL REFERENCES companies,
  task_id uuid NOT NULL REFERENCES tasks,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (task_id, user_id)
);

CREATE TABLE task_events (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  task_id uuid NOT NULL REFERENCES tasks,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  user_name text NOT NULL,
  client_id uuid,
  type text NOT NULL CHECK (type IN ('status', 'comment', 'checkin', 'photo', 'edit', 'review')),
  from_status task_status,
  to_status task_status,
  task_version integer NOT NULL,
  text text,
  media_ids uuid[] NOT NULL,
  lat double precision,
  lng double precision,
  details jsonb NOT NULL,
  at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL
);
CREATE INDEX task_events_task_id_idx ON task_events (task_id);

CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  task_id uuid NOT NULL REFERENCES tasks,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  distance_m double precision NOT NULL,
  radius_m integer NOT NULL,
  is_mocked boolean NOT NULL,
  at timestamptz(3) NOT NULL,
  media_ids uuid[] NOT NULL,
  state check_in_state NOT NULL,
  reviewed_by uuid REFERENCES users
);
CREATE INDEX check_ins_task_id_idx ON check_ins (task_id);
CREATE INDEX check_ins_company_state_idx ON check_ins (company_id, state, at);
