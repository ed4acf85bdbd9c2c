CREATE TYPE post_kind AS ENUM ('post', 'reel', 'story');
CREATE TYPE post_status AS ENUM ('uploading', 'published', 'failed', 'removed');

CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users,
    group_id uuid REFERENCES groups,
    kind post_kind NOT NULL,
    status post_status NOT NULL,
    caption text NOT NULL,
    tags text[] NOT NULL DEFAULT '{}',
    media_keys uuid[] NOT NULL DEFAULT '{}',
    template_id text,
    is_portfolio boolean NOT NULL DEFAULT false,
    poll_options text[],
    poll_closes_at timestamptz,
    -- Both count active users only. A reader also subtracts the users that they have blocked.
    like_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz,
    edited_at timestamptz,
    -- The time of publication, once the post is published.
    created_at timestamptz NOT NULL,
    CHECK ((poll_options IS NULL) = (poll_closes_at IS NULL))
);
CREATE INDEX posts_author ON posts (author_id, created_at DESC, id DESC);
-- Covers visible_posts, so that the feed finds each author's newest post without reading the table.
CREATE INDEX posts_author_feed ON posts (author_id, created_at DESC, id DESC) INCLUDE (group_id, expires_at, status)
    WHERE status = 'published' AND kind <> 'story';
CREATE INDEX posts_group ON posts (group_id, created_at DESC, id DESC) WHERE group_id IS NOT NULL;
CREATE INDEX posts_reels ON posts (created_at DESC, id DESC) WHERE kind = 'reel' AND status = 'published';
CREATE INDEX posts_expires_at ON posts (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX posts_tags ON posts USING gin (tags);

ALTER TABLE users ADD COLUMN demo_reel_post_id uuid REFERENCES posts ON DELETE SET NULL;
CREATE INDEX users_demo_reel_post_id ON users (demo_reel_post_id) WHERE demo_reel_post_id IS NOT NULL;

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);
CREATE INDEX post_likes_post ON post_likes (post_id, created_at DESC, user_id DESC);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users,
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX comments_post ON comments (post_id, created_at DESC, id DESC);
CREATE INDEX comments_author ON comments (author_id, post_id);

CREATE TABLE poll_votes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    option_index integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX poll_votes_user_id ON poll_votes (user_id);

-- The one definition of which posts viewer_id may see. An unpublished post is visible to its author only.
CREATE FUNCTION visible_posts(viewer_id uuid, now timestamptz) RETURNS SETOF posts
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT posts.* FROM posts
    JOIN visible_users(viewer_id) author ON author.id = posts.author_id
    WHERE (posts.status = 'published' OR (posts.author_id = viewer_id AND posts.status <> 'removed'))
      AND (posts.expires_at IS NULL OR posts.expires_at > now)
      AND (posts.group_id IS NULL
           OR EXISTS (SELECT FROM readable_groups(viewer_id) readable WHERE readable.id = posts.group_id))
$$;

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id)
      AND EXISTS (SELECT FROM users WHERE id = coalesce(NEW.user_id, OLD.user_id) AND status = 'active');
    RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
    FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET comment_count = comment_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id)
      AND EXISTS (SELECT FROM users WHERE id = coalesce(NEW.author_id, OLD.author_id) AND status = 'active');
    RETURN NULL;
END $$;
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE ON comments
    FOR EACH ROW EXECUTE FUNCTION update_comment_count();

-- A user's likes and comments leave the counts when the user stops being active, and return with them.
CREATE FUNCTION recount_user_reactions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction integer := CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END;
BEGIN
    UPDATE posts SET like_count = like_count + direction
    WHERE id IN (SELECT post_id FROM post_likes WHERE user_id = NEW.id);
    UPDATE posts SET comment_count = comment_count + direction * authored.row_count
    FROM (SELECT post_id, count(*) AS row_count FROM comments WHERE author_id = NEW.id GROUP BY post_id) authored
    WHERE id = authored.post_id;
    RETURN NULL;
END $$;
CREATE TRIGGER recount_user_reactions AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_user_reactions();
