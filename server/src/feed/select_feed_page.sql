-- $1 viewer_id, $2 now, ($3, $4) cursor, $5 row_limit
-- One index lookup finds each author's newest post. The $5 newest of those that are visible would fill the page, so
-- it holds nothing older than they are, and only the sources with a post since then are read.
WITH candidates AS NOT MATERIALIZED (
    SELECT id, author_id, group_id, created_at FROM visible_posts($1, $2)
    WHERE status = 'published' AND kind <> 'story' AND (created_at, id) < ($3, $4)
), newest_posts AS MATERIALIZED (
    SELECT author.id AS author_id, newest.* FROM feed_authors($1) author
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM posts
        WHERE author_id = author.id AND status = 'published' AND kind <> 'story' AND created_at <= $3
        ORDER BY created_at DESC, id DESC LIMIT 1
    ) newest
), page_start AS MATERIALIZED (
    -- OFFSET 0 keeps the sort ahead of the visibility check, which then stops at the limit.
    SELECT coalesce((
        SELECT created_at FROM (SELECT * FROM newest_posts ORDER BY created_at DESC OFFSET 0) newest
        WHERE (SELECT true FROM candidates WHERE id = newest.id)
        ORDER BY created_at DESC OFFSET $5::bigint - 1 LIMIT 1
    ), '-infinity') AS time
), page AS (
    SELECT post.* FROM newest_posts newest
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM candidates
        WHERE author_id = newest.author_id AND created_at >= (SELECT time FROM page_start)
        ORDER BY created_at DESC, id DESC LIMIT $5
    ) post
    WHERE newest.created_at >= (SELECT time FROM page_start)
    UNION
    SELECT post.* FROM group_members membership
    CROSS JOIN LATERAL (
        SELECT created_at, id FROM candidates
        WHERE group_id = membership.group_id AND created_at >= (SELECT time FROM page_start)
        ORDER BY created_at DESC, id DESC LIMIT $5
    ) post
    WHERE membership.user_id = $1
)
SELECT created_at AS "time!", id AS "id!" FROM page ORDER BY created_at DESC, id DESC LIMIT $5
