-- 60 users, 8 groups and 900 posts around :viewer_id, with shared timestamps and every reason to hide a post.
SELECT setseed(0.42);

INSERT INTO users (id, handle, display_name, role, account_type, city, status, created_at)
SELECT md5('user' || n)::uuid, 'user' || n, 'User ' || n, 'Crew', 'person', 'London',
       CASE WHEN n % 15 = 0 THEN 'suspended' ELSE 'active' END::user_status, '2026-01-01'
FROM generate_series(1, 60) n;

INSERT INTO follows (follower_id, followee_id, created_at)
SELECT :viewer_id, md5('user' || n)::uuid, '2026-01-01' FROM generate_series(1, 30) n;

INSERT INTO connections (id, requester_id, addressee_id, status, created_at)
SELECT gen_random_uuid(), md5('user' || n)::uuid, :viewer_id,
       CASE WHEN n % 2 = 0 THEN 'accepted' ELSE 'pending' END::connection_status, '2026-01-01'
FROM generate_series(25, 40) n;

INSERT INTO blocks (blocker_id, blocked_id, created_at)
VALUES (:viewer_id, md5('user50')::uuid, '2026-01-01'), (md5('user51')::uuid, :viewer_id, '2026-01-01');

INSERT INTO groups (id, name, description, visibility, owner_id, created_at)
SELECT md5('group' || n)::uuid, 'Group ' || n, '',
       CASE WHEN n % 2 = 0 THEN 'private' ELSE 'public' END::group_visibility, md5('user1')::uuid, '2026-01-01'
FROM generate_series(1, 8) n;

INSERT INTO group_members (group_id, user_id, role, created_at)
SELECT md5('group' || n)::uuid, :viewer_id, 'member', '2026-01-01' FROM generate_series(1, 4) n;

INSERT INTO posts (id, author_id, group_id, kind, status, caption, created_at)
SELECT md5('post' || n)::uuid,
       md5('user' || ceil(random() ^ 2 * 60))::uuid,
       CASE WHEN random() < 0.4 THEN md5('group' || ceil(random() * 8))::uuid END,
       CASE WHEN random() < 0.1 THEN 'story' ELSE 'post' END::post_kind,
       CASE WHEN random() < 0.1 THEN 'removed' ELSE 'published' END::post_status,
       'Post ' || n,
       '2026-06-01'::timestamptz + floor(random() * 200) * interval '1 hour'
FROM generate_series(1, 900) n;
