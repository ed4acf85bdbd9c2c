-- A copy of posts.tags. A GIN index cannot return the posts of a tag in order of time.
CREATE TABLE post_tags (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    tag text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, tag)
);

CREATE FUNCTION copy_post_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM post_tags WHERE post_id = OLD.id;
    INSERT INTO post_tags SELECT DISTINCT NEW.id, unnest(NEW.tags), NEW.created_at;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_new_post_tags AFTER INSERT ON posts
    FOR EACH ROW WHEN (NEW.tags <> '{}') EXECUTE FUNCTION copy_post_tags();
CREATE TRIGGER copy_changed_post_tags AFTER UPDATE OF tags, created_at ON posts
    FOR EACH ROW EXECUTE FUNCTION copy_post_tags();

INSERT INTO post_tags SELECT DISTINCT id, unnest(tags), created_at FROM posts WHERE tags <> '{}';
CREATE INDEX post_tags_tag ON post_tags (tag, created_at DESC, post_id DESC);
DROP INDEX posts_tags;
