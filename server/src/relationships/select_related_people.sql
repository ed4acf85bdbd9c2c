-- $1 viewer_id, $2 user_id, $3 relation, ($4, $5) cursor, $6 row_limit
-- Each branch is ordered by its index, so the merge stops at the limit.
SELECT person AS "person!: PersonRecord", created_at AS "created_at!"
FROM (
    (SELECT created_at, follower_id AS id FROM follows WHERE followee_id = $2 AND $3 = 'follower' ORDER BY 1 DESC, 2 DESC)
    UNION ALL
    (SELECT created_at, followee_id FROM follows WHERE follower_id = $2 AND $3 = 'followed' ORDER BY 1 DESC, 2 DESC)
    UNION ALL
    (SELECT created_at, addressee_id FROM connections
     WHERE requester_id = $2 AND status = 'accepted' AND $3 = 'connected' ORDER BY 1 DESC, 2 DESC)
    UNION ALL
    (SELECT created_at, requester_id FROM connections
     WHERE addressee_id = $2 AND status = 'accepted' AND $3 = 'connected' ORDER BY 1 DESC, 2 DESC)
    UNION ALL
    (SELECT created_at, requester_id FROM connections
     WHERE addressee_id = $2 AND status = 'pending' AND $3 = 'requester' ORDER BY 1 DESC, 2 DESC)
) related
JOIN visible_people($1) person ON person.id = related.id
WHERE (created_at, related.id) < ($4, $5)
ORDER BY created_at DESC, related.id DESC LIMIT $6
