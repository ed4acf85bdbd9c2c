WITH cards (subject_type, id, title, subtitle, image_key, post_kind, price_minor, is_price_per_day, expires_at) AS (
    SELECT 'post'::shared_subject_type, post.id, author.display_name, left(caption, 200), media_keys[1], kind,
           NULL::bigint, false, expires_at
    FROM visible_posts($1, $3) post JOIN users author ON author.id = author_id
    WHERE post.id = ANY ($2)
    UNION ALL
    SELECT item_type::text::shared_subject_type, id, title, city, photo_keys[1], NULL, price_minor, is_dated, NULL
    FROM visible_catalog_items($1) WHERE id = ANY ($2)
    UNION ALL
    SELECT 'casting_call', id, title, city, NULL, NULL, NULL, false, NULL
    FROM visible_casting_calls($1) WHERE id = ANY ($2)
)
SELECT subject_type AS "subject_type!: SharedSubjectType", id AS "id!", title AS "title!", subtitle AS "subtitle!",
       (SELECT record FROM media_records record WHERE record.key = image_key) AS "image: MediaRecord",
       post_kind AS "post_kind?: PostKind", price_minor, is_price_per_day AS "is_price_per_day!", expires_at
FROM cards
