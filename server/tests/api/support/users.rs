use std::ops::Deref;

use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde_json::{Value, json};
use setfolk::users::set_moderator_role;
use uuid::Uuid;

use super::{ApiClient, TestServer, get_id, wait_until};

pub const PASSWORD: &str = "correct horse battery";
pub const LOS_ANGELES: i32 = 5368361;
pub const MUMBAI: i32 = 1275339;
pub const LONDON: i32 = 2643743;

/// A signed-in account. It derefs to its client.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub client: ApiClient,
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl ApiClient {
    pub async fn sign_up(&self, email: &str) {
        let sign_up = json!({ "email": email, "password": PASSWORD, "acceptsTerms": true, "isAdult": true });
        self.post("/auth/sign-up", sign_up).await.expect_success();
    }

    /// Returns the new account's token pair.
    pub async fn confirm_email(&self, email: &str, code: &str) -> Value {
        let confirmation = json!({ "email": email, "code": code, "password": PASSWORD });
        self.post("/auth/confirm-email", confirmation).await.expect_success()
    }

    pub async fn create_test_profile(&self, handle: &str) {
        let profile = json!({
            "displayName": format!("{handle} Test"),
            "handle": handle,
            "role": "Artist",
            "accountType": "person",
            "cityId": LOS_ANGELES,
        });
        self.post("/me/profile", profile).await.expect_success();
    }
}

impl TestServer {
    /// Signs up and onboards an Artist in Los Angeles, whose display name is "{handle} Test".
    pub async fn create_test_user(&self, handle: &str) -> TestUser {
        let user = self.create_test_account(&format!("{handle}@example.com")).await;
        user.create_test_profile(handle).await;
        user
    }

    pub async fn create_test_moderator(&self, handle: &str) -> TestUser {
        let user = self.create_test_user(handle).await;
        set_moderator_role(&self.pool, &user.email, true).await.unwrap();
        user
    }

    /// An account without a profile. Its access token does not expire, because tests move the clock.
    pub async fn create_test_account(&self, email: &str) -> TestUser {
        let tokens = self.sign_up_and_confirm(email).await;
        let access_token = self.remove_token_expiry(tokens["accessToken"].as_str().unwrap());
        let client = ApiClient { access_token: Some(access_token), ..self.client.clone() };
        let id = get_id(&client.get("/me").await.expect_success()).parse().unwrap();
        // The timer that deletes idle sessions would otherwise end this one after 30 days.
        let statement =
            sqlx::query("UPDATE login_sessions SET refreshed_at = '2100-01-01' WHERE account_id = $1");
        statement.bind(id).execute(&self.pool).await.unwrap();
        TestUser { id, email: email.to_owned(), client }
    }

    /// Returns the new account's token pair.
    pub async fn sign_up_and_confirm(&self, email: &str) -> Value {
        self.client.sign_up(email).await;
        self.client.confirm_email(email, &self.wait_for_code(email, 0).await).await
    }

    /// Returns the code in the recipient's email number `email_index`, counted from 0.
    pub async fn wait_for_code(&self, recipient: &str, email_index: usize) -> String {
        self.wait_for_email(recipient, email_index).await.subject[..6].to_owned()
    }

    pub async fn wait_for_email(&self, recipient: &str, email_index: usize) -> setfolk::mail::Email {
        wait_until("the email is sent", async || {
            self.mailer.list_emails(recipient).await.into_iter().nth(email_index)
        })
        .await
    }

    pub fn create_client(&self, tokens: &Value) -> ApiClient {
        ApiClient { access_token: tokens["accessToken"].as_str().map(str::to_owned), ..self.client.clone() }
    }

    fn remove_token_expiry(&self, token: &str) -> String {
        let secret = self.state.config.secret_key.as_bytes();
        let validation = Validation { validate_exp: false, ..Validation::default() };
        let mut claims: Value =
            jsonwebtoken::decode(token, &DecodingKey::from_secret(secret).unwrap(), &validation)
                .unwrap()
                .claims;
        claims["exp"] = json!(u32::MAX);
        jsonwebtoken::encode(&Header::default(), &claims, &EncodingKey::from_secret(secret).unwrap()).unwrap()
    }
}
