use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, AtomicUsize, Ordering::SeqCst},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::wait_until;

/// An SMTP server on loopback that stores what it receives and can simulate an outage.
#[derive(Default)]
pub struct SmtpServer {
    pub url: String,
    is_down: AtomicBool,
    refusal_count: AtomicUsize,
    messages: Mutex<Vec<String>>,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server =
            Arc::new(Self { url: format!("smtp://{}", listener.local_addr().unwrap()), ..Self::default() });
        let accepting_server = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_server.clone().handle_connection(stream));
            }
        });
        server
    }

    pub fn set_down(&self, is_down: bool) {
        self.is_down.store(is_down, SeqCst);
    }

    pub async fn wait_for_refusal(&self) {
        wait_until("a delivery is refused", async || (self.refusal_count.load(SeqCst) > 0).then_some(()))
            .await;
    }

    pub async fn wait_for_message(&self) -> String {
        wait_until("a message arrives", async || self.messages.lock().unwrap().first().cloned()).await
    }

    async fn handle_connection(self: Arc<Self>, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        if self.is_down.load(SeqCst) {
            self.refusal_count.fetch_add(1, SeqCst);
            return writer.write_all(b"421 unavailable\r\n").await;
        }
        writer.write_all(b"220 ready\r\n").await?;
        let mut lines = BufReader::new(reader).lines();
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
