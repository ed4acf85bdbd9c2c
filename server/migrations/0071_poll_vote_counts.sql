-- Counts active voters. A reader also subtracts the users that they have blocked. An option has no row before its
-- first vote.
CREATE TABLE poll_vote_counts (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    option_index integer NOT NULL,
    vote_count integer NOT NULL,
    PRIMARY KEY (post_id, option_index)
);

-- The share lock orders a vote and a concurrent change of the voter's status. Without it, recount_user_votes misses
-- the uncommitted vote while this trigger misses the uncommitted status, and the count stays one too high.
CREATE FUNCTION update_poll_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    weight integer;
BEGIN
    IF TG_OP = 'INSERT' THEN
        SELECT (status = 'active')::integer INTO weight FROM users WHERE id = NEW.user_id FOR SHARE;
        INSERT INTO poll_vote_counts AS stored VALUES (NEW.post_id, NEW.option_index, weight)
        ON CONFLICT (post_id, option_index) DO UPDATE SET vote_count = stored.vote_count + weight;
    ELSIF EXISTS (SELECT FROM users WHERE id = OLD.user_id AND status = 'active') THEN
        UPDATE poll_vote_counts SET vote_count = vote_count - 1
        WHERE post_id = OLD.post_id AND option_index = OLD.option_index;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_poll_vote_count AFTER INSERT OR DELETE ON poll_votes
    FOR EACH ROW EXECUTE FUNCTION update_poll_vote_count();

-- A user's votes leave the counts when the user stops being active, and return with them.
CREATE FUNCTION recount_user_votes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE poll_vote_counts SET vote_count = vote_count + CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END
    WHERE (post_id, option_index) IN (SELECT post_id, option_index FROM poll_votes WHERE user_id = NEW.id);
    RETURN NULL;
END $$;
CREATE TRIGGER recount_user_votes AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_user_votes();

INSERT INTO poll_vote_counts
SELECT post_id, option_index, count(*) FILTER (WHERE status = 'active')
FROM poll_votes JOIN users ON id = user_id GROUP BY post_id, option_index;
