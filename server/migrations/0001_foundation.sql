CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which search compares text. unaccent() itself is not immutable, so an index cannot call it.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN lower(unaccent('unaccent', btrim(value)));

-- Makes % and _ literal in a LIKE pattern.
CREATE FUNCTION escape_like_pattern(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN replace(replace(replace(value, '\', '\\'), '%', '\%'), '_', '\_');

CREATE TYPE subject_type AS ENUM (
    'user', 'post', 'comment', 'message', 'group', 'listing', 'location', 'casting_call', 'application',
    'order', 'dispute', 'review', 'top_up', 'withdrawal', 'verification_request', 'promotion', 'ad',
    'project', 'credit'
);

-- Unlogged: a database crash only resets the current windows.
CREATE UNLOGGED TABLE rate_limit_windows (
    name text NOT NULL,
    key text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, key)
);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    resource_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_created_at ON idempotency_keys (created_at);
