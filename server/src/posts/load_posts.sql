-- $1 viewer_id, $2 now, $3 post_ids
WITH blocked AS MATERIALIZED (SELECT ARRAY(SELECT id FROM blocked_users($1)) AS ids)
SELECT post.id AS "id!",
       (SELECT author FROM user_records author WHERE author.id = post.author_id) AS "author!: UserRecord",
       post.kind AS "kind!: PostKind",
       post.status AS "status!: PostStatus",
       post.failure_code AS "failure_code: MediaFailureCode",
       post.caption AS "caption!",
       post.tags AS "tags!",
       (SELECT records FROM media_list(post.media_keys)) AS "media!: Vec<MediaRecord>",
       post.template_id,
       post.group_id,
       groups.name AS "group_name?",
       groups.owner_id AS "group_owner_id?",
       (groups.visibility = 'private') IS TRUE AS "is_private!",
       post.poll_options,
       post.poll_closes_at,
       CASE WHEN post.poll_options IS NOT NULL THEN ARRAY(
           SELECT (SELECT count(*) FROM poll_votes vote JOIN visible_users($1) voter ON voter.id = vote.user_id
                   WHERE vote.post_id = post.id AND vote.option_index = series.option_index)
           FROM generate_series(0, cardinality(post.poll_options) - 1) AS series (option_index)
       ) END AS vote_counts,
       CASE WHEN post.poll_options IS NOT NULL THEN
           (SELECT option_index FROM poll_votes WHERE post_id = post.id AND user_id = $1)
       END AS voted_option_index,
       post.like_count - CASE WHEN blocked.ids = '{}' THEN 0 ELSE (
           SELECT count(*) FROM post_likes JOIN users ON users.id = user_id AND users.status = 'active'
           WHERE post_id = post.id AND user_id = ANY (blocked.ids)
       ) END AS "like_count!",
       post.comment_count - CASE WHEN blocked.ids = '{}' THEN 0 ELSE (
           SELECT count(*) FROM comments JOIN users ON users.id = comments.author_id AND users.status = 'active'
           WHERE post_id = post.id AND comments.author_id = ANY (blocked.ids)
       ) END AS "comment_count!",
       (SELECT true FROM post_likes WHERE user_id = $1 AND post_id = post.id) IS TRUE AS "is_liked!",
       (SELECT true FROM follows WHERE follower_id = $1 AND followee_id = post.author_id) IS TRUE
           AS "is_author_followed!",
       post.is_portfolio AS "is_portfolio!",
       (SELECT true FROM users WHERE demo_reel_post_id = post.id) IS TRUE AS "is_demo_reel!",
       post.edited_at,
       post.expires_at,
       post.created_at AS "created_at!"
FROM visible_posts($1, $2) post
CROSS JOIN blocked
LEFT JOIN groups ON groups.id = post.group_id
WHERE post.id = ANY ($3)
ORDER BY array_position($3, post.id)
