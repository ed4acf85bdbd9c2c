CREATE TYPE group_visibility AS ENUM ('public', 'private');
CREATE TYPE group_role AS ENUM ('owner', 'member');

CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    description text NOT NULL,
    visibility group_visibility NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    cover_key uuid REFERENCES media ON DELETE SET NULL,
    -- Counts active members.
    member_count integer NOT NULL DEFAULT 0,
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    keywords tsvector NOT NULL GENERATED ALWAYS AS (build_keyword_vector(ARRAY[name, description])) STORED
);
CREATE INDEX groups_owner_id ON groups (owner_id);
CREATE INDEX groups_cover_key ON groups (cover_key) WHERE cover_key IS NOT NULL;
CREATE INDEX groups_member_count ON groups (member_count, id);
CREATE INDEX groups_search_name ON groups USING gin (search_name gin_trgm_ops);
CREATE INDEX groups_keywords ON groups USING gin (keywords);

-- Approved members only.
CREATE TABLE group_members (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    role group_role NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_members_group ON group_members (group_id, created_at, user_id);

CREATE FUNCTION update_member_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE groups SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
    FROM (
        SELECT group_id, count(*) AS row_count
        FROM changed_members JOIN users ON id = user_id AND status = 'active' GROUP BY group_id
    ) changes
    WHERE groups.id = changes.group_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER group_members_inserted AFTER INSERT ON group_members REFERENCING NEW TABLE AS changed_members
    FOR EACH STATEMENT EXECUTE FUNCTION update_member_counts();
CREATE TRIGGER group_members_deleted AFTER DELETE ON group_members REFERENCING OLD TABLE AS changed_members
    FOR EACH STATEMENT EXECUTE FUNCTION update_member_counts();

CREATE FUNCTION recount_user_memberships() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE groups SET member_count = member_count + CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END
    WHERE id IN (SELECT group_id FROM group_members WHERE user_id = NEW.id);
    RETURN NULL;
END
$$;
CREATE TRIGGER recount_user_memberships AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_user_memberships();

CREATE TABLE group_join_requests (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, group_id)
);
CREATE INDEX group_join_requests_group ON group_join_requests (group_id, created_at, user_id);

-- The groups whose posts and members viewer_id may see.
CREATE FUNCTION readable_groups(viewer_id uuid) RETURNS SETOF groups
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM groups
    WHERE NOT is_removed
      AND (visibility = 'public'
           OR EXISTS (SELECT FROM group_members WHERE user_id = viewer_id AND group_id = groups.id))
$$;

-- The groups whose name and description viewer_id may see. A hidden owner hides the group from non-members.
CREATE FUNCTION visible_groups(viewer_id uuid) RETURNS SETOF groups
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM groups
    WHERE NOT is_removed
      AND (EXISTS (SELECT FROM visible_users(viewer_id) owner WHERE owner.id = owner_id)
           OR EXISTS (SELECT FROM group_members WHERE user_id = viewer_id AND group_id = groups.id))
$$;

CREATE TYPE group_membership AS ENUM ('none', 'requested', 'member', 'owner');

-- The row type that queries return as GroupRecord.
CREATE TYPE group_record AS (
    id uuid,
    name text,
    description text,
    visibility group_visibility,
    cover media_records,
    owner user_records,
    membership group_membership,
    member_count bigint,
    newest_members user_records[],
    join_request_count bigint
);

-- A row of visible_groups as viewer_id sees it.
CREATE FUNCTION build_group_record(viewer_id uuid, source groups) RETURNS group_record
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT
        source.id, source.name, source.description, source.visibility,
        (SELECT record FROM media_records record WHERE record.key = source.cover_key),
        (SELECT owner FROM visible_users(viewer_id) owner WHERE owner.id = source.owner_id),
        coalesce(
            (SELECT role::text FROM group_members WHERE user_id = viewer_id AND group_id = source.id),
            (SELECT 'requested' FROM group_join_requests WHERE user_id = viewer_id AND group_id = source.id),
            'none'
        )::group_membership,
        source.member_count - (
            SELECT count(*) FROM group_members
            WHERE group_id = source.id AND user_id = ANY (list_active_blocked_ids(viewer_id))
        ),
        ARRAY(
            SELECT member FROM group_members JOIN visible_users(viewer_id) member ON member.id = user_id
            WHERE group_id = source.id AND EXISTS (SELECT FROM readable_groups(viewer_id) WHERE id = source.id)
            ORDER BY created_at DESC, user_id DESC LIMIT 3
        ),
        (
            SELECT count(*) FROM group_join_requests JOIN visible_users(viewer_id) ON id = user_id
            WHERE group_id = source.id AND source.owner_id = viewer_id
        )
$$;
