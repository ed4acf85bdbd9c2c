//! The data that an account has with or without a profile: credentials, login sessions and uploads.

use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    accounts::SendEmailCode,
    error::ApiResult,
    jobs::Job,
    media::{MediaRecord, release_media},
};

pub async fn export_account(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<Value> {
    let query = sqlx::query_scalar!(
        r#"SELECT json_build_object(
               'id', id, 'email', email, 'termsAcceptedAt', terms_accepted_at, 'createdAt', created_at,
               'devices', ARRAY(
                   SELECT json_build_object('name', device_name, 'lastActiveAt', refreshed_at, 'createdAt', created_at)
                   FROM login_sessions WHERE account_id = $1 ORDER BY created_at
               )
           ) AS "account!"
           FROM accounts WHERE id = $1"#,
        account_id,
    );
    Ok(query.fetch_one(connection).await?)
}

/// Returns the account's media that is still served at `now`, oldest first.
pub async fn list_owned_media(
    connection: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Vec<MediaRecord>> {
    let query = sqlx::query_scalar!(
        r#"SELECT record AS "record!: MediaRecord" FROM media JOIN media_records record USING (key)
           WHERE owner_id = $1 AND (expires_at IS NULL OR expires_at > $2) ORDER BY created_at, key"#,
        account_id,
        now,
    );
    Ok(query.fetch_all(connection).await?)
}

/// Releases all the account's media, then deletes the account and every row that names its id or email.
pub async fn erase_account(
    transaction: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let media = list_owned_media(transaction, account_id, now).await?;
    let media_keys: Vec<Uuid> = media.iter().map(|record| record.key).collect();
    release_media(transaction, &media_keys, now).await?;
    let email = sqlx::query_scalar!(
        "WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING id, email),
              deleted_sign_ups AS (DELETE FROM sign_ups USING account WHERE sign_ups.email = account.email),
              deleted_codes AS (DELETE FROM email_codes USING account WHERE email_codes.email = account.email),
              deleted_windows AS (DELETE FROM rate_limit_windows USING account WHERE key IN (email, id::text)),
              deleted_keys AS (DELETE FROM idempotency_keys WHERE user_id = $1)
         SELECT email FROM account",
        account_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    // The apalis schema is outside this crate's migrations, so this statement is not checked at compile time.
    sqlx::query(
        "DELETE FROM apalis.jobs WHERE job_type = $1 AND convert_from(job, 'UTF8')::json->>'email' = $2",
    )
    .bind(SendEmailCode::QUEUE_NAME)
    .bind(email)
    .execute(transaction)
    .await?;
    Ok(())
}
