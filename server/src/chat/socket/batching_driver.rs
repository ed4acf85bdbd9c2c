//! The adapter's SQLx driver sends each broadcast in a transaction of its own, and PostgreSQL commits such
//! transactions one at a time. This driver sends all waiting broadcasts with one statement.

use std::time::Duration;

use futures_util::{StreamExt, stream};
use socketioxide_postgres::drivers::{Driver, sqlx::SqlxDriver};
use sqlx::{
    PgPool,
    postgres::{PgListener, PgNotification},
};
use tokio::sync::mpsc;

/// A connection keeps a write buffer as large as its largest batch.
const MAX_BATCH_SIZE: usize = 250;
const MAX_WAITING_COUNT: usize = 2000;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

struct Broadcast {
    channel: String,
    payload: String,
}

#[derive(Clone)]
pub struct BatchingDriver {
    driver: SqlxDriver,
    pool: PgPool,
    queue: mpsc::Sender<Broadcast>,
}

impl BatchingDriver {
    /// The driver's task ends when the last clone is dropped.
    pub fn spawn(pool: PgPool) -> Self {
        let (queue, receiver) = mpsc::channel(MAX_WAITING_COUNT);
        tokio::spawn(send_batches(pool.clone(), receiver));
        Self { driver: SqlxDriver::new(pool.clone()), pool, queue }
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

/// Each call of `recv` tries to reconnect.
async fn receive_broadcast(mut listener: PgListener) -> Option<(PgNotification, PgListener)> {
    loop {
        match listener.recv().await {
            Ok(notification) => return Some((notification, listener)),
            Err(error) => tracing::warn!(%error, "cannot receive the broadcasts of other replicas"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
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

    /// The stream of `SqlxDriver` ends permanently when a database outage outlasts the pool's timeout.
    async fn listen(&self, channels: &[&str]) -> sqlx::Result<Self::NotificationStream> {
        let mut listener = PgListener::connect_with(&self.pool).await?;
        listener.listen_all(channels.iter().copied()).await?;
        Ok(stream::unfold(listener, receive_broadcast).boxed())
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
