CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Gives "St. Louis", "st louis" and "St-Louis" the same form: words separated by single spaces.
CREATE FUNCTION normalize_place_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(replace(normalize_search_text(name), '''', ''), '[-.,/()#\s]+', ' ', 'g'));

CREATE TABLE cities (
    -- The GeoNames id.
    id integer PRIMARY KEY,
    name text NOT NULL,
    region text,
    country_code text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    time_zone text NOT NULL,
    population integer NOT NULL,
    -- The "C" collation makes the names that share a prefix one index range.
    search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_place_name(name)) STORED
);
CREATE INDEX cities_search_name ON cities (search_name);
CREATE INDEX cities_point ON cities USING gist (point(longitude, latitude));
CREATE INDEX cities_large_point ON cities USING gist (point(longitude, latitude)) WHERE population >= 100000;

-- city_id has no foreign key: its per-row check would slow the import, and cities are never deleted.
CREATE TABLE city_alternate_names (
    search_name text COLLATE "C" NOT NULL,
    city_id integer NOT NULL,
    PRIMARY KEY (search_name, city_id)
);

CREATE TABLE regions (
    country_code text NOT NULL,
    -- Empty for the cities that have no region.
    name text NOT NULL,
    -- The words that narrow a city search to this region: "texas tx united states us usa".
    search_text text NOT NULL,
    PRIMARY KEY (country_code, name)
);

CREATE TYPE place_kind AS ENUM ('city', 'postal_locality', 'street_address');

CREATE TABLE addresses (
    kind place_kind NOT NULL,
    label text COLLATE "C" NOT NULL,
    -- The city as the source names it, which the cities table may lack.
    city_name text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    -- False for a row from import-addresses, which a new extract does not replace.
    is_bundled boolean NOT NULL,
    search_vector tsvector NOT NULL
        GENERATED ALWAYS AS (array_to_tsvector(string_to_array(normalize_place_name(label), ' '))) STORED,
    PRIMARY KEY (label, latitude, longitude)
);
CREATE INDEX addresses_search_vector ON addresses USING gin (search_vector);

-- At most one row: the version of the imported extract.
CREATE TABLE gazetteer_version (version text PRIMARY KEY);

-- Haversine distance on a sphere with the Earth's mean radius.
CREATE FUNCTION calculate_distance_km(
    from_latitude double precision, from_longitude double precision,
    to_latitude double precision, to_longitude double precision
) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(least(1, sqrt(
    sind((to_latitude - from_latitude) / 2) ^ 2
    + cosd(from_latitude) * cosd(to_latitude) * sind((to_longitude - from_longitude) / 2) ^ 2
)));

-- Treats a city as a disc whose area grows with its population (radius 10 km for one million), so that a point in
-- Midtown Manhattan belongs to New York although the centre of Hoboken is closer. Outside every disc the closest
-- centre wins. The index measures in degrees, so it only selects candidates, on both sides of the antimeridian.
CREATE FUNCTION find_nearest_city_id(point_latitude double precision, point_longitude double precision)
RETURNS integer
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN (
        SELECT id
        FROM (
            (SELECT * FROM cities
             ORDER BY point(longitude, latitude) <-> point(point_longitude, point_latitude) LIMIT 10)
            UNION ALL
            (SELECT * FROM cities WHERE population >= 100000
             ORDER BY point(longitude, latitude) <-> point(point_longitude, point_latitude) LIMIT 10)
            UNION ALL
            (SELECT * FROM cities WHERE abs(point_longitude) > 170
             ORDER BY point(longitude, latitude) <-> point(point_longitude - 360 * sign(point_longitude), point_latitude)
             LIMIT 1)
        ) AS candidates,
        calculate_distance_km(latitude, longitude, point_latitude, point_longitude) AS distance_km
        ORDER BY least(distance_km / (sqrt(population + 1) / 100), 1), distance_km
        LIMIT 1
    );
END
$$;

-- True if each word of area ("maine us", "tx") starts a word of the region's search_text.
CREATE FUNCTION is_region_in_area(region_country_code text, region_name text, area text) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (
    SELECT bool_and(strpos(' ' || search_text, ' ' || word) > 0)
    FROM regions, string_to_table(area, ' ') AS word
    WHERE country_code = region_country_code AND name = coalesce(region_name, '')
);
