-- $1 viewer_id, $2 now, ($3, $4) cursor, $5 row_limit
-- A page can only hold posts of the $5 sources whose newest post is newest, so only those are merged.
WITH candidates AS NOT MATERIALIZED (
    SELECT id, author_id, group_id, created_at FROM visible_posts($1, $2)
    WHERE status = 'published' AND kind <> 'story' AND (created_at, id) < ($3, $4)
), recent_authors AS (
    SELECT author.id FROM feed_authors($1) author
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM candidates WHERE author_id = author.id ORDER BY created_at DESC, id DESC LIMIT 1
    ) newest
    ORDER BY newest.created_at DESC, newest.id DESC LIMIT $5
), page AS (
    SELECT post.* FROM recent_authors author
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM candidates WHERE author_id = author.id ORDER BY created_at DESC, id DESC LIMIT $5
    ) post
    UNION
    SELECT post.* FROM group_members membership
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM candidates WHERE group_id = membership.group_id
        ORDER BY created_at DESC, id DESC LIMIT $5
    ) post
    WHERE membership.user_id = $1
)
SELECT created_at AS "time!", id AS "id!" FROM page ORDER BY created_at DESC, id DESC LIMIT $5
