-- $1 is the viewer, $2 the ids in the order of the result, and $3 the current time.
SELECT
    casting_call.id, creator AS "creator!: UserRecord", casting_call.status AS "status: CastingCallStatus",
    title, role_needed, description, production_type AS "production_type: ProductionType", skills, age_min, age_max,
    city_id, casting_call.city, deadline, pay_minor, pay_unit AS "pay_unit: PayUnit", currency,
    shoot_start_date, shoot_end_date, closed_at, casting_call.created_at,
    deadline - ($3 AT TIME ZONE time_zone)::date AS "remaining_day_count!",
    casting_call.status = 'open' AND $3 < closes_at AS "is_accepting_applications!",
    application_count - (
        SELECT count(*) FROM applications
        WHERE call_id = casting_call.id AND status <> 'withdrawn'
          AND applicant_id = ANY ((SELECT list_active_blocked_ids($1))::uuid[])
    ) AS "application_count!",
    EXISTS (SELECT FROM casting_matches WHERE call_id = casting_call.id AND user_id = $1) AS "is_match!",
    EXISTS (SELECT FROM casting_invitations WHERE call_id = casting_call.id AND user_id = $1) AS "is_invited!",
    own_application.id AS "application_id?", own_application.status AS "application_status?: ApplicationStatus",
    new_count AS "new_count!", shortlisted_count AS "shortlisted_count!",
    hired_count AS "hired_count!", rejected_count AS "rejected_count!"
FROM casting_calls casting_call
JOIN user_records creator ON creator.id = creator_id
LEFT JOIN applications own_application ON own_application.call_id = casting_call.id AND applicant_id = $1,
LATERAL (
    SELECT count(*) FILTER (WHERE stage = 'new') AS new_count,
           count(*) FILTER (WHERE stage = 'shortlisted') AS shortlisted_count,
           count(*) FILTER (WHERE stage = 'hired') AS hired_count,
           count(*) FILTER (WHERE stage = 'rejected') AS rejected_count
    FROM received_applications($1) WHERE call_id = casting_call.id AND casting_call.creator_id = $1
) stage_counts
WHERE casting_call.id IN (SELECT id FROM visible_casting_calls($1) WHERE id = ANY ($2))
ORDER BY array_position($2, casting_call.id)
