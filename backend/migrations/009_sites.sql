CREATE TABLE sites (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  client_name text NOT NULL,
  client_phone text,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  check_in_radius_m integer NOT NULL,
  access_notes text NOT NULL,
  archived_at timestamptz(3),
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(client_name || ' ' || address || ' ' || coalesce(client_phone, ''))
  ) STORED
);
CREATE INDEX sites_company_id_idx ON sites (company_id) WHERE archived_at IS NULL;

ALTER TABLE tasks ADD FOREIGN KEY (site_id) REFERENCES sites;
CREATE INDEX tasks_site_idx ON tasks (site_id, window_start, number) WHERE site_id IS NOT NULL;
