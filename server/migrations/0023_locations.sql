CREATE TYPE location_style AS ENUM ('indoor', 'outdoor', 'studio', 'residential', 'industrial', 'nature');
CREATE TYPE location_amenity AS ENUM (
    'parking', 'three_phase_power', 'green_room', 'makeup_room', 'catering_area', 'restrooms', 'wifi',
    'air_conditioning', 'natural_light', 'blackout', 'soundproofing', 'loading_dock', 'step_free_access',
    'night_shoots'
);

-- Every column is public.
CREATE TABLE locations (
    id uuid PRIMARY KEY REFERENCES catalog_items,
    style location_style NOT NULL,
    -- The neighbourhood. It can be empty.
    area text NOT NULL,
    tags text[] NOT NULL,
    amenities location_amenity[] NOT NULL,
    crew_capacity integer NOT NULL CHECK (crew_capacity > 0),
    house_rules text NOT NULL,
    -- A random point about 500 m from the pin in location_addresses.
    latitude double precision NOT NULL,
    longitude double precision NOT NULL
);
CREATE INDEX locations_style ON locations (style, id);
CREATE INDEX locations_point ON locations (latitude, longitude);
CREATE INDEX locations_amenities ON locations USING gin (amenities);
CREATE INDEX locations_crew_capacity ON locations (crew_capacity);

-- A table of its own, so that no search, sort or card can read it by accident.
CREATE TABLE location_addresses (
    location_id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
    address text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL
);

CREATE FUNCTION visible_locations(viewer_id uuid) RETURNS SETOF catalog_items
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_catalog_items(viewer_id) WHERE item_type = 'location'
$$;

-- The row type that queries return as LocationFeatures.
CREATE VIEW location_features AS
SELECT id, style, area, tags, amenities, crew_capacity, house_rules, latitude, longitude FROM locations;

CREATE TABLE scene_synonyms (
    term text PRIMARY KEY,
    synonyms text[] NOT NULL,
    -- A modifier, such as INT. or NIGHT, only reorders results, and matches through its synonyms alone.
    is_modifier boolean NOT NULL
);

INSERT INTO scene_synonyms (term, synonyms, is_modifier)
SELECT unnest(terms::text[]), synonyms::text[], true FROM (VALUES
    ('{int,interior,inside}', '{indoor}'),
    ('{ext,exterior,outside}', '{outdoor}'),
    ('{night,midnight,nighttime}', '{night shoots,blackout}'),
    ('{day,morning,afternoon,noon,daytime}', '{natural light}'),
    ('{dawn,dusk,sunrise,evening}', '{sunset,golden hour}'),
    ('{continuous,later,moments,flashback,scene,room,location,shoot,e}', '{}')
) AS modifier (terms, synonyms);

INSERT INTO scene_synonyms (term, synonyms, is_modifier)
SELECT unnest(terms::text[]), synonyms::text[], false FROM (VALUES
    ('{sunlit,sunny,bright,daylight,airy}', '{natural light,sunlit,daylight}'),
    ('{dark,moody}', '{blackout,neon}'),
    ('{warehouse,factory,hangar,depot,mill,workshop,garage}', '{warehouse,factory,industrial}'),
    ('{abandoned,derelict,gritty}', '{concrete,rusted,industrial}'),
    ('{apartment,flat,condo,penthouse}', '{apartment,loft,residential}'),
    ('{house,home,bedroom,living room,dining room}', '{house,home,residential}'),
    ('{mansion,villa,estate,luxury}', '{mansion,villa}'),
    ('{cabin,cottage,lodge,hut}', '{cabin,cottage}'),
    ('{farm,ranch,barn,countryside}', '{farmhouse,ranch,barn}'),
    ('{garden,yard,backyard,lawn,courtyard,porch}', '{garden,patio,lawn,courtyard}'),
    ('{roof,rooftop,balcony}', '{rooftop,terrace}'),
    ('{forest,woods,woodland,jungle}', '{forest,woodland,trees}'),
    ('{beach,sea,ocean,shore,coast,seaside}', '{beach,ocean,coast,cliffs}'),
    ('{lake,river,pond}', '{lake,river,waterfront}'),
    ('{desert,dunes,wasteland,badlands}', '{desert,dunes}'),
    ('{mountain,hill,canyon}', '{mountain,canyon,cliffs}'),
    ('{street,alley,lane,sidewalk,pavement,road}', '{street,alley,lane}'),
    ('{theatre,theater,cinema,auditorium,backstage}', '{theatre,theater,cinema,auditorium}'),
    ('{bar,pub,club,nightclub}', '{bar,pub,nightclub}'),
    ('{cafe,diner,restaurant,coffee shop}', '{cafe,diner,restaurant}'),
    ('{office,boardroom,newsroom}', '{office,boardroom}'),
    ('{hotel,motel,resort}', '{hotel,motel,resort}'),
    ('{school,classroom,college}', '{school,classroom,campus}'),
    ('{hospital,clinic,ward}', '{hospital,clinic}'),
    ('{church,chapel,temple}', '{church,chapel,temple}'),
    ('{soundstage,void,spaceship,vfx,chroma}', '{soundstage,green screen,cyclorama}'),
    ('{period,vintage,retro,historic}', '{period,vintage,historic}')
) AS subject (terms, synonyms);

-- The terms to search for. Terms with the same concept stand for one word or phrase of the scene.
CREATE FUNCTION expand_scene_terms(scene text)
RETURNS TABLE (concept text, term text, query tsquery, weight integer, is_modifier boolean)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    WITH entries AS (
        SELECT phraseto_tsquery('english', term)::text AS concept, synonyms, is_modifier FROM scene_synonyms
        WHERE to_tsvector('english', regexp_replace(normalize_search_text(scene), '[[:punct:]]', ' ', 'g'))
            @@ phraseto_tsquery('english', term)
    ), words AS (
        SELECT DISTINCT phraseto_tsquery('english', word)::text AS concept, word
        FROM regexp_split_to_table(normalize_search_text(scene), '[[:space:][:punct:]]+') word
        WHERE to_tsvector('english', word) <> '' AND word !~ '^[0-9]+[a-z]?$'
    ), terms (concept, term, weight, is_modifier) AS (
        SELECT concept, word, 8, false FROM words WHERE concept NOT IN (SELECT concept FROM entries WHERE is_modifier)
        UNION ALL
        SELECT concept, unnest(synonyms), CASE WHEN is_modifier THEN 2 ELSE 5 END, is_modifier FROM entries
    )
    SELECT concept, term, phraseto_tsquery('english', term), weight, is_modifier FROM terms
$$;

-- The live locations that match a word of the scene, or whose title is close to it. Each concept scores once, by
-- its best term. Call it in begin_search_transaction, which sets the tolerance for typos.
CREATE FUNCTION match_location_scene(scene text) RETURNS TABLE (id uuid, relevance bigint, matched_terms text[])
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    WITH terms AS MATERIALIZED (SELECT * FROM expand_scene_terms(scene)), candidates AS (
        SELECT id FROM terms JOIN catalog_items ON search_vector @@ query
        WHERE status = 'live' AND item_type = 'location'
          AND (NOT is_modifier OR NOT EXISTS (SELECT FROM terms WHERE NOT is_modifier))
        UNION
        SELECT id FROM catalog_items
        WHERE status = 'live' AND item_type = 'location' AND matches_search_name(search_title, scene)
    )
    SELECT id, (1000000 * (total.score + word_similarity(normalize_search_text(scene), search_title)))::bigint,
           total.matched_terms
    FROM candidates JOIN catalog_items USING (id), LATERAL (
        SELECT coalesce(sum(score), 0) AS score,
               coalesce(array_agg(term ORDER BY score DESC, term), '{}') AS matched_terms
        FROM (
            SELECT term, max(score) AS score FROM (
                SELECT DISTINCT ON (concept) term, weight * (1 + ts_rank(search_vector, query)) AS score
                FROM terms WHERE search_vector @@ query ORDER BY concept, score DESC, term
            ) best_terms GROUP BY term
        ) distinct_terms
    ) total
$$;
