//! Reads each kind of reportable content, if the viewer can see it.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::catalog::CatalogItemType;

pub struct SubjectContent {
    /// `None` for content that no user wrote.
    pub author_id: Option<Uuid>,
    pub title: String,
    pub text: String,
    pub media_keys: Vec<Uuid>,
}

pub async fn find_user(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT id AS author_id, users.display_name || ' (@' || users.handle || ')' AS "title!",
                  concat_ws(E'\n', nullif(bio, ''), nullif(array_to_string(disciplines || skills || languages, ', '), ''))
                      AS "text!",
                  array_remove(ARRAY[avatar_key], NULL) AS "media_keys!"
           FROM visible_users($1) JOIN users USING (id) WHERE id = $2"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_post(
    pool: &PgPool,
    viewer_id: Uuid,
    post_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT author_id, '' AS "title!", array_to_string(caption || poll_options, E'\n• ') AS "text!",
                  media_keys AS "media_keys!"
           FROM visible_posts($1, $3) WHERE id = $2"#,
        viewer_id,
        post_id,
        now,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_comment(
    pool: &PgPool,
    viewer_id: Uuid,
    comment_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT comments.author_id AS "author_id?", '' AS "title!", text, '{}'::uuid[] AS "media_keys!"
           FROM comments
           JOIN visible_posts($1, $3) post ON post.id = post_id
           JOIN visible_users($1) author ON author.id = comments.author_id
           WHERE comments.id = $2"#,
        viewer_id,
        comment_id,
        now,
    )
    .fetch_optional(pool)
    .await
}

/// Ignores blocks, so that a sender cannot prevent a report by blocking the recipient.
pub async fn find_message(
    pool: &PgPool,
    viewer_id: Uuid,
    message_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT sender_id AS "author_id?",
                  coalesce('Shared a ' || replace(shared_type::text, '_', ' '), '') AS "title!", text,
                  array_remove(ARRAY[image_key], NULL) AS "media_keys!"
           FROM messages WHERE id = $2 AND $1 IN (sender_id, recipient_id) AND NOT is_removed"#,
        viewer_id,
        message_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_group(
    pool: &PgPool,
    viewer_id: Uuid,
    group_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT owner_id AS author_id, name AS "title!", description AS "text!",
                  array_remove(ARRAY[cover_key], NULL) AS "media_keys!"
           FROM visible_groups($1) WHERE id = $2"#,
        viewer_id,
        group_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_project(
    pool: &PgPool,
    viewer_id: Uuid,
    project_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT owner_id AS author_id, title AS "title!", logline AS "text!",
                  array_remove(ARRAY[cover_key], NULL) AS "media_keys!"
           FROM visible_projects($1) WHERE id = $2"#,
        viewer_id,
        project_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_item(
    pool: &PgPool,
    viewer_id: Uuid,
    item_id: Uuid,
    item_type: CatalogItemType,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT owner_id AS "author_id?", title AS "title!", photo_keys AS "media_keys!",
                  concat_ws(E'\n', nullif(description, ''), nullif(area, ''), nullif(array_to_string(tags, ', '), ''),
                            nullif(house_rules, '')) AS "text!"
           FROM visible_catalog_items($1) LEFT JOIN locations USING (id) WHERE id = $2 AND item_type = $3"#,
        viewer_id,
        item_id,
        item_type as CatalogItemType,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_casting_call(
    pool: &PgPool,
    viewer_id: Uuid,
    call_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT creator_id AS author_id, title AS "title!", '{}'::uuid[] AS "media_keys!",
                  concat_ws(E'\n', role_needed, nullif(description, ''), nullif(array_to_string(skills, ', '), ''))
                      AS "text!"
           FROM visible_casting_calls($1) WHERE id = $2"#,
        viewer_id,
        call_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_ad(
    pool: &PgPool,
    viewer_id: Uuid,
    ad_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT NULL::uuid AS author_id, advertiser || ': ' || headline AS "title!",
                  concat_ws(E'\n', nullif(description, ''), url) AS "text!", ARRAY[image_key] AS "media_keys!"
           FROM deliverable_ads($1, $3) WHERE id = $2"#,
        viewer_id,
        ad_id,
        now.date_naive(),
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_review(
    pool: &PgPool,
    viewer_id: Uuid,
    review_id: Uuid,
) -> sqlx::Result<Option<SubjectContent>> {
    sqlx::query_as!(
        SubjectContent,
        r#"SELECT author_id AS "author_id?", stars || ' of 5 stars' AS "title!", text, '{}'::uuid[] AS "media_keys!"
           FROM reviews JOIN visible_users($1) author ON author.id = author_id WHERE reviews.id = $2"#,
        viewer_id,
        review_id,
    )
    .fetch_optional(pool)
    .await
}
