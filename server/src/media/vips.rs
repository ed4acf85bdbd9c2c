//! The libvips command line.

use std::{path::Path, time::Duration};

use anyhow::Context;
use tokio::process::Command;

use super::{
    dimensions::Dimensions,
    process::{Priority, ProcessingResult, build_command, run_command},
};

const VIPS_TIMEOUT: Duration = Duration::from_secs(60);

/// Runs libvips on the files of one directory.
pub struct Vips<'a> {
    directory: &'a Path,
    is_input_trusted: bool,
}

/// The output of `vipsheader --all`.
pub struct ImageHeader(String);

impl<'a> Vips<'a> {
    /// Disables the loaders that libvips has not hardened (SVG, PDF, ImageMagick and its native format).
    pub fn for_uploads(directory: &'a Path) -> Self {
        Self { directory, is_input_trusted: false }
    }

    pub fn for_generated_files(directory: &'a Path) -> Self {
        Self { directory, is_input_trusted: true }
    }

    pub async fn run_operation(&self, arguments: &[&str]) -> ProcessingResult<()> {
        run_command(self.build_command("vips").args(arguments), VIPS_TIMEOUT).await?;
        Ok(())
    }

    /// Reads the header without decoding pixels.
    pub async fn read_header(&self, file_name: &str) -> ProcessingResult<ImageHeader> {
        let mut command = self.build_command("vipsheader");
        run_command(command.args(["--all", file_name]), VIPS_TIMEOUT).await.map(ImageHeader)
    }

    fn build_command(&self, program: &str) -> Command {
        let mut command = build_command(program, self.directory, Priority::Request);
        // libvips spills large decoded images to TMPDIR.
        command.env("TMPDIR", ".");
        if self.is_input_trusted {
            command.env_remove("VIPS_BLOCK_UNTRUSTED");
        } else {
            command.env("VIPS_BLOCK_UNTRUSTED", "1");
        }
        command
    }
}

impl ImageHeader {
    /// Built-in fields precede the file's own metadata, so the first match cannot come from the file.
    pub fn get_integer(&self, field: &str) -> anyhow::Result<i32> {
        let prefix = format!("{field}: ");
        let value = self.0.lines().find_map(|line| line.strip_prefix(&prefix)?.parse().ok());
        value.with_context(|| format!("vipsheader printed no integer field {field}"))
    }

    pub fn get_dimensions(&self) -> anyhow::Result<Dimensions> {
        Ok(Dimensions { width: self.get_integer("width")?, height: self.get_integer("height")? })
    }
}
