-- Counts active voters. A reader also subtracts the users that they have blocked. An option has no row before its
-- first vote.
CREATE TABLE poll_vote_counts (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    option_index integer NOT NULL,
    vote_count integer NOT NULL,
    PRIMARY KEY (post_id, option_index)
);

CREATE FUNCTION update_poll_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    vote poll_votes := coalesce(NEW, OLD);
    weight integer := (SELECT count(*) FROM users WHERE id = vote.user_id AND status = 'active');
BEGIN
    IF TG_OP = 'INSERT' THEN
        INSERT INTO poll_vote_counts AS stored VALUES (vote.post_id, vote.option_index, weight)
        ON CONFLICT (post_id, option_index) DO UPDATE SET vote_count = stored.vote_count + weight;
    ELSIF weight > 0 THEN
        UPDATE poll_vote_counts SET vote_count = vote_count - 1
        WHERE post_id = vote.post_id AND option_index = vote.option_index;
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
