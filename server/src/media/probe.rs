//! Reads the properties of a video file with ffprobe.

use std::{path::Path, time::Duration};

use anyhow::Context;
use serde::Deserialize;

use super::{
    dimensions::Dimensions,
    process::{Priority, ProcessingError, ProcessingResult, build_command, run_command},
};

const PROBE_TIMEOUT: Duration = Duration::from_secs(30);

/// Input options for every uploaded file. Playlist formats and network protocols would let a file
/// make FFmpeg open other files or URLs.
pub const INPUT_RESTRICTIONS: [&str; 4] =
    ["-format_whitelist", "mov,matroska", "-protocol_whitelist", "file"];

pub struct VideoProbe {
    pub duration_ms: i32,
    pub bits_per_second: i64,
    /// The displayed size: after rotation, in square pixels.
    pub dimensions: Dimensions,
    pub video: Stream,
    pub audio: Option<Stream>,
}

/// A stream as ffprobe prints it. A property that the file leaves unspecified is empty or zero.
#[derive(Clone, Default, Deserialize)]
#[serde(default)]
pub struct Stream {
    pub index: u32,
    pub codec_name: String,
    pub pix_fmt: String,
    pub color_range: String,
    pub color_space: String,
    pub color_primaries: String,
    pub color_transfer: String,
    pub r_frame_rate: String,
    pub channels: u32,
    codec_type: String,
    width: i32,
    height: i32,
    sample_aspect_ratio: String,
    disposition: Disposition,
    side_data_list: Vec<SideData>,
}

#[derive(Clone, Default, Deserialize)]
struct Disposition {
    attached_pic: u8,
}

#[derive(Clone, Deserialize)]
struct SideData {
    rotation: Option<f64>,
}

#[derive(Deserialize)]
struct ProbeOutput {
    streams: Vec<Stream>,
    format: Format,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Format {
    duration: String,
    bit_rate: String,
}

pub async fn probe_video(directory: &Path, file_name: &str) -> ProcessingResult<VideoProbe> {
    let mut command = build_command("ffprobe", directory, Priority::Request);
    command.args(["-loglevel", "error", "-print_format", "json", "-show_format", "-show_streams"]);
    command.args(INPUT_RESTRICTIONS).arg(file_name);
    let json = run_command(&mut command, PROBE_TIMEOUT).await?;
    let ProbeOutput { streams, format } = serde_json::from_str(&json).context("invalid ffprobe output")?;

    let video = streams
        .iter()
        .find(|stream| stream.is_moving_picture())
        .ok_or_else(|| ProcessingError::Undecodable("file has no video stream".into()))?;
    // iPhones add a spatial audio stream that FFmpeg has no codec for.
    let audio = streams.iter().find(|stream| stream.codec_type == "audio" && !stream.codec_name.is_empty());
    let duration_seconds: f64 =
        format.duration.parse().map_err(|_| ProcessingError::Undecodable("file has no duration".into()))?;

    Ok(VideoProbe {
        duration_ms: ((duration_seconds * 1000.0).round() as i32).max(1),
        bits_per_second: format.bit_rate.parse().unwrap_or_default(),
        dimensions: video.get_displayed_dimensions(),
        video: video.clone(),
        audio: audio.cloned(),
    })
}

impl Stream {
    pub fn has_square_pixels(&self) -> bool {
        self.get_pixel_aspect_ratio() == 1.0
    }

    fn is_moving_picture(&self) -> bool {
        self.codec_type == "video" && self.disposition.attached_pic == 0 && self.width > 0 && self.height > 0
    }

    fn get_pixel_aspect_ratio(&self) -> f64 {
        let parse_term = |term: &str| term.parse::<f64>().ok().filter(|value| *value > 0.0);
        self.sample_aspect_ratio
            .split_once(':')
            .and_then(|(width, height)| Some(parse_term(width)? / parse_term(height)?))
            .unwrap_or(1.0)
    }

    fn get_displayed_dimensions(&self) -> Dimensions {
        let width = ((f64::from(self.width) * self.get_pixel_aspect_ratio()).round() as i32).max(1);
        let rotation_degrees = self.side_data_list.iter().find_map(|data| data.rotation).unwrap_or_default();
        if rotation_degrees.round().rem_euclid(180.0) == 90.0 {
            Dimensions { width: self.height, height: width }
        } else {
            Dimensions { width, height: self.height }
        }
    }
}
