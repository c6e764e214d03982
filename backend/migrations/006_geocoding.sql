-- Keys and terms are normalised ASCII. The "C" collation lets their indexes serve prefix ranges.

CREATE TABLE localities (
  name_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  region_name text NOT NULL,
  region_code text NOT NULL,
  country_code text NOT NULL,
  neighbor_count integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX localities_name_key_idx ON localities (name_key);
CREATE INDEX localities_position_idx ON localities (lat, lng);

-- The part of a street that lies in one city, postcode and grid cell.
CREATE TABLE street_segments (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name_key text COLLATE "C" NOT NULL,
  area_key text COLLATE "C" NOT NULL,
  area_words text[] NOT NULL,
  name text NOT NULL,
  city text NOT NULL,
  district text NOT NULL,
  region text NOT NULL,
  postcode text NOT NULL,
  -- These four describe the nearest locality.
  locality_name text NOT NULL,
  region_name text NOT NULL,
  region_code text NOT NULL,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  UNIQUE (name_key, area_key)
);

CREATE TABLE street_terms (
  term text COLLATE "C" NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  is_typo_variant boolean NOT NULL,
  PRIMARY KEY (term, name_key, is_typo_variant)
);
CREATE INDEX street_terms_prefix_idx ON street_terms (term) WHERE NOT is_typo_variant;

CREATE TABLE address_points (
  segment_id integer NOT NULL REFERENCES street_segments,
  number_value integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  number text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX address_points_number_idx ON address_points (segment_id, number_value);

-- Each address that a company has used, with its latest pin.
CREATE TABLE saved_addresses (
  company_id uuid NOT NULL REFERENCES companies,
  address_key text COLLATE "C" NOT NULL,
  lookup_key text COLLATE "C" NOT NULL,
  label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  saved_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, address_key)
);
CREATE INDEX saved_addresses_lookup_idx ON saved_addresses (company_id, lookup_key);
CREATE INDEX saved_addresses_recency_idx ON saved_addresses (company_id, saved_at);
