-- The share lock orders a vote and a concurrent change of the voter's status. Without it, recount_user_votes misses
-- the uncommitted vote while this trigger misses the uncommitted status, and the count stays one too high.
CREATE OR REPLACE FUNCTION update_poll_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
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
