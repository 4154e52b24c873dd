CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- A comparison key that ignores case and accents. It is STABLE like unaccent, so that the planner inlines it.
CREATE FUNCTION fold_text_inline(value text)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, value));

-- The same key for stored columns and constants. The named dictionary makes it safe to declare IMMUTABLE.
CREATE FUNCTION fold_text(value text)
RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN fold_text_inline(value);

-- Haversine, equal to getDistanceKm in core.
CREATE FUNCTION get_distance_km(from_lat float8, from_lng float8, to_lat float8, to_lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088::float8 * asin(least(1, sqrt(
    sin(radians(to_lat - from_lat) / 2) ^ 2
    + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
)));

-- A point on the unit sphere. A GiST index on it has no special case at the poles or the 180th meridian.
CREATE FUNCTION to_unit_vector(lat float8, lng float8)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cos(radians(lat)) * cos(radians(lng)), cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))]);

CREATE TABLE quota_uses (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key_hash text NOT NULL,
    amount integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX quota_uses_key ON quota_uses (key_hash, expires_at);
