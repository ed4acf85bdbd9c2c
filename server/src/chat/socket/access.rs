//! A socket stays open only while its access token, its login session and its user are valid.
//! It joins two rooms, named by its user's id and its login session's id.

use std::{sync::Arc, time::Duration};

use serde_json::json;
use socketioxide::extract::{State, TryData};

use super::{Io, Socket, SocketContext, handlers, payloads::SocketHandshake};
use crate::{
    accounts::{AuthenticatedAccount, authenticate_token},
    error::{ApiError, ApiResult},
    http::ClientAddress,
    state::AppState,
};

const EXPIRY_CHECK_INTERVAL: Duration = Duration::from_secs(1);

type HandshakeData = TryData<SocketHandshake>;

/// Runs before the client is told that it is connected, so that its first event finds a handler.
pub async fn authenticate_socket(
    socket: Socket,
    handshake: HandshakeData,
    State(context): State<Arc<SocketContext>>,
) -> Result<(), String> {
    let account = authenticate_handshake(&context.state, handshake)
        .await
        .map_err(|error| json!(error)["code"].as_str().unwrap_or_default().to_owned())?;
    socket.extensions.insert(account);
    socket.join([account.id.to_string(), account.session_id.to_string()]);
    socket.on("message:send", handlers::handle_send_message);
    socket.on("message:read", handlers::handle_mark_read);
    Ok(())
}

/// A revocation announced during the handshake found no socket to close, so access is checked once more.
pub async fn confirm_access(
    socket: Socket,
    handshake: HandshakeData,
    State(context): State<Arc<SocketContext>>,
) {
    if authenticate_handshake(&context.state, handshake).await.is_err() {
        close_socket(socket);
    }
}

async fn authenticate_handshake(
    state: &AppState,
    TryData(handshake): HandshakeData,
) -> ApiResult<AuthenticatedAccount> {
    let handshake = handshake.map_err(|_| ApiError::unauthenticated("the handshake has no token"))?;
    let account = authenticate_token(state, &handshake.token).await?;
    account.require_active_user()?;
    Ok(account)
}

/// Fails once the socket's access token has expired.
pub fn get_socket_account(state: &AppState, socket: &Socket) -> ApiResult<AuthenticatedAccount> {
    let account = socket.extensions.get::<AuthenticatedAccount>();
    account
        .filter(|account| account.token_expires_at > state.clock.now())
        .ok_or_else(|| ApiError::unauthenticated("the socket's access token has expired"))
}

/// `None` unless a trusted proxy forwarded it: the peer's address is the proxy's, which all users share.
pub fn read_client_address(state: &AppState, socket: &Socket) -> Option<ClientAddress> {
    let header_values = socket.req_parts().headers.get_all("x-forwarded-for").iter();
    ClientAddress::from_forwarded_headers(
        header_values.filter_map(|value| value.to_str().ok()),
        state.config.trusted_proxy_count,
    )
}

/// One periodic pass follows the injected clock, and needs no timer task for each socket.
pub async fn close_expired_sockets(state: &AppState, io: &Io) {
    loop {
        tokio::time::sleep(EXPIRY_CHECK_INTERVAL).await;
        let sockets = io.sockets().into_iter();
        sockets.filter(|socket| get_socket_account(state, socket).is_err()).for_each(close_socket);
    }
}

/// Disconnecting fails while the send buffer is full. Without its account, the next periodic pass retries.
pub fn close_socket(socket: Socket) {
    socket.extensions.remove::<AuthenticatedAccount>();
    socket.leave_all();
    socket.disconnect().ok();
}
