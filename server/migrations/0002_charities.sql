-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower case, without accents, apostrophes or periods: "St. Mary’s Café" is "st marys cafe".
-- unaccent is only STABLE because its dictionary can be replaced, which we never do.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  translate(lower(unaccent('unaccent', input)), '''.', ''), '[\s,/-]+', ' ', 'g'
));

CREATE TABLE charities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_id text UNIQUE,
  name text NOT NULL CHECK (btrim(name) <> ''),
  alternate_name text,
  -- Not unique: chapters and sponsored projects use the tax id of their parent.
  tax_id text NOT NULL,
  city text NOT NULL,
  state text,
  postal_code text,
  -- The center of postal_code.
  lat double precision,
  lng double precision,
  logo_url text,
  contact_email text,
  goal_cents bigint CHECK (goal_cents > 0),
  active boolean NOT NULL DEFAULT true,
  successor_charity_id bigint REFERENCES charities,
  created_at timestamptz NOT NULL DEFAULT now(),
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_city text COLLATE "C" GENERATED ALWAYS AS (normalize_search_text(city)) STORED,
  search_text text GENERATED ALWAYS AS (normalize_search_text(
    name || ' ' || coalesce(alternate_name, '') || ' ' || city || ' ' || coalesce(state, '')
  )) STORED
);

CREATE INDEX charities_tax_id ON charities (replace(tax_id, '-', ''));
CREATE INDEX charities_search_name ON charities (search_name, id) WHERE active;
CREATE INDEX charities_search_city ON charities (search_city, search_name, id) WHERE active;
CREATE INDEX charities_search_text ON charities USING gin (search_text gin_trgm_ops) WHERE active;
CREATE INDEX charities_location ON charities USING gist (point(lng, lat))
  WHERE active AND lat IS NOT NULL;

-- The lock keeps two concurrent updates from each adding half of a cycle.
CREATE FUNCTION reject_successor_cycle() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('charity-successors', 0));
  IF EXISTS (
    WITH RECURSIVE successors (id) AS (
      SELECT NEW.successor_charity_id
      UNION
      SELECT successor_charity_id FROM charities JOIN successors USING (id)
    )
    SELECT FROM successors WHERE id = NEW.id
  ) THEN
    RAISE check_violation USING
      CONSTRAINT = 'charities_successor_cycle',
      MESSAGE = format(
        'successor_charity_id %s leads back to charity %s', NEW.successor_charity_id, NEW.id
      );
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER reject_successor_cycle AFTER INSERT OR UPDATE OF successor_charity_id ON charities
  FOR EACH ROW WHEN (NEW.successor_charity_id IS NOT NULL)
  EXECUTE FUNCTION reject_successor_cycle();

-- Returns the ids of at most max_count active charities, best match first. Each stage runs only
-- if the earlier ones left room. Prefixes come first, so that no cap can lose an exact name.
CREATE FUNCTION search_charities(query text, max_count integer) RETURNS bigint[]
LANGUAGE plpgsql SET synchronize_seqscans = off AS $$
DECLARE
  candidate_limit CONSTANT integer := 200;
  phrase text COLLATE "C" := normalize_search_text(query);
  pattern text := '%' || replace(regexp_replace(phrase, '[\\%_]', '\\\&', 'g'), ' ', '%') || '%';
  ids bigint[];
BEGIN
  IF phrase = '' THEN
    RETURN '{}';
  END IF;

  ids := ARRAY(
    SELECT id FROM charities
    WHERE active AND search_name >= phrase AND search_name < phrase || U&'\+10FFFF'
    ORDER BY search_name, id LIMIT max_count
  );

  IF cardinality(ids) < max_count THEN
    ids := ids || ARRAY(
      SELECT id FROM (
        SELECT id, search_name, search_text FROM charities
        WHERE active AND search_text LIKE pattern AND NOT starts_with(search_name, phrase)
        LIMIT candidate_limit
      ) AS candidates
      ORDER BY strpos(search_text, ' ' || phrase) = 0, search_name, id
    );
  END IF;

  IF cardinality(ids) = 0 AND phrase ~ '^[^%_]{4,}$' THEN
    PERFORM set_config('pg_trgm.word_similarity_threshold', '0.45', true);
    ids := ARRAY(
      SELECT id FROM (
        SELECT id, search_text FROM charities
        WHERE active AND phrase COLLATE "default" <% search_text LIMIT candidate_limit
      ) AS candidates
      ORDER BY phrase <<-> search_text, id
    );
  END IF;

  RETURN ids[:max_count];
END
$$;
