-- The outbox of notifications. NOTIFY holds one cluster-wide lock until its transaction's commit is flushed, so a
-- transaction that changes an inbox inserts a row here, and the server announces the rows in batches.
CREATE TABLE inbox_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient_id uuid NOT NULL,
    -- The new notification, if it is to be emailed.
    emailed_notification_id uuid
);

ALTER FUNCTION announce_inbox_changes RENAME TO record_inbox_changes;
CREATE OR REPLACE FUNCTION record_inbox_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO inbox_changes (recipient_id, emailed_notification_id)
    SELECT DISTINCT recipient_id, CASE WHEN TG_OP = 'INSERT' AND is_email_pending THEN id END
    FROM changed_notifications
    -- Clearing is_email_pending does not change the inbox, and the only other update sets read_at.
    WHERE TG_OP <> 'UPDATE' OR read_at IS NOT NULL;
    RETURN NULL;
END
$$;
