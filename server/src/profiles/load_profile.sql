-- $1 is the viewer and $2 the user. Followers are unbounded, so their count is stored; the other counts
-- grow only by the user's own actions.
WITH hidden AS MATERIALIZED (SELECT id FROM hidden_users($1))
SELECT
    person AS "person!: PersonRecord",
    bio,
    languages,
    demo_reel_post_id,
    created_at,
    rating_sum,
    rating_count,
    EXISTS (SELECT FROM visible_listings($1) WHERE owner_id = $2 AND status = 'live') AS "has_listings!",
    coalesce((SELECT follower_count FROM follower_counts WHERE user_id = $2), 0) - (
        SELECT count((SELECT true FROM follows WHERE follower_id = blocked_id AND followee_id = $2))
        FROM unnest(list_active_blocked_ids($1)) blocked_id
    ) AS "follower_count!",
    (
        SELECT count(*) FROM follows WHERE follower_id = $2 AND followee_id NOT IN (SELECT id FROM hidden)
    ) AS "following_count!",
    (SELECT count(*) FROM connected_users($2) WHERE id NOT IN (SELECT id FROM hidden)) AS "connection_count!",
    (
        SELECT count(*) FROM connections
        WHERE $1 = $2 AND addressee_id = $2 AND status = 'pending' AND requester_id NOT IN (SELECT id FROM hidden)
    ) AS "connection_request_count!",
    EXISTS (SELECT FROM follows WHERE follower_id = $2 AND followee_id = $1) AS "is_follower!",
    get_connection_state($1, $2) AS "connection_state!: ConnectionState"
FROM visible_people($1) person JOIN users USING (id)
WHERE id = $2
