CREATE TYPE casting_call_status AS ENUM ('draft', 'open', 'closed', 'removed');
CREATE TYPE production_type AS ENUM (
    'feature_film', 'short_film', 'series', 'commercial', 'music_video', 'documentary', 'theatre', 'photo_shoot',
    'other'
);
CREATE TYPE pay_unit AS ENUM ('hour', 'day', 'flat');
CREATE TYPE application_status AS ENUM ('submitted', 'viewed', 'shortlisted', 'hired', 'rejected', 'withdrawn');
CREATE TYPE applicant_stage AS ENUM ('new', 'shortlisted', 'hired', 'rejected');

CREATE TABLE casting_calls (
    id uuid PRIMARY KEY,
    creator_id uuid NOT NULL REFERENCES users,
    status casting_call_status NOT NULL,
    title text NOT NULL,
    role_needed text NOT NULL,
    description text NOT NULL,
    production_type production_type NOT NULL,
    skills text[] NOT NULL,
    -- Null for any age.
    age_min integer,
    age_max integer,
    city_id integer NOT NULL REFERENCES cities,
    city text NOT NULL,
    time_zone text NOT NULL,
    deadline date NOT NULL,
    -- Null for unpaid work.
    pay_minor bigint,
    pay_unit pay_unit,
    currency text NOT NULL,
    shoot_start_date date,
    shoot_end_date date,
    -- Counts the applications of active users that are not withdrawn. A reader subtracts blocked users.
    application_count integer NOT NULL DEFAULT 0,
    has_notified_matches boolean NOT NULL DEFAULT false,
    closed_at timestamptz,
    -- The time of publication, once the call is published.
    created_at timestamptz NOT NULL,
    -- The midnight that ends the deadline day.
    closes_at timestamptz NOT NULL GENERATED ALWAYS AS ((deadline + 1)::timestamp AT TIME ZONE time_zone) STORED,
    search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title || ' ' || role_needed)) STORED,
    keywords tsvector NOT NULL
        GENERATED ALWAYS AS (build_keyword_vector(ARRAY[title, role_needed, description, city] || skills)) STORED,
    search_skills text[] NOT NULL GENERATED ALWAYS AS (normalize_labels(skills)) STORED,
    CHECK ((age_min IS NULL) = (age_max IS NULL) AND age_min <= age_max),
    CHECK ((pay_minor IS NULL) = (pay_unit IS NULL))
);
CREATE INDEX casting_calls_creator ON casting_calls (creator_id, created_at, id);
CREATE INDEX casting_calls_newest ON casting_calls (created_at, id) WHERE status = 'open';
CREATE INDEX casting_calls_closes_at ON casting_calls (closes_at) WHERE status = 'open';
CREATE INDEX casting_calls_city ON casting_calls (city_id, created_at, id) WHERE status = 'open';
CREATE INDEX casting_calls_search_name ON casting_calls USING gin (search_name gin_trgm_ops) WHERE status = 'open';
CREATE INDEX casting_calls_search_labels ON casting_calls USING gin (keywords, search_skills) WHERE status = 'open';

CREATE TABLE applications (
    id uuid PRIMARY KEY,
    call_id uuid NOT NULL REFERENCES casting_calls ON DELETE CASCADE,
    applicant_id uuid NOT NULL REFERENCES users,
    note text NOT NULL,
    demo_reel_post_id uuid REFERENCES posts ON DELETE SET NULL,
    self_tape_key uuid REFERENCES media ON DELETE SET NULL,
    -- The creator sees stage and the applicant sees status, which follows stage at announce_at.
    stage applicant_stage NOT NULL DEFAULT 'new',
    status application_status NOT NULL DEFAULT 'submitted',
    announce_at timestamptz,
    private_note text NOT NULL DEFAULT '',
    viewed_at timestamptz,
    shortlisted_at timestamptz,
    -- When the status became hired, rejected or withdrawn.
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    CONSTRAINT applications_one_per_user UNIQUE (call_id, applicant_id)
);
CREATE INDEX applications_call ON applications (call_id, created_at, id);
CREATE INDEX applications_call_stage ON applications (call_id, stage, created_at, id);
CREATE INDEX applications_applicant ON applications (applicant_id, created_at, id);
CREATE INDEX applications_announce_at ON applications (announce_at) WHERE announce_at IS NOT NULL;
CREATE INDEX applications_demo_reel_post_id ON applications (demo_reel_post_id);
CREATE INDEX applications_self_tape_key ON applications (self_tape_key) WHERE self_tape_key IS NOT NULL;

CREATE TABLE casting_invitations (
    call_id uuid NOT NULL REFERENCES casting_calls ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (call_id, user_id)
);
CREATE INDEX casting_invitations_user_id ON casting_invitations (user_id);

-- The one definition of which calls viewer_id may see. A draft is visible to its creator only.
CREATE FUNCTION visible_casting_calls(viewer_id uuid) RETURNS SETOF casting_calls
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT casting_calls.* FROM casting_calls
    JOIN visible_users(viewer_id) creator ON creator.id = creator_id
    WHERE casting_calls.status IN ('open', 'closed') OR (casting_calls.status = 'draft' AND creator_id = viewer_id)
$$;

-- The applications that viewer_id may review as the creator of their call.
CREATE FUNCTION received_applications(viewer_id uuid) RETURNS SETOF applications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT applications.* FROM applications
    JOIN visible_casting_calls(viewer_id) casting_call ON casting_call.id = call_id
    JOIN visible_users(viewer_id) applicant ON applicant.id = applicant_id
    WHERE creator_id = viewer_id AND applications.status <> 'withdrawn'
$$;

-- The one definition of whom a call fits. A call that names neither an age nor a skill is for artists and crew.
CREATE VIEW casting_matches AS
SELECT casting_call.id AS call_id, users.id AS user_id
FROM casting_calls casting_call JOIN cities call_city ON call_city.id = casting_call.city_id,
     users JOIN cities user_city ON user_city.id = users.city_id
WHERE users.id <> creator_id AND account_type = 'person'
  AND (casting_call.age_min IS NULL OR (users.age_min <= casting_call.age_max AND users.age_max >= casting_call.age_min))
  AND (users.search_skills || users.search_disciplines) @> casting_call.search_skills
  AND (casting_call.age_min IS NOT NULL OR casting_call.skills <> '{}' OR role IN ('Artist', 'Crew'))
  AND calculate_distance_km(call_city.latitude, call_city.longitude, user_city.latitude, user_city.longitude) <= 200;

-- No row once viewer_id can no longer see the post.
CREATE FUNCTION demo_reel_video(viewer_id uuid, post_id uuid, now timestamptz) RETURNS SETOF media_records
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT record.* FROM visible_posts(viewer_id, now) post JOIN media_records record ON record.key = media_keys[1]
    WHERE post.id = post_id
$$;

CREATE FUNCTION update_application_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    difference integer := (NEW.status <> 'withdrawn' IS TRUE)::integer - (OLD.status <> 'withdrawn' IS TRUE)::integer;
BEGIN
    UPDATE casting_calls SET application_count = application_count + difference
    WHERE id = coalesce(NEW.call_id, OLD.call_id) AND difference <> 0
      AND EXISTS (SELECT FROM users WHERE id = coalesce(NEW.applicant_id, OLD.applicant_id) AND status = 'active');
    RETURN NULL;
END $$;
CREATE TRIGGER update_application_count AFTER INSERT OR DELETE OR UPDATE OF status ON applications
    FOR EACH ROW EXECUTE FUNCTION update_application_count();

-- A user's applications leave the counts when the user stops being active, and return with them.
CREATE FUNCTION recount_user_applications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE casting_calls SET application_count = application_count + CASE NEW.status WHEN 'active' THEN 1 ELSE -1 END
    WHERE id IN (SELECT call_id FROM applications WHERE applicant_id = NEW.id AND status <> 'withdrawn');
    RETURN NULL;
END $$;
CREATE TRIGGER recount_user_applications AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN ((OLD.status = 'active') <> (NEW.status = 'active'))
    EXECUTE FUNCTION recount_user_applications();
