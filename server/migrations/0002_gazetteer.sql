CREATE TABLE cities (
    -- The GeoNames id.
    id integer PRIMARY KEY,
    name text NOT NULL,
    region text,
    country_code text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    time_zone text NOT NULL,
    population integer NOT NULL
);
