//! The FFmpeg command line, and poster frames.

use std::{path::Path, time::Duration};

use tokio::process::Command;

use super::{
    color::build_scale_and_color_filters,
    image::write_thumbnail,
    probe::{INPUT_RESTRICTIONS, VideoProbe},
    process::{Priority, ProcessingError, ProcessingResult, build_command, run_command},
};

const POSTER_MAX_SIDE: i32 = 1280;
const POSTER_TIMEOUT: Duration = Duration::from_secs(60);
const FRAME_FILE_NAME: &str = "frame.png";

pub fn build_ffmpeg_command(directory: &Path, priority: Priority) -> Command {
    let mut command = build_command("ffmpeg", directory, priority);
    command.args(["-nostdin", "-loglevel", "error", "-y"]);
    command
}

pub fn format_milliseconds(milliseconds: i32) -> String {
    format!("{milliseconds}ms")
}

/// Writes the frame at `position_ms` as the thumbnail file of `directory`, and returns its thumbhash.
pub async fn write_poster(
    directory: &Path,
    video_file_name: &str,
    probe: &VideoProbe,
    position_ms: i32,
) -> ProcessingResult<String> {
    let dimensions = probe.dimensions.shrink_to_fit(POSTER_MAX_SIDE, POSTER_MAX_SIDE).round_to_even();
    // Decoding starts at the keyframe before the position, and `tpad` repeats the last frame, so a
    // position after the last frame still yields a picture.
    let filters = format!(
        "tpad=stop_mode=clone:stop=-1,fps=30:start_time=0,{},scale=in_color_matrix=bt709,format=rgb24",
        build_scale_and_color_filters(&probe.video, dimensions)
    );
    let mut command = build_ffmpeg_command(directory, Priority::Request);
    command.args(INPUT_RESTRICTIONS);
    command.args(["-noaccurate_seek", "-ss", &format_milliseconds(position_ms), "-i", video_file_name]);
    command.args(["-map", &format!("0:{}", probe.video.index), "-vf", &filters]);
    command.args(["-frames:v", "1", "-compression_level", "0", FRAME_FILE_NAME]);
    run_command(&mut command, POSTER_TIMEOUT).await?;

    let frame_path = directory.join(FRAME_FILE_NAME);
    if !tokio::fs::try_exists(&frame_path).await? {
        return Err(ProcessingError::Undecodable(format!("no frame decodes at position_ms {position_ms}")));
    }
    let thumbhash = write_thumbnail(directory, FRAME_FILE_NAME, dimensions, POSTER_MAX_SIDE).await?;
    tokio::fs::remove_file(frame_path).await?;
    Ok(thumbhash)
}
