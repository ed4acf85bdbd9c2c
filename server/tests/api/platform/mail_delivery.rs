//! The production binary sends mail over TLS, and never sends its password without it.

use crate::support::{
    Deployment, SmtpLogin, SmtpSecurity, SmtpServer, TestCertificates, TestServer, spawn_test_server,
};

const RECIPIENT: &str = "ana@example.com";
/// The user "setfolk" and the password "p@ss".
const LOGIN_COMMAND: &str = "AUTH PLAIN AHNldGZvbGsAcEBzcw==";

/// Signs up on a deployment that trusts the authority of `trusted_certificates`. ADDRESS in `url_template`
/// stands for that of the mail server.
async fn request_email(
    security: SmtpSecurity,
    url_template: &str,
    trusted_certificates: &TestCertificates,
) -> (TestServer, Deployment) {
    let mut server = spawn_test_server().await;
    let smtp = SmtpServer::start_with(security).await;
    let smtp_url = url_template.replace("ADDRESS", &smtp.address.to_string());
    let authority_path = trusted_certificates.authority_file.path().to_str().unwrap();
    let settings = [("SMTP_URL", smtp_url.as_str()), ("SSL_CERT_FILE", authority_path)];
    let deployment = Deployment::take_over_with(&mut server, smtp, &settings).await;
    server.client.sign_up(RECIPIENT).await;
    (server, deployment)
}

#[tokio::test]
async fn email_is_sent_over_tls_with_the_password() {
    let certificates = TestCertificates::generate();
    let start_tls = SmtpSecurity::StartTls(certificates.acceptor.clone());
    let cases = [
        (SmtpSecurity::ImplicitTls(certificates.acceptor.clone()), "smtps://setfolk:p%40ss@ADDRESS"),
        (start_tls.clone(), "smtp://setfolk:p%40ss@ADDRESS?tls=required"),
        (start_tls, "smtp://setfolk:p%40ss@ADDRESS"),
    ];

    for (security, url_template) in cases {
        let (_server, deployment) = request_email(security, url_template, &certificates).await;

        deployment.smtp.wait_for_message(RECIPIENT).await;
        let expected_login = SmtpLogin { command: LOGIN_COMMAND.to_owned(), is_encrypted: true };
        assert_eq!(deployment.smtp.list_logins(), [expected_login], "{url_template}");
    }
}

#[tokio::test]
async fn password_is_not_sent_to_a_server_without_tls() {
    let certificates = TestCertificates::generate();

    for url_template in ["smtp://setfolk:p%40ss@ADDRESS", "smtp://setfolk:p%40ss@ADDRESS?tls=opportunistic"] {
        let (_server, deployment) = request_email(SmtpSecurity::Cleartext, url_template, &certificates).await;

        let error = deployment.get_process().wait_for_job_failure().await;
        assert!(error.contains("STARTTLS is not supported"), "{error}");
        assert_eq!(deployment.smtp.list_logins(), []);
    }
}

#[tokio::test]
async fn password_is_not_sent_to_a_server_with_an_untrusted_certificate() {
    let security = SmtpSecurity::ImplicitTls(TestCertificates::generate().acceptor);

    let (_server, deployment) =
        request_email(security, "smtps://setfolk:p%40ss@ADDRESS", &TestCertificates::generate()).await;

    let error = deployment.get_process().wait_for_job_failure().await;
    assert!(error.contains("invalid peer certificate"), "{error}");
    assert_eq!(deployment.smtp.list_logins(), []);
}
