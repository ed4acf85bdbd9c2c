ALTER TABLE users
    ADD COLUMN rating_sum integer NOT NULL DEFAULT 0,
    ADD COLUMN rating_count integer NOT NULL DEFAULT 0;

CREATE TYPE catalog_item_type AS ENUM ('listing', 'location');
CREATE TYPE catalog_status AS ENUM ('pending_review', 'live', 'rejected', 'archived', 'removed');

-- What listings and locations share. Each extends it with a table whose id references this one.
CREATE TABLE catalog_items (
    -- A UUIDv7, so id order is creation order.
    id uuid PRIMARY KEY,
    item_type catalog_item_type NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    description text NOT NULL,
    photo_keys uuid[] NOT NULL,
    city_id integer NOT NULL REFERENCES cities,
    city text NOT NULL,
    time_zone text NOT NULL,
    currency text NOT NULL,
    -- The rate per day when is_dated.
    price_minor bigint NOT NULL CHECK (price_minor > 0),
    is_dated boolean NOT NULL,
    review_status catalog_status NOT NULL DEFAULT 'pending_review'
        CHECK (review_status IN ('pending_review', 'live', 'rejected')),
    rejection_note text,
    is_archived boolean NOT NULL DEFAULT false,
    is_removed boolean NOT NULL DEFAULT false,
    status catalog_status NOT NULL GENERATED ALWAYS AS (
        CASE WHEN is_removed THEN 'removed' WHEN is_archived THEN 'archived' ELSE review_status END
    ) STORED,
    -- Counts edits. A moderator's decision names the version that it is about.
    version integer NOT NULL DEFAULT 1,
    rating_sum integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    -- The average in thousandths of a star: an integer survives a cursor exactly.
    rating_score bigint NOT NULL
        GENERATED ALWAYS AS (coalesce(rating_sum * 1000::bigint / nullif(rating_count, 0), 0)) STORED,
    search_keywords text NOT NULL,
    search_title text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
    search_vector tsvector NOT NULL GENERATED ALWAYS AS (
        setweight(to_tsvector('english', normalize_search_text(title)), 'A')
        || setweight(to_tsvector('english', normalize_search_text(search_keywords || ' ' || city)), 'B')
        || setweight(to_tsvector('english', normalize_search_text(description)), 'C')
    ) STORED,
    submitted_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX catalog_items_owner ON catalog_items (owner_id, item_type, id);
CREATE INDEX catalog_items_queue ON catalog_items (item_type, submitted_at, id) WHERE status = 'pending_review';
CREATE INDEX catalog_items_newest ON catalog_items (item_type, id) WHERE status = 'live';
CREATE INDEX catalog_items_city ON catalog_items (item_type, city_id, id) WHERE status = 'live';
CREATE INDEX catalog_items_price ON catalog_items (item_type, price_minor, id) WHERE status = 'live';
CREATE INDEX catalog_items_rating ON catalog_items (item_type, rating_score, id) WHERE status = 'live';
CREATE INDEX catalog_items_search_title ON catalog_items USING gin (search_title gin_trgm_ops) WHERE status = 'live';
CREATE INDEX catalog_items_search_vector ON catalog_items USING gin (search_vector) WHERE status = 'live';

-- Dates that the owner blocked (one row a day, without order_id) and dates that an order reserves.
CREATE TABLE unavailable_dates (
    item_id uuid NOT NULL REFERENCES catalog_items,
    dates daterange NOT NULL,
    order_id uuid UNIQUE,
    CONSTRAINT unavailable_dates_no_overlap EXCLUDE USING gist (item_id WITH =, dates WITH &&)
);

-- "Free on these dates" is NOT EXISTS (SELECT FROM date_conflicts(item.id, start_date, end_date)).
CREATE FUNCTION date_conflicts(target_id uuid, start_date date, end_date date) RETURNS SETOF unavailable_dates
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM unavailable_dates WHERE item_id = target_id AND dates && daterange(start_date, end_date, '[]')
$$;

-- Live items, and the viewer's own. A public list adds status = 'live'.
CREATE FUNCTION visible_catalog_items(viewer_id uuid) RETURNS SETOF catalog_items
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM catalog_items
    WHERE (status = 'live' OR (owner_id = viewer_id AND status <> 'removed'))
      AND owner_id IN (SELECT id FROM visible_users(viewer_id))
$$;

-- The row type that queries return as CatalogSummaryRecord.
CREATE VIEW catalog_summary_records AS
SELECT id, item_type, owner_id, title,
       (SELECT record FROM media_records record WHERE record.key = photo_keys[1]) AS cover_photo,
       city, currency, price_minor, is_dated, status, rejection_note, rating_sum, rating_count
FROM catalog_items;

-- The row type that queries return as CatalogItemRecord.
CREATE VIEW catalog_item_records AS
SELECT item.id,
       (SELECT record FROM catalog_summary_records record WHERE record.id = item.id) AS summary,
       item.description,
       (SELECT records FROM media_list(item.photo_keys)) AS photos,
       item.city_id, item.time_zone, item.version, item.submitted_at,
       (SELECT record FROM user_records record WHERE record.id = item.owner_id) AS owner,
       users.rating_sum AS owner_rating_sum, users.rating_count AS owner_rating_count
FROM catalog_items item JOIN users ON users.id = item.owner_id;

-- The live items that match query by their words, by a part of their title, or by a title with a typo.
-- Call it in begin_search_transaction, which sets the tolerance for typos.
CREATE FUNCTION match_catalog_items(query text) RETURNS TABLE (id uuid, relevance bigint)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT id, (1000000 * (
        word_similarity(normalize_search_text(query), search_title)
        + ts_rank(search_vector, plainto_tsquery('english', normalize_search_text(query)))
    ))::bigint
    FROM catalog_items
    WHERE status = 'live' AND (
        search_vector @@ plainto_tsquery('english', normalize_search_text(query))
        OR matches_search_name(search_title, query)
    )
$$;
