DROP FUNCTION deliverable_ads, promotion_audience, targeted_users;

-- No roles means every role, and no city every city.
CREATE FUNCTION is_targeted(role user_role, city_id integer, target_roles user_role[], target_city_id integer)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (cardinality(target_roles) = 0 OR role = ANY (target_roles))
    AND (target_city_id IS NULL OR city_id = target_city_id);

-- The users to whom a post is not promoted: those whose feed holds it anyway, and those who may not see it.
CREATE FUNCTION excluded_viewers(post promotable_posts) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT post.author_id
    UNION ALL SELECT follower_id FROM follows WHERE followee_id = post.author_id
    UNION ALL SELECT id FROM connected_users(post.author_id)
    UNION ALL SELECT user_id FROM group_members WHERE group_id = post.group_id
    UNION ALL SELECT id FROM blocked_users(post.author_id)
$$;

-- The promotions that may deliver an impression to a viewer now. A promotion's days are the 24-hour periods from
-- its start, numbered from 1. By the end of day n it may have delivered n / days of the impressions that it bought.
CREATE OR REPLACE FUNCTION deliverable_promotions(for_viewer_id uuid, now timestamptz)
RETURNS TABLE (id uuid, post_id uuid, day_number integer) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT promotion.id, post.id, day_number
    FROM promotions promotion
    JOIN users viewer ON viewer.id = for_viewer_id AND viewer.status = 'active'
    JOIN promotable_posts post ON post.id = promotion.post_id
    CROSS JOIN LATERAL (SELECT floor(extract(epoch FROM now - starts_at) / 86400)::integer + 1 AS day_number) today
    WHERE promotion.status = 'active' AND day_number BETWEEN 1 AND days
      AND promotion.impression_count * days < budget_minor / impression_price_minor * day_number
      AND is_targeted(viewer.role, viewer.city_id, roles, promotion.city_id)
      AND NOT EXISTS (SELECT FROM excluded_viewers(post) excluded WHERE excluded.id = for_viewer_id)
      AND NOT EXISTS (
          SELECT FROM promotion_viewers
          WHERE promotion_id = promotion.id AND viewer_id = for_viewer_id AND last_day_number >= day_number
      )
$$;
CREATE INDEX promotions_active ON promotions (id) WHERE status = 'active';

CREATE FUNCTION deliverable_ads(viewer_id uuid, today date) RETURNS SETOF ads
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM ads
    WHERE get_ad_status(ads, today) = 'running' AND image_key IS NOT NULL
      AND is_targeted(
          (SELECT role FROM users WHERE id = viewer_id), (SELECT city_id FROM users WHERE id = viewer_id), roles, city_id
      )
$$;

-- Counts active users, so that the estimate of an audience does not read every user.
CREATE TABLE audience_counts (
    city_id integer,
    role user_role NOT NULL,
    user_count integer NOT NULL,
    UNIQUE NULLS NOT DISTINCT (city_id, role)
);

-- Takes its row locks in key order to avoid deadlocks.
CREATE FUNCTION update_audience_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO audience_counts AS stored (city_id, role, user_count)
    SELECT city_id, role, sum(difference)
    FROM (VALUES (OLD.city_id, OLD.role, OLD.status, -1), (NEW.city_id, NEW.role, NEW.status, 1))
        AS changes (city_id, role, status, difference)
    WHERE status = 'active' GROUP BY city_id, role HAVING sum(difference) <> 0 ORDER BY city_id, role
    ON CONFLICT (city_id, role) DO UPDATE SET user_count = stored.user_count + excluded.user_count;
    RETURN NULL;
END $$;
CREATE TRIGGER update_audience_counts AFTER INSERT OR DELETE OR UPDATE OF city_id, role, status ON users
    FOR EACH ROW EXECUTE FUNCTION update_audience_counts();

INSERT INTO audience_counts SELECT city_id, role, count(*) FROM users WHERE status = 'active' GROUP BY city_id, role;
