CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users,
    followee_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);

CREATE TYPE connection_status AS ENUM ('pending', 'accepted', 'declined');

CREATE TABLE connections (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users,
    addressee_id uuid NOT NULL REFERENCES users,
    status connection_status NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX connections_pair_unique
    ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX connections_requester ON connections (requester_id, status) INCLUDE (addressee_id);
CREATE INDEX connections_addressee ON connections (addressee_id, status) INCLUDE (requester_id);

-- The users whose posts and stories reach viewer_id: the viewer, followed users and connections.
CREATE FUNCTION feed_authors(viewer_id uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT viewer_id
    UNION SELECT followee_id FROM follows WHERE follower_id = viewer_id
    UNION SELECT addressee_id FROM connections WHERE requester_id = viewer_id AND status = 'accepted'
    UNION SELECT requester_id FROM connections WHERE addressee_id = viewer_id AND status = 'accepted'
$$;
