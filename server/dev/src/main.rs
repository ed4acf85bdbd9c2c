//! The development server: the real server with stand-ins, and a default for every setting.

use std::sync::Arc;

use clap::{Arg, ArgAction, Args, Command, FromArgMatches};
use setfolk::{
    config::Config,
    gazetteer::prepare_gazetteer,
    logging::initialize_logging,
    server::{Listeners, start_server},
    wallet::BankTransferProvider,
};
use setfolk_dev::create_dev_dependencies;
use sqlx::{Postgres, migrate::MigrateDatabase};

const LOCAL_ORIGIN: &str = "http://localhost";
const BANK_DETAILS: &str = "Setfolk Ltd\nExample Bank\nAccount 12345678\nRouting 000000000";
const DEFAULT_SETTINGS: [(&str, &str); 6] = [
    ("database_url", "postgres://localhost/setfolk"),
    ("public_url", LOCAL_ORIGIN),
    ("secret_key", "development-secret-key-never-for-production"),
    ("media_directory", ".dev-data/media"),
    ("mail_from", "Setfolk <no-reply@setfolk.example>"),
    ("support_email", "support@setfolk.example"),
];

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging("warn,setfolk_dev=info");
    let arguments = build_command().get_matches();
    let mut config = Config::from_arg_matches(&arguments)?;
    let listeners = Listeners::bind(&config)?;
    if config.public_url == LOCAL_ORIGIN {
        config.public_url = format!("{LOCAL_ORIGIN}:{}", listeners.http.local_addr()?.port());
    }
    if config.public_socket_url.is_none() {
        // No reverse proxy joins the two ports, so the socket is on the API's host at its own port.
        let host = config.public_url.rsplit_once(':').map_or(LOCAL_ORIGIN, |(host, _)| host);
        config.public_socket_url = Some(format!("{host}:{}", listeners.socket.local_addr()?.port()));
    }
    if !Postgres::database_exists(&config.database.database_url).await? {
        Postgres::create_database(&config.database.database_url).await?;
    }
    prepare_gazetteer(&config.database).await?;
    let executable_path = std::env::current_exe()?.with_file_name("setfolk");
    let mut dependencies = create_dev_dependencies(Arc::default(), Arc::default(), executable_path);
    if arguments.get_flag("bank_transfer") {
        dependencies.top_up_provider = Arc::new(BankTransferProvider::new(BANK_DETAILS.to_owned()));
    }
    start_server(config, listeners, dependencies).await?.run_until_signal().await
}

fn build_command() -> Command {
    let bank_transfer_flag = Arg::new("bank_transfer")
        .long("bank-transfer")
        .env("BANK_TRANSFER")
        .action(ArgAction::SetTrue)
        .help("Tops up by bank transfer, as production does");
    let command = Config::augment_args(Command::new("setfolk-dev")).arg(bank_transfer_flag);
    DEFAULT_SETTINGS.into_iter().fold(command, |command, (name, value)| {
        command.mut_arg(name, |argument| argument.required(false).default_value(value))
    })
}
