//! Socket.IO is a tower service, which Actix cannot mount, so hyper serves it on its own port.

mod access;
mod batching_driver;
mod database_events;
mod handlers;
mod payloads;

pub use payloads::SocketSchemas;

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use futures_util::future::BoxFuture;
use hyper::{
    Request,
    body::Incoming,
    header::HeaderValue,
    server::conn::http1,
    service::{Service, service_fn},
};
use hyper_util::rt::{TokioIo, TokioTimer};
use socketioxide::{SocketIo, TransportType, adapter::Emitter, extract::SocketRef, handler::ConnectHandler};
use socketioxide_postgres::{CustomPostgresAdapter, PostgresAdapterConfig, PostgresAdapterCtr};
use sqlx::postgres::PgListener;
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;

use self::batching_driver::BatchingDriver;
use super::writer::MessageWriter;
use crate::state::AppState;

/// Holds 2000 characters, each escaped as a surrogate pair.
const MAX_PACKET_BYTES: usize = 32 * 1024;
const READ_BUFFER_BYTES: usize = 1024;
const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(15);
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(100);
/// The adapter wraps a packet after measuring it, so its default of 8000 overflows a NOTIFY payload.
const MAX_INLINE_BROADCAST_BYTES: usize = 7800;

type Adapter = CustomPostgresAdapter<Emitter, BatchingDriver>;
type Io = SocketIo<Adapter>;
type Socket = SocketRef<Adapter>;

struct SocketContext {
    state: AppState,
    writer: MessageWriter,
}

pub struct SocketServer {
    state: AppState,
    io: Io,
    accept_loop: BoxFuture<'static, ()>,
    database_listener: PgListener,
}

impl SocketServer {
    pub async fn create(state: AppState, listener: std::net::TcpListener) -> anyhow::Result<Self> {
        let adapter_config = PostgresAdapterConfig::new().with_payload_threshold(MAX_INLINE_BROADCAST_BYTES);
        let context = SocketContext { state: state.clone(), writer: MessageWriter::spawn(state.clone()) };
        let (service, io) = SocketIo::builder()
            // Long polling would need every request of a client to reach the same replica.
            .transports([TransportType::Websocket])
            .ws_max_message_size(MAX_PACKET_BYTES)
            .ws_max_frame_size(MAX_PACKET_BYTES)
            .ws_read_buffer_size(READ_BUFFER_BYTES)
            .connect_timeout(HANDSHAKE_TIMEOUT)
            .with_state(Arc::new(context))
            .with_adapter::<Adapter>(PostgresAdapterCtr::new_with_driver(
                BatchingDriver::spawn(state.pool.clone()),
                adapter_config,
            ))
            .build_svc();
        io.ns("/", access::confirm_access.with(access::authenticate_socket))
            .await
            .context("cannot start the Socket.IO adapter")?;
        let service = service_fn(move |request| service.call(copy_request_head(request)));
        listener.set_nonblocking(true)?;
        let database_listener = database_events::subscribe_to_channels(&state).await?;
        let accept_loop = accept_connections(TcpListener::from_std(listener)?, move |stream| {
            let mut builder = http1::Builder::new();
            builder.timer(TokioTimer::new()).header_read_timeout(HANDSHAKE_TIMEOUT);
            tokio::spawn(builder.serve_connection(TokioIo::new(stream), service.clone()).with_upgrades());
        });
        Ok(Self { state, io, accept_loop: Box::pin(accept_loop), database_listener })
    }

    pub fn create_socket_counter(&self) -> impl Fn() -> usize + Send + Sync + use<> {
        let io = self.io.clone();
        // The namespace is gone once the server has closed.
        move || io.of("/").map_or(0, |namespace| namespace.sockets().len())
    }

    pub async fn run(self, shutdown: CancellationToken) -> anyhow::Result<()> {
        tokio::select! {
            () = self.accept_loop => {}
            () = access::close_expired_sockets(&self.state, &self.io) => {}
            () = database_events::forward_events(&self.state, self.database_listener, &self.io) => {}
            () = shutdown.cancelled() => {}
        }
        self.io.close().await;
        Ok(())
    }
}

/// A socket keeps its request's URI and headers, which are slices of hyper's 8 KiB read buffer. With copies of
/// them, that buffer is freed after the upgrade.
fn copy_request_head(mut request: Request<Incoming>) -> Request<Incoming> {
    if let Ok(uri) = request.uri().to_string().parse() {
        *request.uri_mut() = uri;
    }
    for value in request.headers_mut().values_mut() {
        if let Ok(copy) = HeaderValue::from_bytes(value.as_bytes()) {
            *value = copy;
        }
    }
    request
}

async fn accept_connections(listener: TcpListener, serve_connection: impl Fn(TcpStream)) {
    loop {
        match listener.accept().await.and_then(|(stream, _)| stream.set_nodelay(true).map(|()| stream)) {
            Ok(stream) => serve_connection(stream),
            Err(error) => {
                tracing::warn!(%error, "cannot accept a socket connection");
                tokio::time::sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }
}
