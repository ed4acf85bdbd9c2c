-- $1 viewer_id, $2 cursor time, $3 cursor id, $4 row limit
-- Selects the two parts of inbox_notifications separately, because the planner cannot push a limit into a union.
WITH page AS (
    (SELECT * FROM visible_notifications($1) WHERE kind <> 'like' AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC LIMIT $4)
    UNION ALL
    SELECT * FROM grouped_like_notifications($1) WHERE (created_at, id) < ($2, $3)
    ORDER BY created_at DESC, id DESC LIMIT $4
)
SELECT id AS "id!", kind AS "kind!: NotificationKind", subject_type AS "subject_type!: SubjectType",
       subject_id AS "subject_id!", text AS "text!", read_at, created_at AS "created_at!",
       (SELECT actor FROM user_records actor WHERE actor.id = actor_id) AS "actor: UserRecord",
       -- The post's likes, without those of the actor, the viewer and blocked users.
       CASE WHEN kind = 'like' THEN greatest(0, (SELECT like_count FROM posts WHERE posts.id = subject_id) - 1 - (
           SELECT count(*) FROM (SELECT $1 UNION SELECT id FROM blocked_users($1)) excluded (id)
           WHERE (SELECT status = 'active' FROM post_likes JOIN users ON users.id = user_id
                  WHERE user_id = excluded.id AND post_id = subject_id)
       )) ELSE 0 END AS "other_actor_count!"
FROM page
ORDER BY created_at DESC, id DESC
