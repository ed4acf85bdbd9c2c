-- $1 viewer_id, $2 now, $3 post_ids
-- Each stored count is corrected by one lookup for each blocked user, whatever the post's popularity.
WITH blocked AS MATERIALIZED (SELECT unnest(list_active_blocked_ids($1)) AS id)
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
           SELECT coalesce(
               (SELECT vote_count FROM poll_vote_counts WHERE post_id = post.id AND option_index = series.option_index),
               0
           ) - (
               SELECT count(*) FROM blocked
               WHERE (SELECT option_index FROM poll_votes WHERE post_id = post.id AND user_id = blocked.id)
                   = series.option_index
           )
           FROM generate_series(0, cardinality(post.poll_options) - 1) AS series (option_index)
       ) END AS vote_counts,
       CASE WHEN post.poll_options IS NOT NULL THEN
           (SELECT option_index FROM poll_votes WHERE post_id = post.id AND user_id = $1)
       END AS voted_option_index,
       post.like_count - (
           SELECT count((SELECT true FROM post_likes WHERE user_id = blocked.id AND post_id = post.id))
           FROM blocked WHERE post.like_count > 0
       ) AS "like_count!",
       post.comment_count - (
           SELECT coalesce(sum((SELECT count(*) FROM comments WHERE author_id = blocked.id AND post_id = post.id)), 0)
           FROM blocked WHERE post.comment_count > 0
       )::bigint AS "comment_count!",
       (SELECT true FROM post_likes WHERE user_id = $1 AND post_id = post.id) IS TRUE AS "is_liked!",
       (SELECT true FROM follows WHERE follower_id = $1 AND followee_id = post.author_id) IS TRUE
           AS "is_author_followed!",
       post.is_portfolio AS "is_portfolio!",
       (SELECT true FROM users WHERE demo_reel_post_id = post.id) IS TRUE AS "is_demo_reel!",
       post.edited_at,
       post.expires_at,
       post.created_at AS "created_at!"
FROM visible_posts($1, $2) post
LEFT JOIN groups ON groups.id = post.group_id
WHERE post.id = ANY ($3)
ORDER BY array_position($3, post.id)
