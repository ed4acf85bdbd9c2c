-- A popular call's applicants are counted by stage from this index alone, without looking up each user.
DROP INDEX applications_call_stage;
CREATE INDEX applications_call_stage ON applications (call_id, stage, created_at, id) INCLUDE (applicant_id, status);

CREATE OR REPLACE FUNCTION received_applications(viewer_id uuid) RETURNS SETOF applications
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT applications.* FROM applications
    JOIN visible_casting_calls(viewer_id) casting_call ON casting_call.id = call_id
    WHERE creator_id = viewer_id AND applications.status <> 'withdrawn'
      AND applicant_id NOT IN (SELECT id FROM hidden_users(viewer_id))
$$;

-- The band of 1.81 degrees of latitude holds the 200 km, and lets a search go from a user to the nearby cities' calls.
CREATE OR REPLACE VIEW casting_matches AS
SELECT casting_call.id AS call_id, users.id AS user_id, casting_call.status AS call_status
FROM casting_calls casting_call JOIN cities call_city ON call_city.id = casting_call.city_id,
     users JOIN cities user_city ON user_city.id = users.city_id
WHERE users.id <> creator_id AND account_type = 'person'
  AND (casting_call.age_min IS NULL OR (users.age_min <= casting_call.age_max AND users.age_max >= casting_call.age_min))
  AND (users.search_skills || users.search_disciplines) @> casting_call.search_skills
  AND (casting_call.age_min IS NOT NULL OR casting_call.skills <> '{}' OR role IN ('Artist', 'Crew'))
  AND point(call_city.longitude, call_city.latitude)
      <@ box(point(-180, user_city.latitude - 1.81), point(180, user_city.latitude + 1.81))
  AND calculate_distance_km(call_city.latitude, call_city.longitude, user_city.latitude, user_city.longitude) <= 200;
