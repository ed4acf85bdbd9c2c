CREATE TYPE media_kind AS ENUM ('image', 'video');
CREATE TYPE media_failure_code AS ENUM (
    'media_unreadable', 'processing_timed_out', 'storage_unavailable', 'internal_error'
);

CREATE TABLE media (
    key uuid PRIMARY KEY,
    owner_id uuid REFERENCES accounts ON DELETE SET NULL,
    kind media_kind NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    duration_ms integer,
    placeholder text NOT NULL,
    -- False while a video has only its poster.
    is_ready boolean NOT NULL,
    failure_code media_failure_code,
    is_attached boolean NOT NULL DEFAULT false,
    -- From this time the media is not served and its files are due for deletion.
    expires_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_id ON media (owner_id);
CREATE INDEX media_expires_at ON media (expires_at) WHERE expires_at IS NOT NULL;

-- The row type that queries return as MediaRecord.
CREATE VIEW media_records AS
SELECT key, kind, width, height, duration_ms, placeholder, is_ready, failure_code FROM media;

-- One row, holding the records of media_keys in their order.
CREATE FUNCTION media_list(media_keys uuid[]) RETURNS TABLE (records media_records[])
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT ARRAY(
        SELECT record FROM media_records record
        WHERE record.key = ANY (media_keys)
        ORDER BY array_position(media_keys, record.key)
    )
$$;
