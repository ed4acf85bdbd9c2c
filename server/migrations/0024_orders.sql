CREATE TYPE order_kind AS ENUM ('sale', 'rental', 'booking', 'service');
CREATE TYPE order_role AS ENUM ('buyer', 'seller');
CREATE TYPE order_fulfillment AS ENUM ('pickup', 'delivery');
CREATE TYPE order_status AS ENUM (
    'requested', 'accepted', 'paid', 'in_progress', 'completed', 'disputed', 'refunded', 'cancelled', 'declined'
);
CREATE TYPE order_event AS ENUM (
    'request', 'accept', 'decline', 'decline_overlap', 'cancel', 'void', 'expire', 'pay', 'start', 'dispatch',
    'confirm_receipt', 'auto_complete', 'open_dispute', 'resolve_for_buyer', 'resolve_for_seller'
);

CREATE TABLE orders (
    id uuid PRIMARY KEY,
    buyer_id uuid NOT NULL REFERENCES users,
    seller_id uuid NOT NULL REFERENCES users CHECK (seller_id <> buyer_id),
    target_type catalog_item_type NOT NULL,
    target_id uuid NOT NULL REFERENCES catalog_items,
    kind order_kind NOT NULL,
    title text NOT NULL,
    currency text NOT NULL,
    unit_price_minor bigint NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    fee_minor bigint NOT NULL CHECK (fee_minor >= 0),
    time_zone text NOT NULL,
    -- A dated order has both dates and the four times that follow from them. An undated one has none.
    start_date date,
    end_date date,
    free_cancellation_ends_at timestamptz,
    starts_at timestamptz,
    start_date_ends_at timestamptz,
    ends_at timestamptz,
    delivery_days integer,
    fulfillment order_fulfillment,
    delivery_address text,
    note text NOT NULL,
    purpose text,
    crew_size integer,
    status order_status NOT NULL,
    status_changed_at timestamptz NOT NULL,
    -- When the status changes by itself. A pending top-up can postpone it: see order_records.
    deadline_at timestamptz,
    -- The party whose action the order waits for.
    awaited_user_id uuid CHECK (awaited_user_id IN (buyer_id, seller_id)),
    was_paid boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (num_nulls(start_date, end_date, free_cancellation_ends_at, starts_at, start_date_ends_at, ends_at) IN (0, 6))
);
CREATE INDEX orders_buyer ON orders (buyer_id, created_at, id);
CREATE INDEX orders_seller ON orders (seller_id, created_at, id);
CREATE INDEX orders_target ON orders (target_id, buyer_id);
CREATE INDEX orders_calendar ON orders (seller_id, starts_at, id) WHERE starts_at IS NOT NULL;
CREATE INDEX orders_deadline ON orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX orders_awaited_user ON orders (awaited_user_id) WHERE awaited_user_id IS NOT NULL;
CREATE UNIQUE INDEX orders_one_open_request ON orders (target_id, buyer_id, start_date, end_date)
    NULLS NOT DISTINCT WHERE status = 'requested';

CREATE TABLE order_events (
    order_id uuid NOT NULL REFERENCES orders,
    position bigint GENERATED ALWAYS AS IDENTITY,
    event order_event NOT NULL,
    status order_status NOT NULL,
    -- Null when a deadline, a moderator or another order caused the event.
    actor_role order_role,
    note text NOT NULL,
    occurred_at timestamptz NOT NULL,
    PRIMARY KEY (order_id, position)
);

CREATE TYPE dispute_status AS ENUM ('open', 'resolved_buyer', 'resolved_seller');

CREATE TABLE disputes (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL UNIQUE REFERENCES orders,
    opener_id uuid NOT NULL REFERENCES users,
    reason text NOT NULL,
    photo_keys uuid[] NOT NULL,
    response text,
    response_photo_keys uuid[] NOT NULL DEFAULT '{}',
    responded_at timestamptz,
    status dispute_status NOT NULL DEFAULT 'open',
    decision_note text,
    resolved_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX disputes_queue ON disputes (created_at, id) WHERE status = 'open';

-- The row type that queries return as OrderRecord.
CREATE VIEW order_records AS
SELECT id, buyer_id, seller_id, target_type, target_id, kind, title, currency, unit_price_minor, amount_minor,
       fee_minor, time_zone, start_date, end_date, free_cancellation_ends_at, starts_at, start_date_ends_at, ends_at,
       delivery_days, fulfillment, delivery_address, note, purpose, crew_size, status, status_changed_at,
       CASE WHEN status = 'accepted'
           THEN extend_payment_deadline(
               buyer_id, deadline_at, least(status_changed_at + interval '120 hours', start_date_ends_at)
           )
           ELSE deadline_at
       END AS deadline_at,
       awaited_user_id, was_paid,
       EXISTS (SELECT FROM disputes WHERE order_id = orders.id) AS has_dispute,
       created_at
FROM orders;

-- The row type that queries return as OrderCardRecord. A paid order carries on after a block or a suspension,
-- so its parties do not come from visible_users.
CREATE VIEW order_card_records AS
SELECT record.id, record,
       (SELECT party FROM user_records party WHERE party.id = record.buyer_id) AS buyer,
       (SELECT party FROM user_records party WHERE party.id = record.seller_id) AS seller,
       (SELECT cover_photo FROM catalog_summary_records item WHERE item.id = record.target_id) AS cover_photo
FROM order_records record;

-- The orders in a party's lists. A block hides those that were never paid.
CREATE FUNCTION visible_orders(viewer_id uuid) RETURNS SETOF orders
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM orders
    WHERE (buyer_id = viewer_id OR seller_id = viewer_id) AND (
        was_paid
        OR CASE buyer_id WHEN viewer_id THEN seller_id ELSE buyer_id END NOT IN (SELECT id FROM blocked_users(viewer_id))
    )
$$;

-- Whether viewer_id has paid for the item and can no longer cancel for free, and so may see its exact address.
CREATE FUNCTION has_binding_booking(viewer_id uuid, item_id uuid, now_at timestamptz) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT EXISTS (
        SELECT FROM orders
        WHERE target_id = item_id AND buyer_id = viewer_id AND was_paid AND status <> 'refunded'
          AND free_cancellation_ends_at < now_at
    )
$$;
