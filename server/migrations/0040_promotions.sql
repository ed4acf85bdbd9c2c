CREATE TYPE promotion_status AS ENUM ('active', 'ended', 'refunded');
CREATE TYPE promotion_end_reason AS ENUM ('completed', 'stopped', 'post_unavailable');

CREATE TABLE promotions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    post_id uuid REFERENCES posts ON DELETE SET NULL,
    budget_minor bigint NOT NULL,
    impression_price_minor bigint NOT NULL CHECK (impression_price_minor > 0),
    currency text NOT NULL,
    days integer NOT NULL CHECK (days > 0),
    -- No roles means every role, and no city every city.
    roles user_role[] NOT NULL,
    city_id integer REFERENCES cities,
    status promotion_status NOT NULL DEFAULT 'active',
    end_reason promotion_end_reason,
    impression_count bigint NOT NULL DEFAULT 0,
    daily_impression_counts bigint[] NOT NULL,
    viewer_count bigint NOT NULL DEFAULT 0,
    starts_at timestamptz NOT NULL,
    -- The planned end while the promotion is active, and then the actual end.
    ends_at timestamptz NOT NULL,
    CONSTRAINT promotions_within_budget CHECK (impression_count * impression_price_minor <= budget_minor),
    CHECK ((status = 'active') = (end_reason IS NULL))
);
CREATE UNIQUE INDEX promotions_one_active_per_post ON promotions (post_id) WHERE status = 'active';
CREATE INDEX promotions_post_id ON promotions (post_id);
CREATE INDEX promotions_user ON promotions (user_id, starts_at DESC, id DESC);

-- Rows are deleted when the promotion ends.
CREATE TABLE promotion_viewers (
    promotion_id uuid NOT NULL REFERENCES promotions,
    viewer_id uuid NOT NULL REFERENCES users,
    last_day_number integer NOT NULL,
    impression_count integer NOT NULL DEFAULT 1,
    PRIMARY KEY (promotion_id, viewer_id)
);
CREATE INDEX promotion_viewers_viewer_id ON promotion_viewers (viewer_id);

CREATE VIEW promotable_posts AS
SELECT posts.id, author_id, group_id FROM posts
JOIN users author ON author.id = author_id AND author.status = 'active'
WHERE posts.status = 'published' AND kind <> 'story'
  AND NOT EXISTS (SELECT FROM groups WHERE groups.id = group_id AND visibility = 'private');

CREATE FUNCTION targeted_users(target_roles user_role[], target_city_id integer) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT id FROM users
    WHERE (cardinality(target_roles) = 0 OR role = ANY (target_roles))
      AND (target_city_id IS NULL OR city_id = target_city_id)
$$;

-- The targeted users whose feed does not hold the post anyway.
CREATE FUNCTION promotion_audience(post promotable_posts, target_roles user_role[], target_city_id integer)
RETURNS TABLE (id uuid) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT member.id FROM targeted_users(target_roles, target_city_id) member
    JOIN visible_users(post.author_id) USING (id)
    WHERE member.id <> post.author_id
      AND NOT EXISTS (SELECT FROM follows WHERE follower_id = member.id AND followee_id = post.author_id)
      AND NOT EXISTS (SELECT FROM connected_users(post.author_id) connected WHERE connected.id = member.id)
      AND NOT EXISTS (SELECT FROM group_members WHERE user_id = member.id AND group_id = post.group_id)
$$;

-- The promotions that may deliver an impression to a viewer now. A promotion's days are the 24-hour periods from
-- its start, numbered from 1. By the end of day n it may have delivered n / days of the impressions that it bought.
CREATE FUNCTION deliverable_promotions(for_viewer_id uuid, now timestamptz)
RETURNS TABLE (id uuid, post_id uuid, day_number integer) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT promotion.id, post.id, day_number
    FROM promotions promotion
    JOIN promotable_posts post ON post.id = promotion.post_id
    CROSS JOIN LATERAL (SELECT floor(extract(epoch FROM now - starts_at) / 86400)::integer + 1 AS day_number) today
    WHERE status = 'active' AND day_number BETWEEN 1 AND days
      AND promotion.impression_count * days < budget_minor / impression_price_minor * day_number
      AND EXISTS (SELECT FROM promotion_audience(post, roles, city_id) member WHERE member.id = for_viewer_id)
      AND NOT EXISTS (
          SELECT FROM promotion_viewers
          WHERE promotion_id = promotion.id AND viewer_id = for_viewer_id AND last_day_number >= day_number
      )
$$;

-- The active promotions that must end, and why.
CREATE FUNCTION due_promotions(now timestamptz) RETURNS TABLE (id uuid, user_id uuid, reason promotion_end_reason)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT promotions.id, user_id,
           CASE WHEN is_complete THEN 'completed' ELSE 'post_unavailable' END::promotion_end_reason
    FROM promotions,
         LATERAL (SELECT ends_at <= now OR impression_count = budget_minor / impression_price_minor AS is_complete) state
    WHERE status = 'active'
      AND (is_complete OR NOT EXISTS (SELECT FROM promotable_posts post WHERE post.id = post_id))
$$;
