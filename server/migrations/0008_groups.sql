CREATE TYPE group_visibility AS ENUM ('public', 'private');
CREATE TYPE group_role AS ENUM ('owner', 'member');

CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    visibility group_visibility NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

-- Approved members only.
CREATE TABLE group_members (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    role group_role NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, group_id)
);

-- The groups whose posts and members viewer_id may see.
CREATE FUNCTION readable_groups(viewer_id uuid) RETURNS SETOF groups
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM groups
    WHERE NOT is_removed
      AND (visibility = 'public'
           OR EXISTS (SELECT FROM group_members WHERE user_id = viewer_id AND group_id = groups.id))
$$;
