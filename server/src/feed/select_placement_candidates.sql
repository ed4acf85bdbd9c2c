-- $1 viewer_id, $2 now, $3 today, $4 the sort key of the last promotion placed, $5 promotion limit
-- Both orders are a shuffle that is stable for a viewer throughout a day.
WITH promotion AS (
    SELECT id, post_id, sort_key
    FROM deliverable_promotions($1, $2), LATERAL (SELECT md5(concat(id, $1, $3::date))::uuid AS sort_key) shuffle
    WHERE sort_key > $4 ORDER BY sort_key LIMIT $5
)
SELECT ARRAY(SELECT (id, post_id, sort_key) FROM promotion ORDER BY sort_key) AS "promotions!: Vec<(Uuid, Uuid, Uuid)>",
       ARRAY(SELECT ad FROM deliverable_ads($1, $3) ad ORDER BY md5(concat(id, $1, $3::date))) AS "ads!: Vec<AdRecord>"
