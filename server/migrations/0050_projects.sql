CREATE TYPE project_visibility AS ENUM ('public', 'private');

CREATE TABLE projects (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    title text NOT NULL,
    logline text NOT NULL,
    production_type production_type,
    visibility project_visibility NOT NULL,
    cover_key uuid REFERENCES media ON DELETE SET NULL,
    city_id integer REFERENCES cities,
    city text,
    start_date date,
    end_date date,
    budget_target_minor bigint,
    created_at timestamptz NOT NULL,
    search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
    keywords tsvector NOT NULL
        GENERATED ALWAYS AS (build_keyword_vector(ARRAY[title, logline, coalesce(city, '')])) STORED,
    CHECK ((start_date IS NULL) = (end_date IS NULL))
);
CREATE INDEX projects_owner ON projects (owner_id, created_at, id);
CREATE INDEX projects_cover_key ON projects (cover_key) WHERE cover_key IS NOT NULL;
CREATE INDEX projects_newest ON projects (created_at, id) WHERE visibility = 'public';
CREATE INDEX projects_search_name ON projects USING gin (search_name gin_trgm_ops) WHERE visibility = 'public';
CREATE INDEX projects_keywords ON projects USING gin (keywords) WHERE visibility = 'public';

-- A breakdown is read and written whole. The screenplay's text is not stored.
CREATE TABLE project_breakdowns (
    project_id uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    breakdown jsonb NOT NULL
);

-- A call, an order or a post belongs to at most one project.
CREATE TABLE project_calls (
    call_id uuid PRIMARY KEY REFERENCES casting_calls ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    character_name text
);
CREATE INDEX project_calls_project_id ON project_calls (project_id);

CREATE TABLE project_orders (
    order_id uuid PRIMARY KEY REFERENCES orders,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    location_name text
);
CREATE INDEX project_orders_project_id ON project_orders (project_id);

CREATE TABLE project_posts (
    post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE
);
CREATE INDEX project_posts_project_id ON project_posts (project_id);

CREATE TABLE credits (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    -- The role that the hire or the order suggested. The project's owner can reword role.
    offered_role text NOT NULL,
    role text NOT NULL,
    is_confirmed_by_owner boolean NOT NULL DEFAULT false,
    is_confirmed_by_user boolean NOT NULL DEFAULT false,
    -- A declined credit stays, so that it is not offered again.
    is_declined boolean NOT NULL DEFAULT false,
    is_announced boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    is_confirmed boolean NOT NULL GENERATED ALWAYS AS (is_confirmed_by_owner AND is_confirmed_by_user) STORED,
    UNIQUE (project_id, user_id, offered_role)
);
CREATE INDEX credits_user ON credits (user_id, created_at, id);
CREATE INDEX credits_unannounced ON credits (id) WHERE NOT is_announced;

-- The one definition of which projects viewer_id may see.
CREATE FUNCTION visible_projects(viewer_id uuid) RETURNS SETOF projects
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT projects.* FROM projects JOIN visible_users(viewer_id) owner ON owner.id = owner_id
    WHERE visibility = 'public' OR owner_id = viewer_id
$$;

-- A credit is visible to its two sides, and to everyone once both have confirmed it.
CREATE FUNCTION visible_credits(viewer_id uuid) RETURNS SETOF credits
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT credits.* FROM credits
    JOIN projects ON projects.id = project_id
    JOIN visible_users(viewer_id) credited_user ON credited_user.id = user_id
    JOIN visible_users(viewer_id) owner ON owner.id = owner_id
    WHERE NOT is_declined AND (is_confirmed OR viewer_id IN (user_id, owner_id))
$$;

-- The row type that queries return as ProjectRecord. It holds nothing that only the owner may see.
CREATE VIEW project_records AS
SELECT id, title, logline, production_type, visibility, city_id, city, start_date, end_date,
       (SELECT record FROM media_records record WHERE record.key = cover_key) AS cover,
       (SELECT record FROM user_records record WHERE record.id = owner_id) AS owner
FROM projects;

-- The hires and completed orders that earn a credit.
CREATE VIEW credit_sources AS
SELECT project_id, applicant_id AS user_id, role_needed AS role, decided_at AS earned_at
FROM project_calls JOIN casting_calls ON casting_calls.id = call_id JOIN applications USING (call_id)
WHERE applications.status = 'hired'
UNION ALL
SELECT project_id, seller_id, CASE kind WHEN 'booking' THEN 'Location' WHEN 'service' THEN title ELSE 'Equipment' END,
       status_changed_at
FROM project_orders JOIN orders ON orders.id = order_id
WHERE status = 'completed';

-- Offers the credits that are earned, and withdraws the offers that no longer are.
CREATE FUNCTION update_credit_offers(target_project_id uuid) RETURNS void LANGUAGE sql AS $$
    WITH withdrawn AS (
        DELETE FROM credits
        WHERE project_id = target_project_id AND NOT is_confirmed AND NOT is_declined
          AND (user_id, offered_role) NOT IN (
              SELECT user_id, role FROM credit_sources WHERE project_id = target_project_id
          )
        RETURNING id
    )
    DELETE FROM notifications WHERE subject_id IN (SELECT id FROM withdrawn);

    INSERT INTO credits (project_id, user_id, offered_role, role, created_at)
    SELECT project_id, user_id, credit_sources.role, credit_sources.role, earned_at
    FROM credit_sources JOIN users ON users.id = user_id
    -- An erased seller's completed orders remain.
    WHERE project_id = target_project_id AND users.status <> 'deleted'
    ON CONFLICT DO NOTHING;
$$;

-- Triggers keep casting and orders free of any knowledge of projects.
CREATE FUNCTION update_hire_credits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_credit_offers(project_id) FROM project_calls WHERE call_id = NEW.call_id;
    RETURN NULL;
END $$;
CREATE TRIGGER update_hire_credits AFTER UPDATE OF status ON applications
    FOR EACH ROW WHEN ((OLD.status = 'hired') <> (NEW.status = 'hired')) EXECUTE FUNCTION update_hire_credits();

CREATE FUNCTION update_order_credits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_credit_offers(project_id) FROM project_orders WHERE order_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER update_order_credits AFTER UPDATE OF status ON orders
    FOR EACH ROW WHEN ((OLD.status = 'completed') <> (NEW.status = 'completed'))
    EXECUTE FUNCTION update_order_credits();
