use sqlx::PgPool;

/// Returns whether `email` belongs to an account with a profile.
pub async fn set_moderator_role(pool: &PgPool, email: &str, is_moderator: bool) -> anyhow::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET is_moderator = $2 FROM accounts WHERE accounts.id = users.id AND email = $1",
        email.trim().to_lowercase(),
        is_moderator,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}
