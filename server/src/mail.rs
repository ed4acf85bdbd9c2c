use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp::client::{Tls, TlsParameters},
};
use serde::Serialize;
use url::Url;

const INVALID_URL_MESSAGE: &str = "SMTP_URL is not an SMTP URL";

/// A plain-text email.
#[derive(Clone, Debug, Serialize)]
pub struct Email {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_email(&self, email: Email) -> anyhow::Result<()>;
}

#[derive(Args)]
pub struct SmtpConfig {
    /// For example smtps://user:password@smtp.example.com.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// The time limit for sending one email.
    #[arg(long, env, default_value_t = 60, value_parser = clap::value_parser!(u64).range(1..))]
    smtp_timeout_seconds: u64,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl SmtpMailer {
    pub fn new(config: &SmtpConfig, sender: Mailbox) -> anyhow::Result<Self> {
        let url = Url::parse(&config.smtp_url).context(INVALID_URL_MESSAGE)?;
        let mut builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str()).context(INVALID_URL_MESSAGE)?;
        // Without this, lettre sends the password in cleartext unless the URL has `tls=required`.
        if url.scheme() == "smtp" && url.password().is_some() {
            let host = url.host_str().context(INVALID_URL_MESSAGE)?;
            builder = builder.tls(Tls::Required(TlsParameters::new(host.to_owned())?));
        }
        Ok(Self {
            transport: builder.build(),
            sender,
            timeout: Duration::from_secs(config.smtp_timeout_seconds),
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.parse()?))
            .subject(email.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body)?;
        // lettre's own timeout covers only the TCP connection, so a silent server would block the job indefinitely.
        tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .with_context(|| {
                format!("SMTP delivery exceeded SMTP_TIMEOUT_SECONDS ({})", self.timeout.as_secs())
            })?
            .context("SMTP delivery failed")?;
        Ok(())
    }
}
