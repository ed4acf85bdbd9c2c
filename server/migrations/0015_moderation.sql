CREATE TYPE moderation_action AS ENUM (
    'approve', 'reject', 'dismiss', 'remove', 'suspend', 'restore', 'revoke_verification',
    'resolve_for_buyer', 'resolve_for_seller', 'confirm_transfer', 'return_transfer', 'create', 'update'
);

-- The audit log.
CREATE TABLE moderation_decisions (
    id uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES users,
    action moderation_action NOT NULL,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    affected_user_id uuid REFERENCES users,
    note text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX moderation_decisions_created_at ON moderation_decisions (created_at DESC, id DESC);
CREATE INDEX moderation_decisions_affected_user ON moderation_decisions (affected_user_id, created_at DESC, id DESC);

-- The row type that queries return as UserHistory.
CREATE VIEW user_histories AS
SELECT users.id AS user_id, users.status, users.created_at AS joined_at, counts.*
FROM users, LATERAL (
    SELECT count(*) FILTER (WHERE action = 'remove') AS removal_count,
           count(*) FILTER (WHERE action = 'suspend') AS suspension_count,
           count(*) FILTER (WHERE action = 'reject') AS rejection_count,
           count(*) FILTER (WHERE action = 'dismiss') AS dismissal_count
    FROM moderation_decisions WHERE affected_user_id = users.id
) counts;

-- Suspensions in force. Past ones are in the audit log.
CREATE TABLE suspensions (
    user_id uuid PRIMARY KEY REFERENCES users,
    note text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX suspensions_created_at ON suspensions (created_at, user_id);
