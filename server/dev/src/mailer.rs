use async_trait::async_trait;
use setfolk::mail::{Email, Mailer};
use tokio::sync::Mutex;

/// Keeps emails in memory and logs their subjects, which is where a developer reads a sign-up code.
#[derive(Default)]
pub struct CapturingMailer {
    emails: Mutex<Vec<Email>>,
}

impl CapturingMailer {
    /// Returns the emails sent to `recipient`, oldest first.
    pub async fn list_emails(&self, recipient: &str) -> Vec<Email> {
        self.emails
            .lock()
            .await
            .iter()
            .filter(|email| email.to.eq_ignore_ascii_case(recipient))
            .cloned()
            .collect()
    }
}

#[async_trait]
impl Mailer for CapturingMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        tracing::info!(to = email.to, subject = email.subject, "captured email");
        self.emails.lock().await.push(email);
        Ok(())
    }
}
