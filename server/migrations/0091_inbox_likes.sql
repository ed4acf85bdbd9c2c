-- A popular post can have any number of like notifications, so the inbox reads no index range that includes them.
DROP INDEX notifications_recipient, notifications_unread;
CREATE INDEX notifications_recipient ON notifications (recipient_id, read_at);
CREATE INDEX notifications_ungrouped ON notifications (recipient_id, created_at DESC, id DESC) WHERE kind <> 'like';
CREATE INDEX notifications_ungrouped_unread ON notifications (recipient_id) WHERE kind <> 'like' AND read_at IS NULL;

-- The newest visible like of each post, which stands for all its likes. This is a skip scan of notifications_likes:
-- it costs one index lookup for each post.
CREATE FUNCTION grouped_like_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    WITH RECURSIVE newest_likes AS (
        (SELECT * FROM visible_notifications(viewer_id) WHERE kind = 'like'
         ORDER BY subject_id DESC, created_at DESC, id DESC LIMIT 1)
        UNION ALL
        SELECT next_like.* FROM newest_likes previous_like, LATERAL (
            SELECT * FROM visible_notifications(viewer_id)
            WHERE kind = 'like' AND subject_id < previous_like.subject_id
            ORDER BY subject_id DESC, created_at DESC, id DESC LIMIT 1
        ) next_like
    )
    SELECT * FROM newest_likes
$$;

CREATE OR REPLACE FUNCTION inbox_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_notifications(viewer_id) WHERE kind <> 'like'
    UNION ALL
    SELECT * FROM grouped_like_notifications(viewer_id)
$$;
