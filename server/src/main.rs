use std::{path::PathBuf, sync::Arc};

use anyhow::ensure;
use clap::{Args, Parser};
use setfolk::{
    clock::SystemClock,
    config::{Config, DatabaseConfig},
    database::connect_pool,
    gazetteer::{import_address_file, prepare_gazetteer},
    logging::initialize_logging,
    mail::{SmtpConfig, SmtpMailer},
    openapi::build_openapi_document,
    orders::audit_escrow,
    screenplay::{ScreenplayParser, parse_standard_input},
    server::{Dependencies, Listeners, start_server},
    users::set_moderator_role,
    wallet::{BankTransferProvider, audit_ledger},
};

/// The Setfolk server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrates the database, then serves the API and runs background jobs.
    Serve(Box<ServeArguments>),
    /// Prints the OpenAPI document.
    PrintOpenapi,
    /// Prints the scenes and characters of the screenplay on standard input as JSON.
    ParseScreenplay,
    /// Adds the street addresses of an OpenAddresses CSV file to the gazetteer.
    ImportAddresses {
        csv_path: PathBuf,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Gives the moderator role to an account that has a profile.
    GrantModerator(RoleArguments),
    /// Takes the moderator role away, from the account's next request.
    RevokeModerator(RoleArguments),
    /// Checks the ledger, balances and escrow against each other. Prints each discrepancy, and fails if there is one.
    AuditLedger(DatabaseConfig),
}

#[derive(Args)]
struct RoleArguments {
    /// The account's email address.
    email: String,

    #[command(flatten)]
    database: DatabaseConfig,
}

#[derive(Args)]
struct ServeArguments {
    #[command(flatten)]
    config: Config,

    #[command(flatten)]
    smtp: SmtpConfig,

    /// The bank account to which users send top-ups, as they should read it.
    #[arg(long, env)]
    bank_transfer_details: String,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging("info,sqlx=warn");
    match Command::parse() {
        Command::Serve(arguments) => serve(*arguments).await,
        Command::ImportAddresses { csv_path, database } => import_address_file(&database, &csv_path).await,
        Command::GrantModerator(arguments) => change_moderator_role(arguments, true).await,
        Command::RevokeModerator(arguments) => change_moderator_role(arguments, false).await,
        Command::AuditLedger(database) => print_ledger_audit(&database).await,
        Command::ParseScreenplay => parse_standard_input(),
        Command::PrintOpenapi => {
            println!("{:#}", build_openapi_document()?);
            Ok(())
        }
    }
}

async fn serve(arguments: ServeArguments) -> anyhow::Result<()> {
    let ServeArguments { config, smtp, bank_transfer_details } = arguments;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&smtp, config.mail_from.clone())?),
        top_up_provider: Arc::new(BankTransferProvider::new(bank_transfer_details)),
        screenplay_parser: Arc::new(ScreenplayParser::new(std::env::current_exe()?)),
        extra_routes: Arc::new(|_| {}),
        response_headers: Vec::new(),
    };
    let listeners = Listeners::bind(&config)?;
    config.validate()?;
    prepare_gazetteer(&config.database).await?;
    start_server(config, listeners, dependencies).await?.run_until_signal().await
}

async fn change_moderator_role(arguments: RoleArguments, is_moderator: bool) -> anyhow::Result<()> {
    let RoleArguments { email, database } = arguments;
    let pool = connect_pool(&database.database_url, database.database_pool_size).await?;
    let has_profile = set_moderator_role(&pool, &email, is_moderator).await?;
    ensure!(
        has_profile,
        "no account with a profile has the email {email}; sign up and finish onboarding first"
    );
    println!("{email} is {}", if is_moderator { "a moderator" } else { "not a moderator" });
    Ok(())
}

async fn print_ledger_audit(database: &DatabaseConfig) -> anyhow::Result<()> {
    let pool = connect_pool(&database.database_url, database.database_pool_size).await?;
    let discrepancies = [audit_ledger(&pool).await?, audit_escrow(&pool).await?].concat();
    for discrepancy in &discrepancies {
        println!("{discrepancy}");
    }
    ensure!(discrepancies.is_empty(), "the audit failed; discrepancy count: {}", discrepancies.len());
    println!("The ledger is consistent.");
    Ok(())
}
