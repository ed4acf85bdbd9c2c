CREATE TYPE user_role AS ENUM ('Artist', 'Director', 'Crew', 'Vendor', 'Photographer', 'Creator');
CREATE TYPE account_type AS ENUM ('person', 'company');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleting', 'deleted');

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
    CHECK ((age_min IS NULL) = (age_max IS NULL) AND age_min <= age_max)
);
CREATE INDEX users_avatar_key ON users (avatar_key) WHERE avatar_key IS NOT NULL;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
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
