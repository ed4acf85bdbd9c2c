//! Six-digit codes that prove access to a mailbox.

use chrono::TimeDelta;
use hmac::Mac;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use super::AccountErrorCode;
use crate::{
    error::{ApiError, ApiResult},
    http::{ClientAddress, RateLimit},
    jobs::{Job, enqueue_job},
    mail::Email,
    signature::create_mac,
    state::AppState,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

const EMAIL_LIMIT: RateLimit =
    RateLimit { name: "code_by_email", max_request_count: 8, window: TimeDelta::hours(1) };
const ADDRESS_LIMIT: RateLimit =
    RateLimit { name: "code_by_address", max_request_count: 300, window: TimeDelta::hours(1) };

#[derive(Clone, Copy, Serialize, Deserialize, sqlx::Type)]
#[sqlx(type_name = "email_code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    ConfirmEmail,
    ResetPassword,
}

/// Creates the code when it is sent, so that the job's payload never holds one. Whether the address
/// has an account is also decided here, where the caller can neither see nor time it.
#[derive(Clone, Serialize, Deserialize)]
pub struct SendEmailCode {
    email: String,
    purpose: CodePurpose,
}

impl Job for SendEmailCode {
    const QUEUE_NAME: &'static str = "email-code";
    const MAX_ATTEMPTS: usize = 12;
    const CONCURRENCY: usize = 16;

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        let address = sqlx::query!(
            r#"SELECT EXISTS (SELECT FROM accounts WHERE email = $1) AS "has_account!",
                      EXISTS (SELECT FROM sign_ups WHERE email = $1) AS "has_sign_up!""#,
            self.email,
        )
        .fetch_one(&state.pool)
        .await?;
        let email = match self.purpose {
            CodePurpose::ConfirmEmail if address.has_account => build_existing_account_email(self.email),
            CodePurpose::ConfirmEmail if address.has_sign_up => {
                self.issue_code(state, "confirm your email").await?
            }
            CodePurpose::ResetPassword if address.has_account => {
                self.issue_code(state, "reset your password").await?
            }
            _ => return Ok(()),
        };
        state.mailer.send_email(email).await
    }
}

impl SendEmailCode {
    async fn issue_code(self, state: &AppState, action: &str) -> anyhow::Result<Email> {
        let code = format!("{:06}", rand::random_range(0..1_000_000));
        sqlx::query!(
            "INSERT INTO email_codes (email, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
             ON CONFLICT (email, purpose) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0",
            self.email,
            self.purpose as CodePurpose,
            hash_code(state, &self.email, &code),
            state.clock.now() + CODE_LIFETIME,
        )
        .execute(&state.pool)
        .await?;
        let minutes = CODE_LIFETIME.num_minutes();
        Ok(Email {
            to: self.email,
            subject: format!("{code} is your Setfolk code"),
            body: format!(
                "Enter {code} in Setfolk to {action}. The code works for {minutes} minutes.\n\n\
                 If you didn't ask for it, you can ignore this email."
            ),
        })
    }
}

fn build_existing_account_email(to: String) -> Email {
    Email {
        to,
        subject: "You already have a Setfolk account".to_owned(),
        body: "Someone tried to create a Setfolk account with this email, but you already have one.\n\n\
               If that was you, sign in instead, or choose \"Forgot password?\" to set a new password. \
               If it wasn't, you can ignore this email."
            .to_owned(),
    }
}

pub async fn enforce_code_limits(state: &AppState, email: &str, address: &ClientAddress) -> ApiResult<()> {
    ADDRESS_LIMIT.enforce(state, address.0).await?;
    EMAIL_LIMIT.enforce(state, email).await
}

pub async fn enqueue_code(
    transaction: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<()> {
    Ok(enqueue_job(transaction, &SendEmailCode { email: email.to_owned(), purpose }).await?)
}

/// Counts one attempt, committed even when it fails. A match uses up the remaining attempts.
pub async fn consume_code(state: &AppState, email: &str, purpose: CodePurpose, code: &str) -> ApiResult<()> {
    let digits: String = code.chars().filter(char::is_ascii_digit).collect();
    let is_match = sqlx::query_scalar!(
        r#"UPDATE email_codes SET attempt_count = CASE WHEN code_hash = $3 THEN $5 ELSE attempt_count + 1 END
           WHERE email = $1 AND purpose = $2 AND expires_at > $4 AND attempt_count < $5
           RETURNING code_hash = $3 AS "is_match!""#,
        email,
        purpose as CodePurpose,
        hash_code(state, email, &digits),
        state.clock.now(),
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(&state.pool)
    .await?;
    if is_match == Some(true) { Ok(()) } else { Err(create_invalid_code_error()) }
}

pub fn create_invalid_code_error() -> ApiError {
    ApiError::unprocessable(AccountErrorCode::InvalidCode, "the code is wrong, expired or out of attempts")
}

fn hash_code(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    let mac = create_mac(&state.config.secret_key, "email-code").chain_update(format!("{code}:{email}"));
    mac.finalize().into_bytes().to_vec()
}
