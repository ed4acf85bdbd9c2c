//! A moderator's approval, rejection and removal of an item.

use actix_web::{
    HttpResponse, post,
    web::{Data, Path},
};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CatalogErrorCode, CatalogItem, CatalogItemRecord, CatalogItemType, CatalogStatus};
use crate::{
    accounts::Moderator,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor, ValidJson},
    media::release_media,
    moderation::{ModerationAction, NewDecision, create_already_decided_error, record_decision},
    notifications::{NewNotification, NotificationKind, delete_subject_notifications, notify_users},
    orders::cancel_unpaid_orders_of_item,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct CatalogDecisionRequest {
    is_approved: bool,
    /// The `version` of the item that the moderator saw.
    version: i32,
    /// Required for a rejection, and shown to the owner.
    #[serde(default)]
    #[garde(length(chars, min = usize::from(!self.is_approved), max = 1000))]
    note: String,
}

struct PendingItem {
    item_type: CatalogItemType,
    owner_id: Uuid,
    title: String,
    status: CatalogStatus,
    version: i32,
}

/// Approves or rejects a pending listing or location. Fails with `item_changed` after an unseen edit.
#[utoipa::path(request_body = CatalogDecisionRequest, responses((status = 204)))]
#[post("/admin/catalog-items/{itemId}/decision")]
pub async fn decide_catalog_item(
    state: Data<AppState>,
    moderator: Moderator,
    item_id: Path<Uuid>,
    ValidJson(request): ValidJson<CatalogDecisionRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let item = lock_pending_item(&mut transaction, *item_id, request.version).await?;
    let (action, status, text) = if request.is_approved {
        (ModerationAction::Approve, CatalogStatus::Live, format!("“{}” is approved and live.", item.title))
    } else {
        let text = format!("“{}” wasn't approved: {}", item.title, request.note);
        (ModerationAction::Reject, CatalogStatus::Rejected, text)
    };
    sqlx::query!(
        "UPDATE catalog_items SET review_status = $2, rejection_note = $3 WHERE id = $1",
        *item_id,
        status as CatalogStatus,
        (!request.is_approved).then_some(&request.note),
    )
    .execute(&mut *transaction)
    .await?;

    let (subject_type, subject_id) = (item.item_type.into(), *item_id);
    let owner_ids = [item.owner_id];
    let decision =
        NewDecision { action, subject_type, subject_id, affected_user_ids: &owner_ids, note: &request.note };
    record_decision(&mut transaction, moderator, decision, now).await?;
    let notification = NewNotification {
        kind: NotificationKind::Listing,
        actor_id: None,
        subject_type,
        subject_id,
        text: &text,
    };
    notify_users(&mut transaction, &owner_ids, notification, now).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn lock_pending_item(
    transaction: &mut PgConnection,
    item_id: Uuid,
    expected_version: i32,
) -> ApiResult<PendingItem> {
    let item = sqlx::query_as!(
        PendingItem,
        r#"SELECT item_type AS "item_type: CatalogItemType", owner_id, title,
                  status AS "status: CatalogStatus", version
           FROM catalog_items WHERE id = $1 FOR NO KEY UPDATE"#,
        item_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("item", item_id))?;
    if item.status != CatalogStatus::PendingReview {
        return Err(create_already_decided_error(item_id));
    }
    if item.version != expected_version {
        let message = format!("item {item_id} is at version {}, not {expected_version}", item.version);
        return Err(ApiError::conflict(CatalogErrorCode::ItemChanged, message));
    }
    Ok(item)
}

/// Returns the approval queue of one type, oldest first, without the moderator's own items.
pub async fn list_pending_items(
    state: &AppState,
    moderator: Moderator,
    item_type: CatalogItemType,
    page: &PageQuery,
) -> ApiResult<Page<CatalogItem>> {
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let records = sqlx::query_scalar!(
        r#"SELECT record AS "record!: CatalogItemRecord"
           FROM pending_catalog_items($2) item JOIN catalog_item_records record ON record.id = item.id
           WHERE item.item_type = $1 AND (item.submitted_at, item.id) > ($3, $4)
           ORDER BY item.submitted_at, item.id LIMIT $5"#,
        item_type as CatalogItemType,
        moderator.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let signer = state.create_media_signer();
    Ok(page.build_page(
        records,
        |record| TimeCursor { time: record.submitted_at, id: record.id },
        |record| record.into_item(&signer),
    ))
}

/// Hides an item from everyone, cancels its unpaid orders and releases its photos. Its paid orders carry on.
pub async fn remove_item(transaction: &mut PgConnection, item_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    let photo_keys =
        sqlx::query_scalar!("SELECT photo_keys FROM catalog_items WHERE id = $1 FOR NO KEY UPDATE", item_id)
            .fetch_optional(&mut *transaction)
            .await?
            .ok_or_else(|| ApiError::not_found("item", item_id))?;
    sqlx::query!("UPDATE catalog_items SET is_removed = true, photo_keys = '{}' WHERE id = $1", item_id)
        .execute(&mut *transaction)
        .await?;
    cancel_unpaid_orders_of_item(transaction, item_id, now).await?;
    delete_subject_notifications(transaction, item_id).await?;
    release_media(transaction, &photo_keys, now).await
}
