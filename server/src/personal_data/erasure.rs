use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{account::erase_account, outstanding_funds::load_outstanding_funds};
use crate::{
    ads, blocks, casting, chat, error::ApiResult, group_deletion, listings, locations, notifications, orders,
    posts, projects, promotions, relationships, reports, reviews, state::AppState, stories, suspensions,
    users, verification, wallet,
};

/// Erases each deleting account that has no outstanding funds. One that fails does not hold back the rest.
pub async fn erase_settled_accounts(state: &AppState) -> anyhow::Result<()> {
    let user_ids =
        sqlx::query_scalar!("SELECT id FROM users WHERE status = 'deleting'").fetch_all(&state.pool).await?;
    let mut results = Vec::new();
    for user_id in user_ids {
        results.push(erase_if_settled(state, user_id).await);
    }
    Ok(results.into_iter().try_for_each(|result| result.map(drop))?)
}

/// Takes a user whose deletion has started, and returns whether the account is now erased.
pub async fn erase_if_settled(state: &AppState, user_id: Uuid) -> ApiResult<bool> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // FOR UPDATE waits for every transaction that has inserted an order or a ledger entry of the user.
    let deleting_user =
        sqlx::query!("SELECT FROM users WHERE id = $1 AND status = 'deleting' FOR UPDATE", user_id)
            .fetch_optional(&mut *transaction)
            .await?;
    if deleting_user.is_none() {
        return Ok(true);
    }
    let is_settled = load_outstanding_funds(&mut transaction, user_id, now).await?.is_settled();
    if is_settled {
        erase_user(&mut transaction, user_id, now).await?;
    }
    transaction.commit().await?;
    Ok(is_settled)
}

async fn erase_user(transaction: &mut PgConnection, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<()> {
    // A request that was in flight when the deletion started can have placed one.
    orders::cancel_unpaid_orders_of_user(transaction, user_id, now).await?;
    projects::erase_user_data(transaction, user_id, now).await?;
    promotions::erase_user_data(transaction, user_id, now).await?;
    ads::erase_user_data(transaction, user_id, now).await?;
    disown_ad_images(transaction, user_id).await?;
    casting::erase_user_data(transaction, user_id, now).await?;
    listings::erase_user_data(transaction, user_id, now).await?;
    locations::erase_user_data(transaction, user_id, now).await?;
    orders::erase_user_data(transaction, user_id, now).await?;
    reviews::erase_user_data(transaction, user_id, now).await?;
    wallet::erase_user_data(transaction, user_id, now).await?;
    stories::personal_data::erase_user_data(transaction, user_id, now).await?;
    posts::personal_data::erase_user_data(transaction, user_id, now).await?;
    group_deletion::erase_user_data(transaction, user_id, now).await?;
    chat::personal_data::erase_user_data(transaction, user_id, now).await?;
    relationships::erase_user_data(transaction, user_id, now).await?;
    blocks::erase_user_data(transaction, user_id, now).await?;
    verification::erase_user_data(transaction, user_id, now).await?;
    reports::erase_user_data(transaction, user_id, now).await?;
    suspensions::erase_user_data(transaction, user_id, now).await?;
    // After the features, which can notify.
    notifications::personal_data::erase_user_data(transaction, user_id, now).await?;
    users::erase_user_data(transaction, user_id, now).await?;
    erase_account(transaction, user_id, now).await
}

/// An ad belongs to the platform, so its image outlives the moderator who uploaded it.
async fn disown_ad_images(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE media SET owner_id = NULL WHERE owner_id = $1 AND key IN (SELECT image_key FROM ads)",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
