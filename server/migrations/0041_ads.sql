CREATE TYPE ad_status AS ENUM ('scheduled', 'running', 'paused', 'ended');

CREATE TABLE ads (
    id uuid PRIMARY KEY,
    advertiser text NOT NULL,
    headline text NOT NULL,
    description text NOT NULL,
    action_label text NOT NULL,
    url text NOT NULL,
    -- Null once the ad is removed and its image deleted.
    image_key uuid REFERENCES media ON DELETE SET NULL,
    roles user_role[] NOT NULL,
    city_id integer REFERENCES cities,
    -- UTC dates, inclusive.
    start_date date NOT NULL,
    end_date date CHECK (end_date >= start_date),
    is_paused boolean NOT NULL DEFAULT false,
    is_removed boolean NOT NULL DEFAULT false,
    impression_count bigint NOT NULL DEFAULT 0,
    tap_count bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX ads_newest ON ads (created_at DESC, id DESC) WHERE NOT is_removed;
CREATE INDEX ads_image_key ON ads (image_key);

CREATE TYPE ad_event AS ENUM ('impression', 'tap');

-- The last UTC date on which each kind of event counted for a viewer.
CREATE TABLE ad_viewers (
    viewer_id uuid NOT NULL REFERENCES users,
    ad_id uuid NOT NULL REFERENCES ads,
    event ad_event NOT NULL,
    last_date date NOT NULL,
    PRIMARY KEY (viewer_id, ad_id, event)
);

CREATE VIEW ad_records AS
SELECT ads.id, advertiser, headline, description, action_label, url, image, roles,
       (SELECT name FROM cities WHERE cities.id = city_id) AS city
FROM ads JOIN media_records image ON image.key = image_key
WHERE NOT is_removed;

CREATE FUNCTION get_ad_status(ad ads, today date) RETURNS ad_status
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE
    WHEN ad.is_removed OR ad.end_date < today THEN 'ended'::ad_status
    WHEN ad.is_paused THEN 'paused'
    WHEN ad.start_date > today THEN 'scheduled'
    ELSE 'running'
END;

CREATE FUNCTION deliverable_ads(viewer_id uuid, today date) RETURNS SETOF ad_records
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT record.* FROM ads JOIN ad_records record USING (id)
    WHERE get_ad_status(ads, today) = 'running'
      AND EXISTS (SELECT FROM targeted_users(ads.roles, ads.city_id) member WHERE member.id = viewer_id)
$$;
