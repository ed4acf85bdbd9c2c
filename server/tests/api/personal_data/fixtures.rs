use std::collections::BTreeSet;

use serde_json::{Value, json};

use crate::support::{PASSWORD, TestServer, TestUser};

/// Queues between replicas, which the server empties by itself.
pub const TRANSIENT_TABLES: [&str; 2] = ["inbox_changes", "socket_io_attachments"];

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

    /// Returns the sorted names of the application's permanent tables that contain `text`.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let columns = self.find_columns_containing(text).await;
        let tables = columns.iter().filter_map(|column| column.strip_prefix("public.")?.split('.').next());
        let tables = tables.filter(|table| !TRANSIENT_TABLES.contains(table));
        tables.collect::<BTreeSet<_>>().into_iter().map(str::to_owned).collect()
    }

    /// Returns each distinct lower-case match of `pattern` in the text, array and JSON columns that a request fills.
    pub async fn find_stored_matches(&self, pattern: &str) -> Vec<String> {
        let statement = sqlx::query_scalar(
            "SELECT DISTINCT (regexp_matches(lower(query_to_xml(
                 format('SELECT %I::text FROM %I', column_name, table_name), false, false, ''
             )::text), $1, 'g'))[1]
             FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
             WHERE table_type = 'BASE TABLE' AND table_schema = 'public' AND udt_name IN ('text', '_text', 'jsonb')
               AND column_name NOT LIKE 'search%'",
        );
        statement.bind(pattern).fetch_all(&self.pool).await.unwrap()
    }

    /// Returns the sorted keys that have a directory of files.
    pub fn list_stored_media_keys(&self) -> Vec<String> {
        let list_entries = |directory| std::fs::read_dir(directory).unwrap().map(Result::unwrap);
        let shards = list_entries(self.media_directory.path().to_owned());
        let directories = shards.flat_map(|shard| list_entries(shard.path()));
        let mut keys: Vec<String> =
            directories.map(|entry| entry.file_name().into_string().unwrap()).collect();
        keys.sort();
        keys
    }

    /// Returns the sorted keys of the uploads that other accounts than `user` have and that are still served.
    pub async fn list_media_keys_of_others(&self, user: &TestUser) -> Vec<String> {
        let statement = sqlx::query_scalar(
            "SELECT key::text FROM media WHERE owner_id <> $1 AND (expires_at IS NULL OR expires_at > $2)
             ORDER BY 1",
        );
        statement.bind(user.id).bind(self.state.clock.now()).fetch_all(&self.pool).await.unwrap()
    }
}
