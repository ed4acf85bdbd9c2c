use std::process::Command;

const VALID_ENVIRONMENT: [(&str, &str); 10] = [
    ("DATABASE_URL", "postgres://localhost/unused"),
    ("HTTP_PORT", "0"),
    ("SOCKET_PORT", "0"),
    ("PUBLIC_URL", "https://api.setfolk.example"),
    ("SECRET_KEY", "test-secret-key-of-at-least-32-bytes"),
    ("MEDIA_DIRECTORY", "unused"),
    ("MAIL_FROM", "no-reply@setfolk.example"),
    ("SUPPORT_EMAIL", "support@setfolk.example"),
    ("SMTP_URL", "smtp://localhost"),
    ("BANK_TRANSFER_DETAILS", "Example Bank 12345678"),
];

fn get_startup_error(change_environment: impl FnOnce(&mut Command) -> &mut Command) -> String {
    let mut command = Command::new(env!("CARGO_BIN_EXE_setfolk"));
    let output =
        change_environment(command.arg("serve").env_clear().envs(VALID_ENVIRONMENT)).output().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[test]
fn secret_key_has_no_default() {
    let error = get_startup_error(|command| command.env_remove("SECRET_KEY"));

    assert!(error.contains("not provided:\n  --secret-key <SECRET_KEY>"), "{error}");
}

#[test]
fn short_secret_key_is_refused() {
    let error = get_startup_error(|command| command.env("SECRET_KEY", "short"));

    assert!(error.contains("SECRET_KEY must be at least 32 bytes long"), "{error}");
}

#[test]
fn invalid_value_names_its_variable() {
    let error = get_startup_error(|command| command.env("CURRENCY", "dollars"));

    assert!(error.contains("<CURRENCY>"), "{error}");
}
