-- A city that the new extract lacks stays, because profiles and listings refer to it.
INSERT INTO cities (id, name, region, country_code, latitude, longitude, time_zone, population)
SELECT id, name, nullif(region, ''), country_code, latitude, longitude, time_zone, population FROM staged_cities
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, region = excluded.region, country_code = excluded.country_code,
    latitude = excluded.latitude, longitude = excluded.longitude, time_zone = excluded.time_zone,
    population = excluded.population;

DELETE FROM city_alternate_names;
INSERT INTO city_alternate_names (search_name, city_id)
SELECT DISTINCT normalize_place_name(alternate_name) COLLATE "C", id
FROM staged_cities, string_to_table(alternate_names, '|') AS alternate_name
ORDER BY 1;

DELETE FROM regions;
INSERT INTO regions (country_code, name, search_text)
SELECT country_code, name, normalize_place_name(search_text) FROM staged_regions;

DELETE FROM addresses WHERE is_bundled;
INSERT INTO addresses (kind, label, city_name, latitude, longitude, is_bundled)
SELECT kind, label, city_name, latitude, longitude, true FROM staged_addresses
ON CONFLICT DO NOTHING;

DELETE FROM gazetteer_version;

-- Searches are slow until the index has merged its pending list and the planner has statistics.
SELECT gin_clean_pending_list('addresses_search_vector');
ANALYZE cities, city_alternate_names, regions, addresses;
