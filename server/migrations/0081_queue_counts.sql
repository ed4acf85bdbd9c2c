-- With owner_id, the queue is counted without reading the table.
DROP INDEX catalog_items_queue;
CREATE INDEX catalog_items_queue ON catalog_items (item_type, submitted_at, id) INCLUDE (owner_id)
    WHERE status = 'pending_review';

-- The users whose submissions wait outside the queues. Erasure takes a user's submissions out of them.
CREATE VIEW restricted_users AS SELECT id FROM users WHERE status IN ('suspended', 'deleting');

CREATE FUNCTION pending_catalog_items(moderator_id uuid) RETURNS SETOF catalog_items
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM catalog_items
    WHERE status = 'pending_review' AND owner_id <> moderator_id AND owner_id NOT IN (SELECT id FROM restricted_users)
$$;

CREATE OR REPLACE FUNCTION pending_verification_requests(moderator_id uuid) RETURNS SETOF verification_requests
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM verification_requests
    WHERE status = 'pending' AND user_id <> moderator_id AND user_id NOT IN (SELECT id FROM restricted_users)
$$;
