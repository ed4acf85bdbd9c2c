//! Turns a clip or photos and an edit into an H.264/AAC MP4 with a cover.

use std::{
    path::{Path, PathBuf},
    time::Duration,
};

use tokio::process::Command;

use super::{
    filters::{
        SLIDE_DURATION_MS, build_clip_graph, build_slideshow_graph, build_title_card_graph, calculate_frame,
    },
    models::{TrimRange, VideoEdit},
    title_card::render_title_card,
};
use crate::media::{
    color::is_standard_color,
    dimensions::Dimensions,
    ffmpeg::{build_ffmpeg_command, format_milliseconds, write_poster},
    probe::{INPUT_RESTRICTIONS, VideoProbe, probe_video},
    process::{Priority, ProcessingError, ProcessingResult, run_command},
    storage::{DISPLAY_FILE_NAME, SOURCE_FILE_NAME, VIDEO_FILE_NAME},
    vips::Vips,
};

const BASE_TIMEOUT: Duration = Duration::from_secs(120);
const TIMEOUT_PER_OUTPUT_DURATION: u32 = 10;
const MAX_REMUX_BITS_PER_SECOND: i64 = 20_000_000;
/// A phone and ffprobe disagree on a clip's duration by up to a frame.
const UNTRIMMED_TOLERANCE_MS: i32 = 33;
/// FFmpeg succeeds on a truncated source, so an output that is shorter by more than this reveals one.
const MAX_MISSING_DURATION_MS: i32 = 1000;

/// A fixed B-frame pattern and fewer partitions make `superfast` faster at about the same size and quality. The further
/// savings of `ultrafast` cost much of both.
const VIDEO_ENCODER_OPTIONS: &str = "-c:v libx264 -preset superfast -b_strategy 0 -partitions i8x8 \
    -crf 24 -maxrate 8M -bufsize 16M -g 60 \
    -color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709";
const AUDIO_ENCODER_OPTIONS: &str =
    "-af aresample=48000:async=1:first_pts=0 -ac 2 -c:a aac -aac_coder fast -b:a 128k";
const CONTAINER_OPTIONS: &str = "-map_metadata -1 -map_chapters -1 -movflags +faststart";

/// The absolute directories of the stored media to read.
pub enum RenderSource {
    Clip(PathBuf),
    Slideshow(Vec<PathBuf>),
}

pub struct RenderedVideo {
    pub dimensions: Dimensions,
    pub duration_ms: i32,
    pub thumbhash: String,
}

pub struct Renderer<'a> {
    pub edit: &'a VideoEdit,
    /// Receives the video and thumbnail files, and nothing else.
    pub output_directory: &'a Path,
    pub scratch_directory: &'a Path,
}

/// What FFmpeg's inputs add up to, before the title card.
struct Footage {
    graph: String,
    input_count: usize,
    frame: Dimensions,
    duration_ms: i32,
}

impl Renderer<'_> {
    pub async fn render_video(&self, source: &RenderSource) -> ProcessingResult<RenderedVideo> {
        let mut command = build_ffmpeg_command(self.output_directory, Priority::Background);
        let range = match source {
            RenderSource::Clip(directory) => self.add_clip_arguments(&mut command, directory).await?,
            RenderSource::Slideshow(directories) => {
                self.add_slideshow_arguments(&mut command, directories).await?
            }
        };
        command.args(CONTAINER_OPTIONS.split_whitespace()).arg(VIDEO_FILE_NAME);
        let expected_duration_ms = range.get_duration_ms();
        let output_duration = Duration::from_millis(expected_duration_ms.unsigned_abs().into());
        run_command(&mut command, BASE_TIMEOUT + output_duration * TIMEOUT_PER_OUTPUT_DURATION).await?;

        let probe = probe_video(self.output_directory, VIDEO_FILE_NAME).await?;
        if probe.duration_ms < expected_duration_ms - MAX_MISSING_DURATION_MS {
            return Err(ProcessingError::Undecodable(format!(
                "output duration_ms ({}) is below the expected {expected_duration_ms}",
                probe.duration_ms
            )));
        }
        let cover_ms = self.edit.cover_ms.map_or(0, |cover_ms| cover_ms - range.start_ms);
        let thumbhash = write_poster(self.output_directory, VIDEO_FILE_NAME, &probe, cover_ms).await?;
        Ok(RenderedVideo { dimensions: probe.dimensions, duration_ms: probe.duration_ms, thumbhash })
    }

    async fn add_clip_arguments(
        &self,
        command: &mut Command,
        directory: &Path,
    ) -> ProcessingResult<TrimRange> {
        let probe = probe_video(directory, SOURCE_FILE_NAME).await?;
        let range = self.edit.resolve_trim(probe.duration_ms);
        let frame = calculate_frame(probe.dimensions, self.edit.get_template());
        let can_remux = range.start_ms == 0
            && probe.duration_ms - range.end_ms <= UNTRIMMED_TOLERANCE_MS
            && frame == probe.dimensions
            && !self.edit.has_title_card()
            && is_playable_everywhere(&probe);

        command.args(INPUT_RESTRICTIONS);
        if range.start_ms > 0 {
            command.args(["-ss", &format_milliseconds(range.start_ms)]);
        }
        command.arg("-i").arg(directory.join(SOURCE_FILE_NAME));
        if can_remux {
            command.args(["-map", &format!("0:{}", probe.video.index), "-c:v", "copy"]);
        } else {
            let graph = build_clip_graph(&probe, frame);
            let footage = Footage { graph, input_count: 1, frame, duration_ms: range.get_duration_ms() };
            self.add_encoder_arguments(command, footage).await?;
        }

        if let Some(audio) = probe.audio.filter(|_| !self.edit.is_muted) {
            let can_copy = can_remux && audio.codec_name == "aac" && audio.channels <= 2;
            let options = if can_copy { "-c:a copy" } else { AUDIO_ENCODER_OPTIONS };
            command.args(["-map", &format!("0:{}", audio.index)]).args(options.split_whitespace());
        }
        Ok(range)
    }

    async fn add_slideshow_arguments(
        &self,
        command: &mut Command,
        directories: &[PathBuf],
    ) -> ProcessingResult<TrimRange> {
        let first_directory = directories.first().ok_or_else(|| anyhow::anyhow!("slideshow has no photo"))?;
        let first_photo = Vips::for_uploads(first_directory).read_header(DISPLAY_FILE_NAME).await?;
        let template = self.edit.get_template();
        let frame = calculate_frame(first_photo.get_dimensions()?, template);
        let is_cropped = template.is_some_and(|template| template.aspect_ratio.is_some());

        for directory in directories {
            command.args(["-f", "jpeg_pipe", "-i"]).arg(directory.join(DISPLAY_FILE_NAME));
        }
        let input_count = directories.len();
        let duration_ms = calculate_slideshow_duration_ms(input_count);
        let graph = build_slideshow_graph(input_count, frame, is_cropped);
        self.add_encoder_arguments(command, Footage { graph, input_count, frame, duration_ms }).await?;
        Ok(TrimRange { start_ms: 0, end_ms: duration_ms })
    }

    async fn add_encoder_arguments(&self, command: &mut Command, footage: Footage) -> ProcessingResult<()> {
        let style = self.edit.get_template().and_then(|template| template.title_card.as_ref());
        let card_path = match style {
            Some(style) => {
                render_title_card(self.scratch_directory, style, &self.edit.title_card, footage.frame).await?
            }
            None => None,
        };
        if let Some((style, card_path)) = style.zip(card_path) {
            let card_graph = build_title_card_graph(footage.input_count, style, footage.duration_ms);
            command.args(["-f", "png_pipe", "-i"]).arg(card_path);
            command.args(["-filter_complex", &format!("{};{card_graph}", footage.graph), "-map", "[titled]"]);
        } else {
            command.args(["-filter_complex", &footage.graph, "-map", "[footage]"]);
        }
        command.args(VIDEO_ENCODER_OPTIONS.split_whitespace());
        command.args(["-t", &format_milliseconds(footage.duration_ms)]);
        Ok(())
    }
}

pub fn calculate_slideshow_duration_ms(photo_count: usize) -> i32 {
    i32::try_from(photo_count).unwrap_or(i32::MAX).saturating_mul(SLIDE_DURATION_MS)
}

fn is_playable_everywhere(probe: &VideoProbe) -> bool {
    probe.video.codec_name == "h264"
        && probe.video.has_square_pixels()
        && is_standard_color(&probe.video)
        && probe.bits_per_second <= MAX_REMUX_BITS_PER_SECOND
}
