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
