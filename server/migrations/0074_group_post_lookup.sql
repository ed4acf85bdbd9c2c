-- The one definition of which posts viewer_id may see. An unpublished post is visible to its author only.
-- A scalar subquery always looks up one group. For EXISTS, the planner may hash every group.
CREATE OR REPLACE FUNCTION visible_posts(viewer_id uuid, now timestamptz) RETURNS SETOF posts
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT posts.* FROM posts
    JOIN visible_users(viewer_id) author ON author.id = posts.author_id
    WHERE (posts.status = 'published' OR (posts.author_id = viewer_id AND posts.status <> 'removed'))
      AND (posts.expires_at IS NULL OR posts.expires_at > now)
      AND (posts.group_id IS NULL
           OR (SELECT true FROM readable_groups(viewer_id) readable WHERE readable.id = posts.group_id))
$$;
