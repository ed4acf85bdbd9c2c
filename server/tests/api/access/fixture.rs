//! Holds the users and values that cases name, and runs the cases.

use std::collections::{BTreeMap, HashMap};

use reqwest::{header::CONTENT_TYPE, multipart::Form};
use serde_json::Value;
use uuid::Uuid;

use super::case::{Body, Case, Denial, Outcome};
use crate::support::{ApiResponse, TestServer, TestUser, get_id};

pub struct Fixture<'a> {
    server: &'a TestServer,
    users: HashMap<String, TestUser>,
    values: HashMap<String, String>,
}

impl<'a> Fixture<'a> {
    /// Names each user, and their id, by their handle. `{foreign_upload}` belongs to none of them.
    pub async fn create(server: &'a TestServer, users: &[&TestUser]) -> Self {
        let mut fixture = Self { server, users: HashMap::new(), values: HashMap::new() };
        for &user in users {
            let handle = user.email.split('@').next().unwrap();
            fixture.add_value(handle, user.id);
            fixture.users.insert(handle.to_owned(), user.clone());
        }
        let uploader = server.create_test_account("uploader@example.com").await;
        fixture.add_value("foreign_upload", uploader.upload_test_image().await);
        fixture
    }

    pub fn add_value(&mut self, name: &str, value: impl ToString) {
        self.values.insert(name.to_owned(), value.to_string());
    }

    pub fn add_entity(&mut self, name: &str, entity: &Value) {
        self.add_value(name, get_id(entity));
    }

    /// Runs the cases in order, each denial just before the rightful request, and fails with every problem.
    pub async fn assert_cases_hold(&mut self, cases: Vec<Case>) {
        let mut problems = Vec::new();
        for case in &cases {
            assert!(!case.denials.is_empty(), "{} {} has no denial", case.method, case.url);
            if case.format_json_body().contains("{upload}") {
                self.add_value("upload", self.users[case.caller].upload_test_image().await);
            }
            let mut results = Vec::new();
            for denial in &case.denials {
                results.push(self.check_denial(case, denial).await);
            }
            results.push(self.check_rightful_request(case).await);
            let case_problems = results.into_iter().filter_map(Result::err);
            problems.extend(case_problems.map(|problem| format!("{} {}: {problem}", case.method, case.url)));
        }
        assert!(problems.is_empty(), "{}", problems.join("\n"));
    }

    async fn check_denial(&self, case: &Case, denial: &Denial) -> Result<(), String> {
        let Denial { caller, replacement, outcome } = denial;
        let (ApiResponse { status, body, .. }, changed_tables) =
            self.send_request(case, caller, *replacement).await;
        let is_expected = match outcome {
            Outcome::Status(expected_status) => status == *expected_status,
            Outcome::NoEffect => status < 300,
            Outcome::Omits(name) => status == 200 && !self.contains_value(&body, name),
        };
        if is_expected && changed_tables.is_empty() {
            return Ok(());
        }
        Err(format!(
            "expected {outcome:?} for {caller} with replacement {replacement:?}; \
             received {status} {body}, and {changed_tables:?} changed"
        ))
    }

    async fn check_rightful_request(&self, case: &Case) -> Result<(), String> {
        let (ApiResponse { status, body, .. }, changed_tables) =
            self.send_request(case, case.caller, None).await;
        if status >= 300 {
            return Err(format!("the rightful request received {status} {body}"));
        }
        if case.method != "GET" && changed_tables.is_empty() {
            return Err("the rightful request changed nothing".to_owned());
        }
        case.denials.iter().try_for_each(|denial| match denial.outcome {
            Outcome::Omits(name) if !self.contains_value(&body, name) => {
                Err(format!("the rightful response lacks {name}: {body}"))
            }
            _ => Ok(()),
        })
    }

    /// Returns the response, and the tables that the request changed.
    async fn send_request(
        &self,
        case: &Case,
        caller: &str,
        replacement: Option<(&str, &str)>,
    ) -> (ApiResponse, Vec<String>) {
        let request = self.users[caller]
            .build_request(case.method.parse().unwrap(), &self.fill_template(case.url, replacement))
            .header("Idempotency-Key", Uuid::new_v4().to_string());
        let request = match case.body {
            Body::Empty => request,
            Body::Json(_) => request
                .header(CONTENT_TYPE, "application/json")
                .body(self.fill_template(&case.format_json_body(), replacement)),
            Body::File(text) => request.multipart(Form::new().text("file", text)),
        };
        // A job of an earlier request would otherwise count as a change by this one.
        self.server.wait_for_jobs().await;
        let old_hashes = self.hash_tables().await;
        let response = ApiResponse::receive(request).await;
        let mut new_hashes = self.hash_tables().await;
        new_hashes.retain(|table_name, hash| old_hashes[table_name] != *hash);
        (response, new_hashes.into_keys().collect())
    }

    fn fill_template(&self, template: &str, replacement: Option<(&str, &str)>) -> String {
        self.values.iter().fold(template.to_owned(), |text, (name, value)| {
            let value = match replacement {
                Some((own_name, foreign_name)) if own_name == name => &self.values[foreign_name],
                _ => value,
            };
            text.replace(&format!("{{{name}}}"), value)
        })
    }

    fn contains_value(&self, body: &Value, name: &str) -> bool {
        body.to_string().contains(&self.values[name])
    }

    /// Leaves out the tables that record requests, and the outbox that the server empties by itself.
    async fn hash_tables(&self) -> BTreeMap<String, String> {
        let statement = sqlx::query_as(
            "SELECT tablename::text, md5(query_to_xml(
                 format('SELECT stored::text FROM %I stored ORDER BY 1', tablename), false, false, ''
             )::text)
             FROM pg_tables
             WHERE schemaname = 'public'
               AND tablename NOT IN ('idempotency_keys', 'inbox_changes', 'rate_limit_windows')",
        );
        statement.fetch_all(&self.server.pool).await.unwrap().into_iter().collect()
    }
}
