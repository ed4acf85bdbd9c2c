use std::{
    fs,
    net::TcpListener,
    os::unix::{
        fs::{MetadataExt, chown},
        process::CommandExt,
    },
    path::PathBuf,
    process::Command,
};

use tempfile::TempDir;

/// Below every system's ephemeral ports, so that no other test takes the port while the cluster is down.
const PORT_RANGE: std::ops::Range<u16> = 20_000..32_000;

/// A PostgreSQL server of one test's own, in a temporary directory.
pub struct PostgresCluster {
    pub url: String,
    port: u16,
    directory: TempDir,
}

impl PostgresCluster {
    pub async fn create() -> Self {
        let directory = TempDir::new().unwrap();
        // PostgreSQL refuses to run as root. Its programs run as the directory's owner.
        if directory.path().metadata().unwrap().uid() == 0 {
            let user_id = read_output("id", &["-u", "nobody"]).unwrap().parse().unwrap();
            chown(&directory, Some(user_id), None).unwrap();
        }
        let port = find_free_port();
        let cluster = Self { url: format!("postgres://setfolk@127.0.0.1:{port}/postgres"), port, directory };
        let options = ["--username=setfolk", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"];
        cluster.run_program("initdb", &options).await;
        cluster.start().await;
        cluster
    }

    pub async fn start(&self) {
        // A crash of PostgreSQL, unlike one of the machine, loses nothing that fsync would have kept.
        let settings = format!("--options=-h 127.0.0.1 -p {} -k '' -c fsync=off", self.port);
        self.run_program("pg_ctl", &["start", "--wait", "--log=postgres.log", &settings]).await;
    }

    /// Ends every process without a checkpoint, so the next start recovers from the write-ahead log.
    pub async fn crash(&self) {
        self.run_program("pg_ctl", &["stop", "--mode=immediate"]).await;
    }

    async fn run_program(&self, program: &str, arguments: &[&str]) {
        let output = tokio::process::Command::from(self.build_command(program, arguments)).output().await;
        let output = output.unwrap_or_else(|error| {
            panic!("cannot run {program} ({error}); install PostgreSQL's server programs or add them to PATH")
        });
        let log = fs::read_to_string(self.directory.path().join("postgres.log")).unwrap_or_default();
        assert!(output.status.success(), "{program} failed: {output:?}\n{log}");
    }

    fn build_command(&self, program: &str, arguments: &[&str]) -> Command {
        let directory = self.directory.path();
        let mut command = Command::new(find_program(program));
        command.args(arguments).current_dir(directory).uid(directory.metadata().unwrap().uid());
        // On macOS, the server does not start without LC_ALL.
        command.env("PGDATA", directory.join("data")).env("LC_ALL", "C");
        command
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        // This fails if the cluster is already down.
        self.build_command("pg_ctl", &["stop", "--mode=immediate"]).output().ok();
    }
}

/// Debian keeps the server programs off `PATH`.
fn find_program(name: &str) -> PathBuf {
    let path = read_output("pg_config", &["--bindir"]).map(|directory| PathBuf::from(directory).join(name));
    path.filter(|path| path.exists()).unwrap_or_else(|| name.into())
}

fn find_free_port() -> u16 {
    let mut ports = std::iter::repeat_with(|| rand::random_range(PORT_RANGE));
    ports.find(|port| TcpListener::bind(("127.0.0.1", *port)).is_ok()).unwrap()
}

fn read_output(program: &str, arguments: &[&str]) -> Option<String> {
    let output = Command::new(program).args(arguments).output().ok()?;
    Some(String::from_utf8(output.stdout).ok()?.trim().to_owned())
}
