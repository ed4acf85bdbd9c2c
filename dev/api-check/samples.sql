-- Real values for the operations under each path prefix, or for one operation id, with a user who may send them.
WITH samples (scope, user_id, sample_values) AS (
    SELECT '/', id, json_build_object() FROM users WHERE verified AND NOT is_moderator
    UNION ALL SELECT '/auth/', id, json_build_object('email', email, 'password', $1::text) FROM accounts
    UNION ALL SELECT '/handles/', id, json_build_object('handle', handle) FROM users
    UNION ALL SELECT '/me/profile', id, json_build_object('handle', handle, 'displayName', display_name) FROM users
    UNION ALL SELECT '/me/verification', id, json_build_object() FROM users WHERE NOT verified
    UNION ALL SELECT '/me/suspension', user_id, json_build_object() FROM suspensions
    UNION ALL SELECT '/me/demo-reel', author_id, json_build_object('postId', id) FROM posts WHERE kind = 'reel'
    UNION ALL SELECT '/me/login-sessions/', account_id, json_build_object('sessionId', id) FROM login_sessions
    UNION ALL SELECT '/me/connection-requests/', addressee_id, json_build_object('userId', requester_id)
        FROM connections WHERE status = 'pending'
    UNION ALL SELECT '/users/', follower_id, json_build_object('userId', followee_id) FROM follows
    UNION ALL SELECT '/threads/', user_id, json_build_object('userId', other_user_id) FROM thread_members
    UNION ALL SELECT '/notifications/', recipient_id, json_build_object('notificationId', id) FROM notifications

    UNION ALL SELECT '/posts/', author_id, json_build_object('postId', id) FROM posts WHERE kind <> 'story'
    UNION ALL SELECT '/posts/{postId}/promotion', author_id, json_build_object('postId', id)
        FROM posts JOIN wallets ON user_id = author_id WHERE kind <> 'story' AND balance_minor > 0
    UNION ALL SELECT '/posts/{postId}/vote', users.id, json_build_object('postId', posts.id, 'optionIndex', 0)
        FROM posts, users WHERE poll_closes_at > now()
    UNION ALL SELECT '/comments/', author_id, json_build_object('commentId', id) FROM comments
    UNION ALL SELECT '/stories/', author_id, json_build_object('storyId', id) FROM posts WHERE kind = 'story'
    UNION ALL SELECT '/reports', follower_id, json_build_object('subjectType', 'user', 'subjectId', followee_id)
        FROM follows
    UNION ALL SELECT '/promotions/', user_id, json_build_object('promotionId', id) FROM promotions
    UNION ALL SELECT '/groups/', owner_id, json_build_object('groupId', id, 'userId', user_id)
        FROM groups JOIN group_members ON group_id = id
    UNION ALL SELECT '/groups/{groupId}/membership', user_id, json_build_object('groupId', group_id) FROM group_members
    UNION ALL SELECT '/groups/{groupId}/join-requests', owner_id, json_build_object('groupId', id, 'userId', user_id)
        FROM groups JOIN group_join_requests ON group_id = id

    UNION ALL SELECT '/catalog-items/', owner_id, json_build_object('itemId', id) FROM catalog_items
    UNION ALL SELECT '/listings', owner_id, json_build_object(
            'listingId', id, 'mode', mode, 'category', category, 'condition', condition, 'offersPickup', true,
            'priceMinor', price_minor, 'ratePerDayMinor', price_minor, 'quantity', 1, 'deliveryDays', 7)
        FROM catalog_items JOIN listings USING (id)
    UNION ALL SELECT '/locations/{', owner_id, json_build_object('locationId', id) FROM catalog_items JOIN locations USING (id)
    UNION ALL SELECT unnest('{/checkout, /orders}'::text[]), user_id, json_build_object(
            'targetId', id, 'totalMinor', price_minor + round(price_minor * 0.05), 'fulfillment', 'pickup',
            'startDate', order_date, 'endDate', order_date, 'crewSize', 1, 'purpose', 'Short film')
        FROM catalog_items, wallets, LATERAL (SELECT CASE WHEN is_dated THEN current_date + 90 END) dates (order_date)
        WHERE status = 'live' AND user_id <> owner_id AND balance_minor > price_minor
    UNION ALL SELECT '/orders/{', unnest(ARRAY[buyer_id, seller_id]), json_build_object('orderId', id)
        FROM orders WHERE status IN ('requested', 'accepted', 'paid', 'in_progress')
    UNION ALL SELECT '/orders/{orderId}/payment', buyer_id,
            json_build_object('orderId', id, 'totalMinor', amount_minor + fee_minor)
        FROM orders WHERE status = 'accepted'
    UNION ALL SELECT 'open_dispute', buyer_id, json_build_object('orderId', id)
        FROM orders WHERE status IN ('paid', 'in_progress')
    UNION ALL SELECT 'respond_to_dispute', seller_id, json_build_object('orderId', id)
        FROM orders WHERE status IN ('paid', 'in_progress', 'disputed')
    UNION ALL SELECT '/orders/{orderId}/review', unnest(ARRAY[buyer_id, seller_id]), json_build_object('orderId', id, 'stars', 4)
        FROM orders WHERE status = 'completed'
    UNION ALL SELECT '/wallet/', user_id, json_build_object('transferId', id) FROM bank_transfers

    UNION ALL SELECT '/casting-calls/', creator_id, json_build_object(
            'castingCallId', casting_calls.id, 'applicationId', applications.id, 'userId', followee_id)
        FROM casting_calls LEFT JOIN applications ON call_id = casting_calls.id JOIN follows ON follower_id = creator_id
    UNION ALL SELECT '/casting-calls/{castingCallId}/applications', users.id,
            json_build_object('castingCallId', casting_calls.id, 'selfTapeKey', NULL)
        FROM casting_calls, users WHERE demo_reel_post_id IS NOT NULL
    UNION ALL SELECT 'delete_casting_draft', creator_id, json_build_object('castingCallId', id)
        FROM casting_calls WHERE status = 'draft'
    UNION ALL SELECT '/applications/', unnest(ARRAY[creator_id, applicant_id]), json_build_object('applicationId', applications.id)
        FROM applications JOIN casting_calls ON casting_calls.id = call_id
    UNION ALL SELECT '/projects/', owner_id, json_build_object(
            'projectId', id, 'sceneId', breakdown #> '{scenes, 0, id}', 'name', breakdown #> '{characterNames, 0}',
            'itemType', 'order', 'itemId', order_id)
        FROM projects JOIN project_breakdowns ON project_id = id LEFT JOIN project_orders USING (project_id)
    -- These would destroy what the other operations need, so they get the project that has nothing.
    UNION ALL SELECT unnest('{delete_project, import_screenplay}'::text[]), owner_id,
            json_build_object('projectId', id, 'file', E'INT. WAREHOUSE - NIGHT\n\nMARA\nWho is there?')
        FROM projects WHERE id NOT IN (SELECT project_id FROM project_breakdowns)
    UNION ALL SELECT '/projects/{projectId}/payment', buyer_id,
            json_build_object('projectId', project_id, 'totalMinor', sum(amount_minor + fee_minor))
        FROM project_orders JOIN orders ON id = order_id WHERE status = 'accepted' GROUP BY project_id, buyer_id
    UNION ALL SELECT '/credits/', user_id, json_build_object('creditId', id, 'role', role) FROM credits

    UNION ALL SELECT '/admin/ads/', users.id, json_build_object('adId', ads.id) FROM ads, users
    UNION ALL SELECT '/admin/users/', id, json_build_object('userId', id) FROM users
    UNION ALL SELECT 'restore_user', id, json_build_object('userId', user_id) FROM suspensions, users
    UNION ALL SELECT '/admin/catalog-items/', owner_id, json_build_object('itemId', id, 'version', version)
        FROM catalog_items WHERE status = 'pending_review'
    UNION ALL SELECT '/admin/disputes/', opener_id, json_build_object('disputeId', id) FROM disputes WHERE status = 'open'
    UNION ALL SELECT '/admin/report-cases/', author_id, json_build_object('caseId', id) FROM report_cases
    UNION ALL SELECT '/admin/transfers/', user_id, json_build_object('transferId', id)
        FROM bank_transfers WHERE status = 'pending'
    UNION ALL SELECT '/admin/verification-requests/', user_id, json_build_object('requestId', id)
        FROM verification_requests WHERE status = 'pending'
)
SELECT scope, email, sample_values AS values
FROM samples JOIN accounts ON accounts.id = user_id JOIN users USING (id)
WHERE NOT is_moderator AND (status = 'active' OR scope = '/me/suspension')
ORDER BY scope, email
