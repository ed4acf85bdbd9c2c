//! The adapter's SQLx driver sends each broadcast in a transaction of its own, and PostgreSQL commits such
//! transactions one at a time. This driver sends all waiting broadcasts with one statement.

use std::time::Duration;

use socketioxide_postgres::drivers::{Driver, sqlx::SqlxDriver};
use sqlx::PgPool;
use tokio::sync::mpsc;

/// A connection keeps a write buffer as large as its largest batch.
const MAX_BATCH_SIZE: usize = 250;
const MAX_WAITING_COUNT: usize = 2000;

struct Broadcast {
    channel: String,
    payload: String,
}

#[derive(Clone)]
pub struct BatchingDriver {
    driver: SqlxDriver,
    queue: mpsc::Sender<Broadcast>,
}

impl BatchingDriver {
    /// The driver's task ends when the last clone is dropped.
    pub fn spawn(pool: PgPool) -> Self {
        let (queue, receiver) = mpsc::channel(MAX_WAITING_COUNT);
        tokio::spawn(send_batches(pool.clone(), receiver));
        Self { driver: SqlxDriver::new(pool), queue }
    }
}

async fn send_batches(pool: PgPool, mut receiver: mpsc::Receiver<Broadcast>) {
    let mut broadcasts = Vec::new();
    while receiver.recv_many(&mut broadcasts, MAX_BATCH_SIZE).await > 0 {
        let (channels, payloads): (Vec<_>, Vec<_>) =
            broadcasts.drain(..).map(|broadcast| (broadcast.channel, broadcast.payload)).unzip();
        let statement = sqlx::query!(
            "SELECT count(pg_notify(channel, payload))
             FROM unnest($1::text[], $2::text[]) AS broadcast (channel, payload)",
            &channels,
            &payloads,
        );
        if let Err(error) = statement.fetch_one(&pool).await {
            tracing::warn!(broadcast_count = payloads.len(), %error, "cannot broadcast to other replicas");
        }
    }
}

impl Driver for BatchingDriver {
    type Error = sqlx::Error;
    type Notification = <SqlxDriver as Driver>::Notification;
    type NotificationStream = <SqlxDriver as Driver>::NotificationStream;

    /// Returns once the broadcast is queued, so that this replica's sockets do not wait for the database.
    async fn notify(&self, channel: &str, payload: &str) -> sqlx::Result<()> {
        let broadcast = Broadcast { channel: channel.to_owned(), payload: payload.to_owned() };
        self.queue.send(broadcast).await.map_err(|_| sqlx::Error::WorkerCrashed)
    }

    async fn init(&self, table: &str) -> sqlx::Result<()> {
        self.driver.init(table).await
    }

    async fn listen(&self, channels: &[&str]) -> sqlx::Result<Self::NotificationStream> {
        self.driver.listen(channels).await
    }

    async fn push_attachment(&self, table: &str, attachment: &[u8]) -> sqlx::Result<i64> {
        self.driver.push_attachment(table, attachment).await
    }

    async fn get_attachment(&self, table: &str, id: i64) -> sqlx::Result<Vec<u8>> {
        self.driver.get_attachment(table, id).await
    }

    async fn cleanup_attachments(&self, table: &str, interval: Duration) -> sqlx::Result<()> {
        self.driver.cleanup_attachments(table, interval).await
    }

    async fn close(&self, channels: &[&str]) -> sqlx::Result<()> {
        self.driver.close(channels).await
    }
}
