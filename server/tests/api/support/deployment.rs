use std::{net::SocketAddr, process::ExitStatus, sync::Arc};

use setfolk::gazetteer::BUNDLED_EXTRACT;
use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};

use super::{
    ServerProcess, SmtpServer, TestServer,
    process::{ListeningAddresses, build_process_settings},
    server::Settings,
};

/// The production binary in the position of a `TestServer`. It takes over that server's database and media
/// directory, and receives the connections to its ports, so the test's users and fixtures work across restarts.
pub struct Deployment {
    pub smtp: Arc<SmtpServer>,
    /// The environment of the next start.
    pub settings: Settings,
    process: Option<ServerProcess>,
    addresses: watch::Sender<Option<ListeningAddresses>>,
}

impl Deployment {
    /// Stops `server` and starts the binary.
    pub async fn take_over(server: &mut TestServer) -> Self {
        Self::take_over_with(server, SmtpServer::start().await, &[]).await
    }

    pub async fn take_over_with(
        server: &mut TestServer,
        smtp: Arc<SmtpServer>,
        extra_settings: &[(&'static str, &str)],
    ) -> Self {
        server.stop().await;
        server.clock.set_time(chrono::Utc::now());
        // Importing the gazetteer takes seconds, and the database has the cities that tests use.
        let statement = sqlx::query("INSERT INTO gazetteer_version VALUES ($1)");
        statement.bind(BUNDLED_EXTRACT.version).execute(&server.pool).await.unwrap();

        let mut settings =
            build_process_settings(&server.database.url, server.media_directory.path(), &smtp.url);
        settings.insert("PUBLIC_URL", server.client.base_url.clone());
        settings.extend(extra_settings.iter().map(|(name, value)| (*name, (*value).to_owned())));
        let (addresses, receiver) = watch::channel(None);
        forward_connections(&server.listeners.http, receiver.clone(), |addresses| addresses.http);
        forward_connections(&server.listeners.socket, receiver, |addresses| addresses.socket);
        let mut deployment = Self { smtp, settings, process: None, addresses };
        deployment.start().await;
        deployment
    }

    pub async fn start(&mut self) {
        self.start_process("").await;
    }

    /// A full volume needs root to mount, so a file size limit makes the writes fail instead.
    pub async fn start_with_full_disk(&mut self) {
        self.start_process("trap '' XFSZ; ulimit -f 1").await;
    }

    pub async fn kill(&mut self) {
        self.stop_process("KILL").await;
    }

    pub async fn terminate(&mut self) -> ExitStatus {
        self.stop_process("TERM").await
    }

    pub fn get_process(&self) -> &ServerProcess {
        self.process.as_ref().unwrap()
    }

    async fn start_process(&mut self, shell_setup: &str) {
        let process = ServerProcess::spawn_with(&self.settings, shell_setup).await;
        self.addresses.send_replace(Some(process.addresses));
        self.process = Some(process);
    }

    async fn stop_process(&mut self, signal_name: &str) -> ExitStatus {
        self.addresses.send_replace(None);
        self.process.take().unwrap().stop(signal_name).await
    }
}

/// Closes each connection that arrives while no process runs.
fn forward_connections(
    listener: &std::net::TcpListener,
    addresses: watch::Receiver<Option<ListeningAddresses>>,
    select_address: fn(ListeningAddresses) -> SocketAddr,
) {
    listener.set_nonblocking(true).unwrap();
    let listener = TcpListener::from_std(listener.try_clone().unwrap()).unwrap();
    tokio::spawn(async move {
        while let Ok((mut client_stream, _)) = listener.accept().await {
            let Some(address) = addresses.borrow().map(select_address) else { continue };
            tokio::spawn(async move {
                copy_bidirectional(&mut client_stream, &mut TcpStream::connect(address).await?).await
            });
        }
    });
}
