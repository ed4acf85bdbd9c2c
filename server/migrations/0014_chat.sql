CREATE TABLE threads (
    id uuid PRIMARY KEY,
    first_user_id uuid NOT NULL REFERENCES users,
    second_user_id uuid NOT NULL REFERENCES users,
    last_sequence integer NOT NULL,
    UNIQUE (first_user_id, second_user_id),
    CHECK (first_user_id < second_user_id)
);

-- One user's side of a thread.
CREATE TABLE thread_members (
    user_id uuid NOT NULL REFERENCES users,
    other_user_id uuid NOT NULL REFERENCES users,
    thread_id uuid NOT NULL REFERENCES threads,
    unread_count integer NOT NULL,
    read_sequence integer NOT NULL DEFAULT 0,
    read_at timestamptz,
    is_archived boolean NOT NULL DEFAULT false,
    last_message_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, other_user_id)
);
CREATE INDEX thread_members_recent ON thread_members (user_id, is_archived, last_message_at DESC, other_user_id DESC);

CREATE TYPE shared_subject_type AS ENUM ('post', 'listing', 'location', 'casting_call');

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    -- Counts from 1 without gaps, so a removed message keeps its row.
    sequence integer NOT NULL,
    sender_id uuid NOT NULL,
    recipient_id uuid NOT NULL,
    text text NOT NULL,
    image_key uuid REFERENCES media ON DELETE SET NULL,
    shared_type shared_subject_type,
    shared_id uuid,
    is_removed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence),
    CHECK ((shared_type IS NULL) = (shared_id IS NULL))
);
CREATE INDEX messages_image_key ON messages (image_key) WHERE image_key IS NOT NULL;

-- The row type that queries return as MessageRecord.
CREATE VIEW message_records AS
SELECT id, thread_id, sequence, sender_id, recipient_id, text,
       (SELECT record FROM media_records record WHERE record.key = image_key) AS image,
       shared_type, shared_id, is_removed, created_at
FROM messages;

-- Tells every replica, at commit, to close the sockets of a login session or of a user.
CREATE FUNCTION announce_access_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_revoked', OLD.id::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER login_sessions_deleted AFTER DELETE ON login_sessions
    FOR EACH ROW EXECUTE FUNCTION announce_access_revocation();
CREATE TRIGGER users_deactivated AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN (NEW.status <> 'active') EXECUTE FUNCTION announce_access_revocation();
