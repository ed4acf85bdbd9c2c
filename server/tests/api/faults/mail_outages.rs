//! The production binary delivers a queued email over SMTP once the fault has passed.

use setfolk::notifications::NotificationKind;

use crate::{
    notifications::fixtures::{build_notification, notify_user},
    support::{Deployment, SmtpServer, SmtpStatus, TestServer, TestUser, UNKNOWN_MAILBOX, wait_until},
    video::support::spawn_server_with_user,
};

/// A deployment that has tried and failed to send one email to its user.
struct MailOutage {
    deployment: Deployment,
    user: TestUser,
    server: TestServer,
}

impl MailOutage {
    async fn start(status: SmtpStatus, extra_settings: &[(&'static str, &str)]) -> Self {
        let (mut server, user) = spawn_server_with_user().await;
        let deployment =
            Deployment::take_over_with(&mut server, SmtpServer::start().await, extra_settings).await;
        deployment.smtp.set_status(status);
        queue_email(&server, &user).await;
        deployment.get_process().wait_for_job_failure().await;
        Self { deployment, user, server }
    }

    /// Returns how many emails the user has once no job is left.
    async fn end(self) -> usize {
        self.deployment.smtp.set_status(SmtpStatus::Up);
        self.server.wait_for_jobs().await;
        self.deployment.smtp.list_messages(&self.user.email).len()
    }
}

async fn queue_email(server: &TestServer, user: &TestUser) {
    notify_user(server, user, build_notification(NotificationKind::Wallet, None, "Your top-up arrived."))
        .await;
}

#[tokio::test]
async fn email_is_sent_once_after_the_mail_server_returns() {
    let outage = MailOutage::start(SmtpStatus::Down, &[]).await;

    assert_eq!(outage.end().await, 1);
}

#[tokio::test]
async fn email_is_sent_after_the_mail_server_stops_replying() {
    let outage = MailOutage::start(SmtpStatus::Unresponsive, &[("SMTP_TIMEOUT_SECONDS", "3")]).await;

    let error = outage.deployment.get_process().wait_for_job_failure().await;

    assert!(error.starts_with("SMTP delivery exceeded SMTP_TIMEOUT_SECONDS (3)"), "{error}");
    assert_ne!(outage.end().await, 0);
}

#[tokio::test]
async fn email_is_sent_once_after_a_server_crash() {
    let mut outage = MailOutage::start(SmtpStatus::Down, &[]).await;

    outage.deployment.kill().await;
    outage.deployment.start().await;

    assert_eq!(outage.end().await, 1);
}

#[tokio::test]
async fn refused_emails_do_not_hold_back_the_queue() {
    let (mut server, user) = spawn_server_with_user().await;
    let unknown_user = server.create_test_user(UNKNOWN_MAILBOX).await;
    let deployment = Deployment::take_over(&mut server).await;
    // One more job than the worker runs at a time.
    for _ in 0..5 {
        queue_email(&server, &unknown_user).await;
        wait_until("the email is a job of its own", async || {
            (server.count_rows("inbox_changes").await == 0).then_some(())
        })
        .await;
    }

    queue_email(&server, &user).await;

    assert!(deployment.smtp.wait_for_message(&user.email).await.contains("Your top-up arrived."));
}
