CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users,
    followee_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);

CREATE INDEX follows_follower ON follows (follower_id, created_at, followee_id);
CREATE INDEX follows_followee ON follows (followee_id, created_at, follower_id);

-- Counts active followers. It is apart from users, so that a follow does not rewrite a wide row and its search indexes.
CREATE TABLE follower_counts (
    user_id uuid PRIMARY KEY REFERENCES users,
    follower_count integer NOT NULL
);
CREATE INDEX follower_counts_follower_count ON follower_counts (follower_count);

-- Runs once per statement, and takes its row locks in id order to avoid deadlocks.
CREATE FUNCTION update_follower_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO follower_counts AS stored (user_id, follower_count)
    SELECT followee_id, CASE TG_OP WHEN 'INSERT' THEN count(*) ELSE -count(*) END
    FROM changed_follows JOIN users ON id = follower_id AND status = 'active'
    GROUP BY followee_id ORDER BY followee_id
    ON CONFLICT (user_id) DO UPDATE SET follower_count = stored.follower_count + excluded.follower_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER follows_inserted AFTER INSERT ON follows REFERENCING NEW TABLE AS changed_follows
    FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();
CREATE TRIGGER follows_deleted AFTER DELETE ON follows REFERENCING OLD TABLE AS changed_follows
    FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();

CREATE FUNCTION recount_user_follows() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO follower_counts AS stored (user_id, follower_count)
    SELECT followee_id, CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END
    FROM follows WHERE follower_id = NEW.id ORDER BY followee_id
    ON CONFLICT (user_id) DO UPDATE SET follower_count = stored.follower_count + excluded.follower_count;
    RETURN NULL;
END
$$;
CREATE TRIGGER recount_user_follows AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_user_follows();

CREATE TYPE connection_status AS ENUM ('pending', 'accepted', 'declined');

CREATE TABLE connections (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users,
    addressee_id uuid NOT NULL REFERENCES users,
    status connection_status NOT NULL,
    -- The time of the request, and from acceptance the time of that.
    created_at timestamptz NOT NULL,
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX connections_pair_unique
    ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX connections_requester ON connections (requester_id, status, created_at, addressee_id);
CREATE INDEX connections_addressee ON connections (addressee_id, status, created_at, requester_id);

-- The users whose posts and stories reach viewer_id: the viewer, followed users and connections.
CREATE FUNCTION feed_authors(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT viewer_id
    UNION SELECT followee_id FROM follows WHERE follower_id = viewer_id
    UNION SELECT addressee_id FROM connections WHERE requester_id = viewer_id AND status = 'accepted'
    UNION SELECT requester_id FROM connections WHERE addressee_id = viewer_id AND status = 'accepted'
$$;

CREATE FUNCTION connected_users(user_id uuid) RETURNS TABLE (id uuid, created_at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT addressee_id, created_at FROM connections WHERE requester_id = user_id AND status = 'accepted'
    UNION ALL
    SELECT requester_id, created_at FROM connections WHERE addressee_id = user_id AND status = 'accepted'
$$;

CREATE TYPE connection_state AS ENUM ('none', 'outgoing', 'incoming', 'connected');

-- A decline is silent: its requester still sees an outgoing request.
CREATE FUNCTION get_connection_state(viewer_id uuid, user_id uuid) RETURNS connection_state
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT coalesce((
        SELECT CASE
            WHEN status = 'accepted' THEN 'connected'
            WHEN requester_id = viewer_id THEN 'outgoing'
            WHEN status = 'pending' THEN 'incoming'
        END
        FROM connections
        WHERE least(requester_id, addressee_id) = least(viewer_id, user_id)
          AND greatest(requester_id, addressee_id) = greatest(viewer_id, user_id)
    ), 'none')::connection_state
$$;

-- The row type that queries return as PersonRecord.
CREATE TYPE person_record AS (
    id uuid,
    summary user_records,
    disciplines text[],
    skills text[],
    age_min integer,
    age_max integer,
    is_following boolean
);

-- visible_users, with what a list of people shows.
CREATE FUNCTION visible_people(viewer_id uuid) RETURNS SETOF person_record
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT users.id, summary, disciplines, skills, age_min, age_max,
           EXISTS (SELECT FROM follows WHERE follower_id = viewer_id AND followee_id = users.id)
    FROM visible_users(viewer_id) summary JOIN users ON users.id = summary.id
$$;
