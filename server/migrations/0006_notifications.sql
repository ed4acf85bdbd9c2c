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
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_recipient ON notifications (recipient_id, created_at DESC, id DESC);
CREATE INDEX notifications_subject_id ON notifications (subject_id, actor_id);
