use actix_web::{
    HttpResponse, get,
    http::header::{CacheControl, CacheDirective},
    web::Data,
};
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;

use super::account::{export_account, list_owned_media};
use crate::{
    accounts::AuthenticatedAccount, ads, blocks, casting, chat, error::ApiResult, group_deletion,
    http::RateLimit, listings, locations, moderation, notifications, orders, posts, projects, promotions,
    relationships, reports, reviews, state::AppState, stories, users, verification, wallet,
};

const EXPORT_LIMIT: RateLimit =
    RateLimit { name: "data_export", max_request_count: 5, window: TimeDelta::hours(1) };

/// Returns everything stored about the caller, from one snapshot. Media links work for at least 6 hours.
#[utoipa::path(responses((status = 200, body = Object)))]
#[get("/me/export")]
pub async fn export_personal_data(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<HttpResponse> {
    EXPORT_LIMIT.enforce(&state, account.id).await?;
    let mut snapshot = state.pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let export = build_export(&state, &mut snapshot, account.id).await?;
    snapshot.commit().await?;
    Ok(HttpResponse::Ok().insert_header(CacheControl(vec![CacheDirective::NoStore])).json(export))
}

async fn build_export(state: &AppState, snapshot: &mut PgConnection, user_id: Uuid) -> ApiResult<Value> {
    let now = state.clock.now();
    let media = list_owned_media(snapshot, user_id, now).await?;
    Ok(json!({
        "exportedAt": now,
        "account": export_account(snapshot, user_id).await?,
        "profile": users::export_user_data(snapshot, user_id).await?,
        "media": state.create_media_signer().sign_media_list(media),
        "relationships": relationships::export_user_data(snapshot, user_id).await?,
        "blockedUsers": blocks::export_user_data(snapshot, user_id).await?,
        "groups": group_deletion::export_user_data(snapshot, user_id).await?,
        "posts": posts::personal_data::export_user_data(snapshot, user_id).await?,
        "stories": stories::personal_data::export_user_data(snapshot, user_id).await?,
        "chat": chat::personal_data::export_user_data(snapshot, user_id).await?,
        "notifications": notifications::personal_data::export_user_data(snapshot, user_id).await?,
        "casting": casting::export_user_data(snapshot, user_id).await?,
        "projects": projects::export_user_data(snapshot, user_id).await?,
        "listings": listings::export_user_data(snapshot, user_id).await?,
        "locations": locations::export_user_data(snapshot, user_id).await?,
        "orders": orders::export_user_data(snapshot, user_id).await?,
        "reviews": reviews::export_user_data(snapshot, user_id).await?,
        "wallet": wallet::export_user_data(snapshot, user_id).await?,
        "promotions": promotions::export_user_data(snapshot, user_id).await?,
        "ads": ads::export_user_data(snapshot, user_id).await?,
        "verificationRequests": verification::export_user_data(snapshot, user_id).await?,
        "reports": reports::export_user_data(snapshot, user_id).await?,
        "moderationDecisions": moderation::export_user_data(snapshot, user_id).await?,
    }))
}
