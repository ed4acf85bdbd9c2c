-- $1 is the viewer and $2 the user. Followers are unbounded, so their count is stored; the other counts
-- grow only by the user's own actions.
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
        SELECT count(*) FROM follows WHERE followee_id = $2 AND follower_id = ANY (list_active_blocked_ids($1))
    ) AS "follower_count!",
    (
        SELECT count(*) FROM follows JOIN visible_users($1) ON id = followee_id WHERE follower_id = $2
    ) AS "following_count!",
    (SELECT count(*) FROM connected_users($2) JOIN visible_users($1) USING (id)) AS "connection_count!",
    (
        SELECT count(*) FROM connections JOIN visible_users($1) requester ON requester.id = requester_id
        WHERE $1 = $2 AND addressee_id = $2 AND connections.status = 'pending'
    ) AS "connection_request_count!",
    EXISTS (SELECT FROM follows WHERE follower_id = $2 AND followee_id = $1) AS "is_follower!",
    get_connection_state($1, $2) AS "connection_state!: ConnectionState"
FROM visible_people($1) person JOIN users USING (id)
WHERE id = $2
