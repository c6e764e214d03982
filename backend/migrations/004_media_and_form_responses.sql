CREATE TABLE media (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  owner_id uuid NOT NULL REFERENCES users,
  task_id uuid REFERENCES tasks,
  thread_id uuid REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'file')),
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  file_name text NOT NULL,
  storage_key text NOT NULL,
  uploaded boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- Null until an event, form response or message refers to the media.
  attached_at timestamptz(3)
);
CREATE INDEX media_unattached_idx ON media (created_at) WHERE attached_at IS NULL;

CREATE TABLE form_responses (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  task_id uuid NOT NULL REFERENCES tasks,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  user_name text NOT NULL,
  template_version_id uuid NOT NULL REFERENCES form_template_versions,
  "values" jsonb NOT NULL,
  submitted_at timestamptz(3) NOT NULL
);
CREATE INDEX form_responses_task_id_idx ON form_responses (task_id);
