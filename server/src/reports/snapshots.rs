//! A snapshot keeps reported content reviewable after its author edits or deletes it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use tokio::fs;
use uuid::Uuid;

use super::content::SubjectContent;
use crate::{
    error::ApiResult,
    media::{process::ProcessingResult, release_media, storage::MediaStorage},
    state::AppState,
};

/// Snapshot media has keys of its own, so the author's URLs still stop working when they delete the original.
pub struct MediaCopy {
    source_key: Uuid,
    key: Uuid,
}

/// Stores `content` unless the locked case already has it. Pass the result to `copy_media_files`.
pub async fn insert_snapshot(
    transaction: &mut PgConnection,
    case_id: Uuid,
    content: &SubjectContent,
    now: DateTime<Utc>,
) -> ApiResult<Vec<MediaCopy>> {
    let copy_keys: Vec<Uuid> = content.media_keys.iter().map(|_| Uuid::now_v7()).collect();
    let query = sqlx::query_as!(
        MediaCopy,
        r#"WITH snapshot AS (
               INSERT INTO report_snapshots (id, case_id, title, text, source_media_keys, media_keys, created_at)
               SELECT $1, $2, $3, $4, $5, $6, $7
               WHERE NOT EXISTS (
                   SELECT FROM report_snapshots
                   WHERE case_id = $2 AND title = $3 AND text = $4 AND source_media_keys = $5
               )
               RETURNING source_media_keys, media_keys
           ), copies AS (
               SELECT source_key, copy_key, source.*
               FROM snapshot, unnest(source_media_keys, media_keys) AS pair (source_key, copy_key)
               JOIN media_records source ON source.key = source_key
           ), inserted_media AS (
               INSERT INTO media (key, kind, width, height, duration_ms, placeholder, is_ready, is_attached, created_at)
               SELECT copy_key, kind, width, height, duration_ms, placeholder, is_ready, true, $7 FROM copies
           )
           SELECT source_key AS "source_key!", copy_key AS "key!" FROM copies"#,
        Uuid::now_v7(),
        case_id,
        content.title,
        content.text,
        &content.media_keys,
        &copy_keys,
        now,
    );
    Ok(query.fetch_all(transaction).await?)
}

pub async fn copy_media_files(state: &AppState, copies: &[MediaCopy]) -> ProcessingResult<()> {
    let storage = MediaStorage::new(&state.config)?;
    for copy in copies {
        let directory = storage.create_temporary_directory().await?;
        let mut entries = fs::read_dir(storage.get_directory(copy.source_key)).await?;
        while let Some(entry) = entries.next_entry().await? {
            fs::copy(entry.path(), directory.path().join(entry.file_name())).await?;
        }
        storage.store_files(directory.path(), copy.key).await?;
    }
    Ok(())
}

pub async fn delete_snapshots(
    transaction: &mut PgConnection,
    case_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let media_keys = sqlx::query_scalar!(
        "DELETE FROM report_snapshots WHERE case_id = ANY ($1) RETURNING media_keys",
        case_ids
    )
    .fetch_all(&mut *transaction)
    .await?;
    release_media(transaction, &media_keys.concat(), now).await
}
