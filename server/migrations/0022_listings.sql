CREATE TYPE listing_category AS ENUM (
    'cameras', 'lighting', 'lenses', 'sound', 'costumes', 'props', 'makeup', 'services'
);
CREATE TYPE listing_mode AS ENUM ('sale', 'rent', 'service');
CREATE TYPE listing_condition AS ENUM ('new', 'good', 'used');

CREATE TABLE listings (
    id uuid PRIMARY KEY REFERENCES catalog_items,
    category listing_category NOT NULL,
    mode listing_mode NOT NULL,
    condition listing_condition,
    -- Units in stock. Null unless mode is sale.
    quantity integer CONSTRAINT listings_quantity_not_negative CHECK (quantity >= 0),
    offers_pickup boolean NOT NULL,
    offers_delivery boolean NOT NULL,
    -- The delivery time of a fixed-price service.
    delivery_days integer,
    is_remote boolean NOT NULL,
    -- The centre of the item's city.
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    CHECK ((mode = 'sale') = (quantity IS NOT NULL))
);
CREATE INDEX listings_category ON listings (category, id);
CREATE INDEX listings_mode ON listings (mode, id);
CREATE INDEX listings_latitude ON listings (latitude);
CREATE INDEX listings_remote ON listings (id) WHERE is_remote;

CREATE FUNCTION visible_listings(viewer_id uuid) RETURNS SETOF catalog_items
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_catalog_items(viewer_id) WHERE item_type = 'listing'
$$;

-- The row type that queries return as ListingTerms.
CREATE VIEW listing_terms AS
SELECT id, category, mode, condition, quantity, offers_pickup, offers_delivery, delivery_days, is_remote
FROM listings;
