CREATE TYPE notification_kind AS ENUM (
    'like', 'comment', 'mention', 'follow', 'connection', 'group', 'post', 'verification', 'moderation',
    'listing', 'order', 'dispute', 'review', 'wallet', 'casting_match', 'invitation', 'application',
    'promotion', 'credit'
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    recipient_id uuid NOT NULL REFERENCES users,
    kind notification_kind NOT NULL,
    actor_id uuid REFERENCES users,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    text text NOT NULL,
    read_at timestamptz,
    is_email_pending boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_recipient ON notifications (recipient_id, created_at DESC, id DESC);
CREATE INDEX notifications_subject_id ON notifications (subject_id, actor_id);
CREATE INDEX notifications_unread ON notifications (recipient_id) WHERE read_at IS NULL;
CREATE INDEX notifications_likes ON notifications (recipient_id, subject_id, created_at, id) WHERE kind = 'like';
CREATE INDEX notifications_actor_id ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_created_at ON notifications (created_at);

CREATE TYPE notification_category AS ENUM (
    'order_email', 'dispute_email', 'application_email', 'verification_email', 'moderation_email',
    'wallet_email', 'casting_match'
);

CREATE TABLE disabled_notification_categories (
    user_id uuid NOT NULL REFERENCES users,
    category notification_category NOT NULL,
    PRIMARY KEY (user_id, category)
);

-- Tells every replica, at commit, whose inbox changed. 200 ids fit the 8000-byte limit of a payload.
CREATE FUNCTION announce_inbox_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('inbox_changed', string_agg(recipient_id::text, ','))
    FROM (SELECT recipient_id, row_number() OVER () / 200 AS chunk_index
          FROM changed_notifications GROUP BY recipient_id) recipients
    GROUP BY chunk_index;
    RETURN NULL;
END
$$;
CREATE TRIGGER notifications_inserted AFTER INSERT ON notifications
    REFERENCING NEW TABLE AS changed_notifications FOR EACH STATEMENT EXECUTE FUNCTION announce_inbox_changes();
CREATE TRIGGER notifications_updated AFTER UPDATE ON notifications
    REFERENCING NEW TABLE AS changed_notifications FOR EACH STATEMENT EXECUTE FUNCTION announce_inbox_changes();
CREATE TRIGGER notifications_deleted AFTER DELETE ON notifications
    REFERENCING OLD TABLE AS changed_notifications FOR EACH STATEMENT EXECUTE FUNCTION announce_inbox_changes();
