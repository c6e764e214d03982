-- Created by the first message. Its row lock orders the thread's messages and reads.
CREATE TABLE threads (
  id uuid PRIMARY KEY REFERENCES users,
  company_id uuid NOT NULL REFERENCES companies,
  last_sequence_number integer NOT NULL,
  employee_read_sequence_number integer NOT NULL DEFAULT 0,
  dispatcher_read_sequence_number integer NOT NULL DEFAULT 0
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  thread_id uuid NOT NULL REFERENCES threads,
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  sender_name text NOT NULL,
  sender_role text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN sender_id = thread_id THEN 'employee' ELSE 'dispatcher' END
  ) STORED,
  client_id uuid NOT NULL,
  text text,
  media_id uuid REFERENCES media,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (thread_id, sequence_number),
  CHECK (text IS NOT NULL OR media_id IS NOT NULL)
);
CREATE INDEX messages_unread_idx ON messages (thread_id, sender_role) WHERE read_at IS NULL;
CREATE INDEX messages_media_id_idx ON messages (media_id) WHERE media_id IS NOT NULL;

-- A token identifies a phone, so it belongs to one session and is deleted with it.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX push_tokens_session_id_idx ON push_tokens (session_id);
