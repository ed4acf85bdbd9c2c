//! Revocations and inbox changes reach every replica through NOTIFY, so other features know nothing of sockets.

use std::time::Duration;

use sqlx::postgres::{PgListener, PgNotification};

use super::{Io, access::close_socket};
use crate::{notifications::INBOX_CHANGED_CHANNEL, state::AppState};

/// Its payload is the id of a login session or a user.
const ACCESS_REVOKED_CHANNEL: &str = "access_revoked";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

pub async fn subscribe_to_channels(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen_all([ACCESS_REVOKED_CHANNEL, INBOX_CHANGED_CHANNEL]).await?;
    Ok(listener)
}

pub async fn forward_events(state: &AppState, mut listener: PgListener, io: &Io) {
    loop {
        while let Ok(Some(event)) = listener.try_recv().await {
            forward_event(io, &event);
        }
        tracing::warn!("lost the database connection that receives socket events");
        listener = resubscribe_to_channels(state).await;
        // Events were missed. Each client authenticates again when it reconnects, and fetches what changed.
        io.sockets().into_iter().for_each(close_socket);
    }
}

async fn resubscribe_to_channels(state: &AppState) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = subscribe_to_channels(state).await {
            return listener;
        }
    }
}

fn forward_event(io: &Io, event: &PgNotification) {
    let rooms: Vec<String> = event.payload().split(',').map(str::to_owned).collect();
    for socket in io.to(rooms).sockets() {
        if event.channel() == ACCESS_REVOKED_CHANNEL {
            close_socket(socket);
        } else {
            // A client that cannot take the event fetches its inbox when it reconnects.
            socket.emit("notification:changed", &()).ok();
        }
    }
}
