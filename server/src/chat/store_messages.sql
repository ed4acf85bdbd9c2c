-- Checks and stores a batch of messages, and returns one row for each, in the batch's order.
-- The checks are scalar subqueries, because the planner may answer EXISTS by hashing a whole table.
-- It also underestimates the batch and joins it in quadratic time, which FULL JOIN and the jsonb lookup rule out.
WITH batch AS (
    SELECT *, least(sender_id, recipient_id) AS first_user_id, greatest(sender_id, recipient_id) AS second_user_id
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::uuid[], $6::shared_subject_type[], $7::uuid[], $8::boolean[])
        WITH ORDINALITY
        AS input (id, sender_id, recipient_id, text, image_key, shared_type, shared_id, may_start_thread, batch_index)
),
checked AS (
    SELECT *, CASE
        WHEN (SELECT true FROM messages WHERE messages.id = batch.id) THEN 'duplicate_id'
        WHEN sender_id = recipient_id
            OR (SELECT status <> 'active' FROM users WHERE users.id = sender_id)
            OR (SELECT true FROM visible_users(sender_id) recipient WHERE recipient.id = recipient_id) IS NULL
            THEN 'recipient_unavailable'
        WHEN NOT may_start_thread AND (
            SELECT true FROM threads
            WHERE threads.first_user_id = batch.first_user_id AND threads.second_user_id = batch.second_user_id
        ) IS NULL THEN 'thread_missing'
    END AS refusal
    FROM batch
),
attached AS (
    UPDATE media SET is_attached = true, expires_at = NULL
    FROM checked
    WHERE refusal IS NULL AND image_key IS NOT NULL
      AND key = image_key AND owner_id = sender_id AND kind = 'image' AND NOT is_attached
    RETURNING batch_index
),
accepted AS (
    SELECT *, row_number() OVER (PARTITION BY first_user_id, second_user_id ORDER BY batch_index DESC) - 1 AS later_count
    FROM checked
    WHERE refusal IS NULL AND (image_key IS NULL OR batch_index IN (SELECT batch_index FROM attached))
),
-- Replicas lock threads in the same order, so they cannot deadlock.
advanced AS (
    INSERT INTO threads (id, first_user_id, second_user_id, last_sequence)
    SELECT gen_random_uuid(), first_user_id, second_user_id, count(*) FROM accepted
    GROUP BY first_user_id, second_user_id ORDER BY first_user_id, second_user_id
    ON CONFLICT (first_user_id, second_user_id)
        DO UPDATE SET last_sequence = threads.last_sequence + excluded.last_sequence
    RETURNING id AS thread_id, first_user_id, second_user_id, last_sequence
),
numbered AS (
    SELECT *, (last_sequence - later_count)::integer AS sequence
    FROM accepted FULL JOIN advanced USING (first_user_id, second_user_id)
),
inserted AS (
    INSERT INTO messages (id, thread_id, sequence, sender_id, recipient_id, text, image_key, shared_type, shared_id, created_at)
    SELECT id, thread_id, sequence, sender_id, recipient_id, text, image_key, shared_type, shared_id, $9 FROM numbered
),
members AS (
    INSERT INTO thread_members (user_id, other_user_id, thread_id, unread_count, last_message_at)
    SELECT user_id, other_user_id, thread_id, sum(unread_count), $9
    FROM numbered,
         LATERAL (VALUES (sender_id, recipient_id, 0), (recipient_id, sender_id, 1)) AS side (user_id, other_user_id, unread_count)
    GROUP BY user_id, other_user_id, thread_id
    ON CONFLICT (user_id, other_user_id) DO UPDATE SET
        unread_count = thread_members.unread_count + excluded.unread_count,
        last_message_at = excluded.last_message_at,
        is_archived = false
    RETURNING user_id, other_user_id, unread_count
)
SELECT coalesce(checked.refusal, CASE WHEN sequence IS NULL THEN 'image_unavailable' END) AS "refusal: Refusal",
       CASE WHEN sequence IS NOT NULL THEN ROW(
           numbered.id, thread_id, sequence, numbered.sender_id, numbered.recipient_id, numbered.text,
           (SELECT record FROM media_records record WHERE record.key = numbered.image_key),
           numbered.shared_type, numbered.shared_id, false, $9
       )::message_records END AS "record: MessageRecord",
       coalesce((
           (SELECT jsonb_object_agg(concat(user_id, other_user_id), unread_count) FROM members)
           ->> concat(numbered.recipient_id, numbered.sender_id)
       )::integer, 0) AS "recipient_unread_count!"
FROM checked FULL JOIN numbered USING (batch_index)
ORDER BY batch_index
