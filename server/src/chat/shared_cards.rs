//! A card is resolved each time it is read, so it shows only what that viewer may see now.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::{SharedSubject, SharedSubjectType};
use crate::{
    error::ApiResult,
    media::{Media, MediaRecord},
    posts::PostKind,
    state::AppState,
};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedCard {
    /// The subject's title, or a post's author.
    title: String,
    /// The subject's city, or the start of a post's caption.
    subtitle: String,
    #[schema(required)]
    image: Option<Media>,
    #[schema(required)]
    post_kind: Option<PostKind>,
    #[schema(required)]
    price_minor: Option<i64>,
    is_price_per_day: bool,
    /// When the subject stops being visible. A cached card must not be shown after this.
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
}

/// A subject that `viewer_id` may not see has no entry.
pub async fn load_shared_cards(
    state: &AppState,
    viewer_id: Uuid,
    subjects: &[SharedSubject],
) -> ApiResult<HashMap<SharedSubject, SharedCard>> {
    if subjects.is_empty() {
        return Ok(HashMap::new());
    }
    let subject_ids: Vec<Uuid> = subjects.iter().map(|subject| subject.subject_id).collect();
    let rows =
        sqlx::query_file!("src/chat/load_shared_cards.sql", viewer_id, &subject_ids, state.clock.now())
            .fetch_all(&state.pool)
            .await?;
    let signer = state.create_media_signer();
    let entries = rows.into_iter().map(|row| {
        let card = SharedCard {
            title: row.title,
            subtitle: row.subtitle,
            image: row.image.map(|image| signer.sign_media(image)),
            post_kind: row.post_kind,
            price_minor: row.price_minor,
            is_price_per_day: row.is_price_per_day,
            expires_at: row.expires_at,
        };
        (SharedSubject { subject_type: row.subject_type, subject_id: row.id }, card)
    });
    Ok(entries.collect())
}
