use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    accounts::AuthenticatedAccount, error::ApiResult, orders::has_funds_in_escrow, state::AppState,
    wallet::has_wallet_funds,
};

/// The money that delays an account's erasure.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutstandingFunds {
    has_active_promotions: bool,
    /// An order is paid and unfinished, or can still be disputed.
    has_open_orders: bool,
    /// The wallet has a balance, or a top-up or withdrawal is pending.
    has_wallet_funds: bool,
}

impl OutstandingFunds {
    pub fn is_settled(&self) -> bool {
        !(self.has_active_promotions || self.has_open_orders || self.has_wallet_funds)
    }
}

/// Returns what would delay, or is delaying, the erasure of the caller's account.
#[utoipa::path(responses((status = 200, body = OutstandingFunds)))]
#[get("/me/outstanding-funds")]
pub async fn get_outstanding_funds(
    state: Data<AppState>,
    account: AuthenticatedAccount,
) -> ApiResult<Json<OutstandingFunds>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_outstanding_funds(&mut connection, account.id, state.clock.now()).await?))
}

/// Reads the wallet last, so that a concurrent refund or release into it cannot be missed.
pub async fn load_outstanding_funds(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<OutstandingFunds> {
    let has_active_promotions = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM promotions WHERE user_id = $1 AND status = 'active') AS "exists!""#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(OutstandingFunds {
        has_active_promotions,
        has_open_orders: has_funds_in_escrow(&mut *connection, user_id, now).await?,
        has_wallet_funds: has_wallet_funds(connection, user_id).await?,
    })
}
