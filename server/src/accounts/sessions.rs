use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    models::TokenPair,
    tokens::{TokenKind, TokenSubject, decode_token, issue_tokens},
};
use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// How long the previous refresh token still works, for a client whose response was lost.
const ROTATION_GRACE_PERIOD: TimeDelta = TimeDelta::seconds(30);

pub(super) async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    device_name: Option<&str>,
) -> ApiResult<TokenPair> {
    let session_id = Uuid::new_v4();
    let is_moderator = sqlx::query_scalar!(
        r#"INSERT INTO login_sessions (id, account_id, device_name, refreshed_at, created_at)
           VALUES ($1, $2, $3, $4, $4)
           RETURNING EXISTS (SELECT FROM users WHERE id = $2 AND is_moderator) AS "is_moderator!""#,
        session_id,
        account_id,
        device_name,
        state.clock.now(),
    )
    .fetch_one(connection)
    .await?;
    Ok(issue_tokens(state, &TokenSubject { account_id, session_id, generation: 0, is_moderator })?)
}

pub(super) async fn rotate_refresh_token(state: &AppState, refresh_token: &str) -> ApiResult<TokenPair> {
    let claims = decode_token(state, refresh_token, TokenKind::Refresh)?;
    let now = state.clock.now();
    let session = sqlx::query!(
        r#"UPDATE login_sessions SET
               refresh_generation = $2 + 1,
               refreshed_at = CASE WHEN refresh_generation = $2 THEN $3 ELSE refreshed_at END
           WHERE id = $1 AND (refresh_generation = $2 OR (refresh_generation = $2 + 1 AND refreshed_at >= $4))
           RETURNING refresh_generation,
                     EXISTS (SELECT FROM users WHERE id = account_id AND is_moderator) AS "is_moderator!""#,
        claims.session_id,
        claims.generation,
        now,
        now - ROTATION_GRACE_PERIOD,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(session) = session else {
        // A superseded token can only come from a copy, so the session is no longer the user's alone.
        revoke_session(state, claims.account_id, claims.session_id).await?;
        return Err(ApiError::unauthenticated("the refresh token is revoked or was already used"));
    };
    let subject = TokenSubject {
        account_id: claims.account_id,
        session_id: claims.session_id,
        generation: session.refresh_generation,
        is_moderator: session.is_moderator,
    };
    Ok(issue_tokens(state, &subject)?)
}

/// Returns whether the account had that session.
pub(super) async fn revoke_session(state: &AppState, account_id: Uuid, session_id: Uuid) -> ApiResult<bool> {
    let result =
        sqlx::query!("DELETE FROM login_sessions WHERE id = $1 AND account_id = $2", session_id, account_id)
            .execute(&state.pool)
            .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn revoke_other_sessions(
    connection: &mut PgConnection,
    account_id: Uuid,
    retained_session_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM login_sessions WHERE account_id = $1 AND id IS DISTINCT FROM $2",
        account_id,
        retained_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
