use std::{
    io,
    net::SocketAddr,
    sync::{Arc, Mutex},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};
use tokio_rustls::TlsAcceptor;

use super::wait_until;

/// The server refuses mail for this local part.
pub const UNKNOWN_MAILBOX: &str = "unknown";

#[derive(Clone)]
pub enum SmtpSecurity {
    Cleartext,
    StartTls(TlsAcceptor),
    ImplicitTls(TlsAcceptor),
}

#[derive(Clone, Copy)]
pub enum SmtpStatus {
    Up,
    /// Closes each connection, old or new, without a reply.
    Down,
    /// Keeps each new connection open and never replies.
    Unresponsive,
}

#[derive(Clone, Debug, PartialEq)]
pub struct SmtpLogin {
    pub command: String,
    pub is_encrypted: bool,
}

/// An SMTP server on loopback that stores what it receives and can simulate an outage.
pub struct SmtpServer {
    pub address: SocketAddr,
    /// Without credentials or TLS.
    pub url: String,
    security: SmtpSecurity,
    status: Mutex<SmtpStatus>,
    logins: Mutex<Vec<SmtpLogin>>,
    messages: Mutex<Vec<String>>,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        Self::start_with(SmtpSecurity::Cleartext).await
    }

    pub async fn start_with(security: SmtpSecurity) -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let server = Arc::new(Self {
            address,
            url: format!("smtp://{address}"),
            security,
            status: Mutex::new(SmtpStatus::Up),
            logins: Mutex::default(),
            messages: Mutex::default(),
        });
        let accepting_server = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_server.clone().handle_connection(stream));
            }
        });
        server
    }

    pub fn set_status(&self, status: SmtpStatus) {
        *self.status.lock().unwrap() = status;
    }

    pub fn list_logins(&self) -> Vec<SmtpLogin> {
        self.logins.lock().unwrap().clone()
    }

    /// Returns the headers and body of each message to `recipient`.
    pub fn list_messages(&self, recipient: &str) -> Vec<String> {
        let header = format!("To: {recipient}\n");
        self.messages.lock().unwrap().iter().filter(|message| message.contains(&header)).cloned().collect()
    }

    pub async fn wait_for_message(&self, recipient: &str) -> String {
        wait_until("a message arrives", async || self.list_messages(recipient).pop()).await
    }

    fn get_status(&self) -> SmtpStatus {
        *self.status.lock().unwrap()
    }

    async fn handle_connection(self: Arc<Self>, mut stream: TcpStream) -> io::Result<()> {
        const GREETING: &[u8] = b"220 ready\r\n";
        match (self.get_status(), &self.security) {
            (SmtpStatus::Down, _) => Ok(()),
            (SmtpStatus::Unresponsive, _) => std::future::pending().await,
            (SmtpStatus::Up, SmtpSecurity::ImplicitTls(acceptor)) => {
                let mut stream = acceptor.accept(stream).await?;
                stream.write_all(GREETING).await?;
                self.answer_commands(stream, true).await
            }
            (SmtpStatus::Up, security) => {
                stream.write_all(GREETING).await?;
                self.answer_commands(&mut stream, false).await?;
                let SmtpSecurity::StartTls(acceptor) = security else { return Ok(()) };
                self.answer_commands(acceptor.accept(stream).await?, true).await
            }
        }
    }

    /// Returns after STARTTLS, or when the connection ends. Offers to authenticate without TLS too.
    async fn answer_commands(
        &self,
        stream: impl AsyncRead + AsyncWrite + Unpin,
        is_encrypted: bool,
    ) -> io::Result<()> {
        let offers_start_tls = !is_encrypted && matches!(self.security, SmtpSecurity::StartTls(_));
        let mut lines = BufReader::new(stream).lines();
        while let Some(command) = lines.next_line().await? {
            let reply = match command.split(' ').next().unwrap_or_default() {
                _ if matches!(self.get_status(), SmtpStatus::Down) => break,
                "EHLO" if offers_start_tls => "250-hello\r\n250-STARTTLS\r\n250 AUTH PLAIN\r\n",
                "EHLO" => "250-hello\r\n250 AUTH PLAIN\r\n",
                "STARTTLS" => return lines.get_mut().write_all(b"220 ready\r\n").await,
                "AUTH" => {
                    self.logins.lock().unwrap().push(SmtpLogin { command: command.clone(), is_encrypted });
                    "235 authenticated\r\n"
                }
                "RCPT" if command.contains(UNKNOWN_MAILBOX) => "550 no such mailbox\r\n",
                "DATA" => {
                    lines.get_mut().write_all(b"354 continue\r\n").await?;
                    let mut message = String::new();
                    while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                        message += &format!("{line}\n");
                    }
                    self.messages.lock().unwrap().push(message);
                    "250 ok\r\n"
                }
                _ => "250 ok\r\n",
            };
            lines.get_mut().write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
