CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    author_id uuid NOT NULL REFERENCES users,
    author_role order_role NOT NULL,
    -- The order's other party.
    subject_id uuid NOT NULL REFERENCES users CHECK (subject_id <> author_id),
    -- Only the buyer's review counts for the item.
    item_id uuid REFERENCES catalog_items CHECK ((item_id IS NOT NULL) = (author_role = 'buyer')),
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT reviews_one_per_party UNIQUE (order_id, author_id)
);
CREATE INDEX reviews_item ON reviews (item_id, created_at, id) WHERE item_id IS NOT NULL;
CREATE INDEX reviews_subject ON reviews (subject_id, created_at, id);
CREATE INDEX reviews_author ON reviews (author_id);
