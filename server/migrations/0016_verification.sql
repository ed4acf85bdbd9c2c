CREATE TYPE verification_status AS ENUM ('pending', 'approved', 'rejected', 'revoked');

CREATE TABLE verification_requests (
    -- A UUIDv7, so id order is creation order.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- statement and evidence_keys are the evidence, which is emptied after its retention period.
    statement text NOT NULL,
    evidence_keys uuid[] NOT NULL,
    status verification_status NOT NULL DEFAULT 'pending',
    note text NOT NULL DEFAULT '',
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'pending') = (decided_at IS NULL))
);
CREATE INDEX verification_requests_user ON verification_requests (user_id, id);
CREATE UNIQUE INDEX verification_requests_one_pending ON verification_requests (user_id) WHERE status = 'pending';
CREATE INDEX verification_requests_queue ON verification_requests (created_at, id) WHERE status = 'pending';
CREATE INDEX verification_requests_evidence ON verification_requests (decided_at) WHERE evidence_keys <> '{}';

-- The requests that moderator_id can decide.
CREATE FUNCTION pending_verification_requests(moderator_id uuid) RETURNS SETOF verification_requests
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM verification_requests
    WHERE status = 'pending' AND user_id <> moderator_id AND user_id IN (SELECT id FROM users WHERE status = 'active')
$$;
