CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  subscription_active boolean NOT NULL DEFAULT true,
  timezone text NOT NULL,
  last_task_number integer NOT NULL DEFAULT 1000
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  email text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('dispatcher', 'employee')),
  is_admin boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  shift_started_at timestamptz(3),
  shift_on boolean NOT NULL GENERATED ALWAYS AS (shift_started_at IS NOT NULL) STORED,
  last_lat double precision,
  last_lng double precision,
  last_fix_at timestamptz(3),
  last_battery double precision,
  last_seen_at timestamptz(3),
  CHECK (role = 'dispatcher' OR NOT is_admin)
) WITH (fillfactor = 50); -- Free space keeps the frequent position updates on the same page.
CREATE UNIQUE INDEX users_active_email_key ON users (email) WHERE active;
CREATE INDEX users_company_id_idx ON users (company_id);
CREATE INDEX users_dispatcher_idx ON users (company_id) WHERE role = 'dispatcher';

-- One row per e-mail address, known or not, so that responses do not reveal which addresses exist.
CREATE TABLE sign_in_states (
  email text PRIMARY KEY,
  code_hash bytea,
  code_expires_at timestamptz(3),
  code_request_times jsonb NOT NULL DEFAULT '[]',
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  updated_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, client_id)
);
