use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    models::{Message, MessageRecord},
    shared_cards::load_shared_cards,
};
use crate::{
    error::{ApiError, ApiResult},
    media::release_media,
    state::AppState,
};

/// Reads one message without a permission check. The caller checks `sender_id` and `recipient_id`.
pub async fn get_message(executor: impl PgExecutor<'_>, message_id: Uuid) -> ApiResult<MessageRecord> {
    sqlx::query_scalar!(
        r#"SELECT message AS "message!: MessageRecord" FROM message_records message WHERE id = $1"#,
        message_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("message", message_id))
}

/// Adds signed URLs, and the shared cards that `viewer_id` may see.
pub async fn resolve_messages(
    state: &AppState,
    viewer_id: Uuid,
    records: Vec<MessageRecord>,
) -> ApiResult<Vec<Message>> {
    let subjects: Vec<_> = records.iter().filter_map(MessageRecord::get_shared_subject).collect();
    let cards = load_shared_cards(state, viewer_id, &subjects).await?;
    let signer = state.create_media_signer();
    let resolve_record = |record: MessageRecord| {
        let card = record.get_shared_subject().and_then(|subject| cards.get(&subject).cloned());
        record.into_message(&signer, card)
    };
    Ok(records.into_iter().map(resolve_record).collect())
}

pub async fn resolve_message(state: &AppState, viewer_id: Uuid, record: MessageRecord) -> ApiResult<Message> {
    Ok(resolve_messages(state, viewer_id, vec![record]).await?.remove(0))
}

pub async fn remove_message(
    transaction: &mut PgConnection,
    message_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    remove_messages(transaction, &[message_id], now).await
}

pub async fn remove_messages(
    transaction: &mut PgConnection,
    message_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let image_keys = sqlx::query_scalar!(
        r#"WITH removed AS (
               UPDATE messages SET is_removed = true, text = '', image_key = NULL, shared_type = NULL, shared_id = NULL
               WHERE id = ANY ($1)
           )
           SELECT image_key AS "image_key!" FROM messages WHERE id = ANY ($1) AND image_key IS NOT NULL"#,
        message_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    release_media(transaction, &image_keys, now).await
}
