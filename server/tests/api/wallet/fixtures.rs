//! Wallet operations and ledger assertions, for these tests and those of other features.

use std::sync::Arc;

use serde_json::{Value, json};
use setfolk::{
    orders::audit_escrow,
    wallet::{BankTransferProvider, audit_ledger},
};

use crate::{
    listings::fixtures::{TestMarket, parse_id},
    support::{ApiResponse, TestServer, TestUser, get_id, spawn_test_server_with},
};

pub const BANK_INSTRUCTIONS: &str = "Setfolk Ltd, account 12345678";

/// A market whose top-ups go through the production provider.
pub async fn spawn_bank_transfer_market() -> TestMarket {
    let provider = Arc::new(BankTransferProvider::new(BANK_INSTRUCTIONS.to_owned()));
    let server = spawn_test_server_with(|_, dependencies| dependencies.top_up_provider = provider).await;
    TestMarket::create(server).await
}

impl TestUser {
    pub async fn post_top_up(&self, amount_minor: i64) -> ApiResponse {
        self.post("/wallet/top-ups", json!({ "amountMinor": amount_minor })).await
    }

    pub async fn top_up(&self, amount_minor: i64) -> Value {
        self.post_top_up(amount_minor).await.expect_success()
    }

    pub async fn cancel_top_up(&self, top_up: &Value) -> ApiResponse {
        self.post(&format!("/wallet/top-ups/{}/cancel", get_id(top_up)), json!({})).await
    }

    pub async fn post_withdrawal(&self, amount_minor: i64) -> ApiResponse {
        let bank_details = json!({
            "accountHolder": "Test Holder",
            "bankName": "Example Bank",
            "accountNumber": "87654321",
            "routingCode": "",
        });
        self.post("/wallet/withdrawals", json!({ "amountMinor": amount_minor, "bankDetails": bank_details }))
            .await
    }

    pub async fn get_transfer(&self, transfer: &Value) -> ApiResponse {
        self.get(&format!("/wallet/transfers/{}", get_id(transfer))).await
    }

    pub async fn decide_transfer(&self, transfer: &Value, is_confirmed: bool) -> ApiResponse {
        let body = json!({ "isConfirmed": is_confirmed, "note": "Checked the statement." });
        self.post(&format!("/admin/transfers/{}/decision", get_id(transfer)), body).await
    }

    pub async fn get_wallet(&self) -> Value {
        self.get("/wallet").await.expect_success()
    }

    pub async fn get_balance(&self) -> i64 {
        self.get_wallet().await["balanceMinor"].as_i64().unwrap()
    }
}

impl TestServer {
    /// Describes each transfer of `subject`, oldest first, as "payment: wallet -105, escrow 105".
    pub async fn describe_ledger_transfers(&self, subject: &Value) -> Vec<String> {
        let statement = sqlx::query_scalar(
            "SELECT txn_type || ': ' || string_agg(account || ' ' || total, ', ' ORDER BY sign(total), account)
             FROM (SELECT transfer_id, txn_type, account, sum(amount_minor) AS total FROM ledger_entries
                   WHERE subject_id = $1 GROUP BY transfer_id, txn_type, account) totals
             GROUP BY transfer_id, txn_type ORDER BY transfer_id",
        );
        statement.bind(parse_id(subject)).fetch_all(&self.pool).await.unwrap()
    }

    pub async fn list_ledger_problems(&self) -> Vec<String> {
        [audit_ledger(&self.pool).await.unwrap(), audit_escrow(&self.pool).await.unwrap()].concat()
    }
}

/// Returns the statuses in ascending order.
pub fn sort_statuses(responses: &[ApiResponse]) -> Vec<u16> {
    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    statuses
}
