CREATE TABLE shifts (
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL REFERENCES users,
  started_at timestamptz(3) NOT NULL,
  -- While the shift is open, the time at which it expires.
  ends_at timestamptz(3) NOT NULL,
  reminded_at timestamptz(3),
  PRIMARY KEY (user_id, started_at),
  CHECK (started_at <= ends_at)
);
CREATE INDEX shifts_user_end_idx ON shifts (user_id, ends_at);

-- No foreign keys: they would cost two lookups per fix, and a fix is stored only with a matching shift.
CREATE TABLE location_fixes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  battery double precision,
  PRIMARY KEY (user_id, at)
) PARTITION BY RANGE (at);

-- A job creates one partition per UTC day. This one takes the fixes of days that have none.
CREATE TABLE location_fixes_default PARTITION OF location_fixes DEFAULT;
