-- A paid order carries on after a block or a suspension, and so do its notifications.
-- A notification about a post can quote its comments, so it is hidden while the viewer cannot read the post's group.
CREATE FUNCTION visible_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM notifications
    WHERE recipient_id = viewer_id
      AND (actor_id IS NULL
           OR kind IN ('order', 'dispute', 'review')
           OR (SELECT true FROM visible_users(viewer_id) actor WHERE actor.id = actor_id))
      AND (kind NOT IN ('like', 'comment', 'mention')
           OR (SELECT true FROM posts
               WHERE posts.id = subject_id AND posts.group_id IS NOT NULL
                 AND (SELECT true FROM readable_groups(viewer_id) readable WHERE readable.id = posts.group_id) IS NULL
              ) IS NULL)
$$;

-- The rows of the inbox. The newest like of a subject stands for all its likes.
CREATE FUNCTION inbox_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_notifications(viewer_id) notification
    WHERE kind <> 'like' OR id = (
        SELECT newest.id FROM visible_notifications(viewer_id) newest
        WHERE newest.kind = 'like' AND newest.subject_id = notification.subject_id
        ORDER BY newest.created_at DESC, newest.id DESC LIMIT 1
    )
$$;
