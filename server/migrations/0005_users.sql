CREATE TYPE user_role AS ENUM ('Artist', 'Director', 'Crew', 'Vendor', 'Photographer', 'Creator');
CREATE TYPE account_type AS ENUM ('person', 'company');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleting', 'deleted');

-- The form in which filters compare labels such as skills.
CREATE FUNCTION normalize_labels(labels text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN ARRAY(SELECT normalize_search_text(label) FROM unnest(labels) label);

-- array_to_string() is not immutable for every element type, so a generated column cannot call it.
CREATE FUNCTION build_keyword_vector(phrases text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN to_tsvector('simple', normalize_search_text(array_to_string(phrases, ' ')));

-- Matches every word of value, the last one as a prefix. Null when value has no word.
CREATE FUNCTION build_keyword_query(value text) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN (nullif(plainto_tsquery('simple', normalize_search_text(value))::text, '') || ':*')::tsquery;

-- Whether search_name contains query or a word similar to it. A trigram index on search_name serves it.
CREATE FUNCTION matches_search_name(search_name text, query text) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT search_name LIKE '%' || escape_like_pattern(normalize_search_text(query)) || '%'
        OR (normalize_search_text(query) <% search_name
            -- <% alone accepts a shared word ending. One wrong letter in five scores 1/3 against whole words.
            AND strict_word_similarity(normalize_search_text(query), search_name) >= 0.33)
$$;

-- Ranks a name that starts with query first, then one that contains it, then a keyword match, then a typo.
CREATE FUNCTION rank_search_match(search_name text, keywords tsvector, query text) RETURNS real
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE
        WHEN query IS NULL THEN 0
        WHEN starts_with(search_name, normalize_search_text(query)) THEN 4
        WHEN strpos(search_name, normalize_search_text(query)) > 0 THEN 3
        WHEN keywords @@ build_keyword_query(query) THEN 2
        ELSE word_similarity(normalize_search_text(query), search_name)
    END::real
$$;

CREATE TABLE users (
    -- The account's id. It is no foreign key, because an anonymised row outlives its account.
    id uuid PRIMARY KEY,
    handle text NOT NULL CONSTRAINT users_handle_unique UNIQUE CHECK (handle = lower(handle)),
    display_name text NOT NULL,
    role user_role NOT NULL,
    account_type account_type NOT NULL,
    bio text NOT NULL DEFAULT '',
    skills text[] NOT NULL DEFAULT '{}',
    disciplines text[] NOT NULL DEFAULT '{}',
    languages text[] NOT NULL DEFAULT '{}',
    age_min integer,
    age_max integer,
    city_id integer REFERENCES cities,
    city text NOT NULL,
    avatar_key uuid REFERENCES media ON DELETE SET NULL,
    verified boolean NOT NULL DEFAULT false,
    is_moderator boolean NOT NULL DEFAULT false,
    status user_status NOT NULL DEFAULT 'active',
    created_at timestamptz NOT NULL,
    search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(display_name || ' ' || handle)) STORED,
    keywords tsvector NOT NULL
        GENERATED ALWAYS AS (build_keyword_vector(ARRAY[display_name, city] || disciplines || skills)) STORED,
    search_skills text[] NOT NULL GENERATED ALWAYS AS (normalize_labels(skills)) STORED,
    search_disciplines text[] NOT NULL GENERATED ALWAYS AS (normalize_labels(disciplines)) STORED,
    search_languages text[] NOT NULL GENERATED ALWAYS AS (normalize_labels(languages)) STORED,
    CHECK ((age_min IS NULL) = (age_max IS NULL) AND age_min <= age_max)
);
CREATE INDEX users_avatar_key ON users (avatar_key) WHERE avatar_key IS NOT NULL;
CREATE INDEX users_search_name ON users USING gin (search_name gin_trgm_ops);
CREATE INDEX users_search_labels ON users USING gin (keywords, search_skills, search_disciplines, search_languages);
CREATE INDEX users_search_order ON users (verified, id);
CREATE INDEX users_city_id ON users (city_id, verified, id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocker_id ON blocks (blocker_id, created_at, blocked_id);
CREATE INDEX blocks_blocked_id ON blocks (blocked_id, blocker_id);

-- The row type that queries return as UserRecord.
CREATE VIEW user_records AS
SELECT users.id, handle, display_name, role, account_type, city, verified, status,
       (SELECT record FROM media_records record WHERE record.key = avatar_key) AS avatar
FROM users;

-- A block applies in both directions.
CREATE FUNCTION blocked_users(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;

-- The one definition of whom viewer_id may see. The planner inlines it into the calling query.
CREATE FUNCTION visible_users(viewer_id uuid) RETURNS SETOF user_records
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM user_records
    WHERE status = 'active' AND id NOT IN (SELECT id FROM blocked_users(viewer_id))
$$;

-- Stored counts include active users only. A reader subtracts the rows of these users from them.
CREATE FUNCTION list_active_blocked_ids(viewer_id uuid) RETURNS uuid[]
LANGUAGE sql STABLE PARALLEL SAFE
RETURN ARRAY(SELECT id FROM blocked_users(viewer_id) JOIN users USING (id) WHERE status = 'active');
