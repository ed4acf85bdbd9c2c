CREATE INDEX posts_author_stories ON posts (author_id, expires_at) WHERE kind = 'story' AND status = 'published';

-- An author's view of their own story marks it as seen, and is left out of its viewers.
CREATE TABLE story_views (
    story_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, story_id)
);
CREATE INDEX story_views_story ON story_views (story_id, created_at DESC, user_id DESC);

CREATE FUNCTION visible_stories(viewer_id uuid, now timestamptz)
RETURNS TABLE (id uuid, author_id uuid, expires_at timestamptz, is_seen boolean)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT story.id, story.author_id, story.expires_at,
           EXISTS (SELECT FROM story_views WHERE user_id = viewer_id AND story_id = story.id)
    FROM visible_posts(viewer_id, now) story
    WHERE story.kind = 'story' AND story.status = 'published'
$$;
