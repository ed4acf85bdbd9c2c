use serde_json::{Value, json};

use crate::support::{PASSWORD, TestServer, TestUser};

impl TestUser {
    /// Returns whether the account was erased at once.
    pub async fn delete_account(&self) -> bool {
        let response = self.post("/me/deletion", json!({ "currentPassword": PASSWORD })).await;
        response.expect_success()["isErased"].as_bool().unwrap()
    }

    pub async fn export_data(&self) -> Value {
        self.get("/me/export").await.expect_success()
    }

    /// Withdraws the whole balance to an account of `account_holder`, and returns the pending transfer.
    pub async fn withdraw_balance(&self, account_holder: &str) -> Value {
        let bank_details = json!({
            "accountHolder": account_holder,
            "bankName": "Example Bank",
            "accountNumber": "87654321",
            "routingCode": "",
        });
        let body = json!({ "amountMinor": self.get_balance().await, "bankDetails": bank_details });
        self.post("/wallet/withdrawals", body).await.expect_success()
    }
}

impl TestServer {
    /// Returns "schema.table.column" for each column, of any type and in any table, that contains `text`.
    pub async fn find_columns_containing(&self, text: &str) -> Vec<String> {
        let statement = sqlx::query_scalar(
            "SELECT concat_ws('.', table_schema, table_name, column_name) AS name
             FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
             WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')
               AND xpath_exists('//found', query_to_xml(
                   format(
                       'SELECT true AS found FROM %I.%I WHERE %s ILIKE %L LIMIT 1', table_schema, table_name,
                       format(CASE data_type WHEN 'bytea' THEN 'encode(%I, ''escape'')' ELSE '%I::text' END, column_name),
                       '%' || $1 || '%'
                   ),
                   false, false, ''
               ))
             ORDER BY name",
        );
        statement.bind(text).fetch_all(&self.pool).await.unwrap()
    }
}
