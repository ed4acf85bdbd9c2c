use actix_web::{
    post,
    web::{Data, Json},
};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{account::erase_account, erasure::erase_if_settled};
use crate::{
    accounts::{AuthenticatedAccount, require_current_password, sessions::revoke_other_sessions},
    error::ApiResult,
    http::ValidJson,
    orders::cancel_unpaid_orders_of_user,
    promotions::end_due_promotions,
    state::AppState,
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeleteAccountRequest {
    #[garde(length(chars, max = 128))]
    current_password: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountDeletion {
    /// False while funds are outstanding. The account then has the status `deleting`.
    is_erased: bool,
}

/// Hides the caller's profile and content, cancels their unpaid orders, ends their promotions and revokes their
/// other login sessions. The account is erased as soon as no funds are outstanding.
#[utoipa::path(request_body = DeleteAccountRequest, responses((status = 200, body = AccountDeletion)))]
#[post("/me/deletion")]
pub async fn delete_account(
    state: Data<AppState>,
    account: AuthenticatedAccount,
    ValidJson(request): ValidJson<DeleteAccountRequest>,
) -> ApiResult<Json<AccountDeletion>> {
    require_current_password(&state, account.id, &request.current_password).await?;
    if account.status.is_none() {
        erase_account_without_profile(&state, account.id).await?;
        return Ok(Json(AccountDeletion { is_erased: true }));
    }
    start_deletion(&state, account).await?;
    // A promotion is due once its author is not active.
    end_due_promotions(&state, Some(account.id)).await?;
    Ok(Json(AccountDeletion { is_erased: erase_if_settled(&state, account.id).await? }))
}

async fn erase_account_without_profile(state: &AppState, account_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    erase_account(&mut transaction, account_id, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}

/// Triggers on `users.status` close sockets and correct counts.
async fn start_deletion(state: &AppState, account: AuthenticatedAccount) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET status = 'deleting' WHERE id = $1 AND status IN ('active', 'suspended')",
        account.id,
    )
    .execute(&mut *transaction)
    .await?;
    cancel_unpaid_orders_of_user(&mut transaction, account.id, state.clock.now()).await?;
    revoke_other_sessions(&mut transaction, account.id, Some(account.session_id)).await?;
    Ok(transaction.commit().await?)
}
