-- $1 viewer_id, $2 now, $3 today, $4 the sort key of the last promotion placed, $5 the number of ads placed,
-- $6 the most promotions, and the most ads, that the page can hold
-- Both orders are a shuffle that is stable for a viewer throughout a day. Ads repeat once all have been placed.
WITH shuffle AS NOT MATERIALIZED (
    SELECT uuid_hash_extended($1, $3::date - '1970-01-01') AS seed
), promotion AS (
    -- Sorted first, so that only as many are checked as it takes to reach the limit.
    SELECT id, post_id, sort_key
    FROM (SELECT id, uuid_hash_extended(id, seed) AS sort_key FROM promotions, shuffle
          WHERE status = 'active' ORDER BY sort_key) shuffled
    CROSS JOIN LATERAL (SELECT post_id FROM deliverable_promotions($1, $2) WHERE id = shuffled.id LIMIT 1) deliverable
    WHERE $4::bigint IS NULL OR sort_key > $4
    ORDER BY sort_key LIMIT $6
), ad AS (
    SELECT id, row_number() OVER (ORDER BY uuid_hash_extended(id, seed)) - 1 AS index, count(*) OVER () AS ad_count
    FROM deliverable_ads($1, $3), shuffle
)
SELECT ARRAY(SELECT (id, post_id, sort_key) FROM promotion ORDER BY sort_key) AS "promotions!: Vec<(Uuid, Uuid, i64)>",
       ARRAY(
           SELECT (SELECT record FROM ad_records record WHERE record.id = ad.id)
           FROM generate_series($5::bigint, $5 + $6 - 1) slot_index JOIN ad ON index = slot_index % ad_count
           ORDER BY slot_index
       ) AS "ads!: Vec<AdRecord>"
