-- The groups whose name and description viewer_id may see. A hidden owner hides the group from non-members.
-- A scalar subquery always looks up one owner. For EXISTS, the planner may hash every user.
CREATE OR REPLACE FUNCTION visible_groups(viewer_id uuid) RETURNS SETOF groups
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM groups
    WHERE NOT is_removed
      AND ((SELECT true FROM visible_users(viewer_id) owner WHERE owner.id = owner_id)
           OR EXISTS (SELECT FROM group_members WHERE user_id = viewer_id AND group_id = groups.id))
$$;
