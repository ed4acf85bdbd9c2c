//! FFmpeg filter graphs. Each source graph ends in the `[footage]` pad.

use super::templates::{ReelTemplate, TitleCardStyle};
use crate::media::{color::build_scale_and_color_filters, dimensions::Dimensions, probe::VideoProbe};

pub const SLIDE_DURATION_MS: i32 = 3000;
pub const SLIDE_FADE_MS: i32 = 400;

const MAX_LONG_SIDE: i32 = 1920;
const MAX_SHORT_SIDE: i32 = 1080;
const DEFAULT_FRAME_RATE: &str = "30";

/// Returns the size of the rendered video: the template's crop of the footage, at most 1080p.
pub fn calculate_frame(footage: Dimensions, template: Option<&ReelTemplate>) -> Dimensions {
    let aspect_ratio = template.and_then(|template| template.aspect_ratio);
    let cropped = aspect_ratio.map_or(footage, |aspect_ratio| footage.crop_to_aspect_ratio(aspect_ratio));
    cropped.shrink_to_fit(MAX_LONG_SIDE, MAX_SHORT_SIDE).round_to_even()
}

/// Keeps the cinema and broadcast rates, which would judder at 30 frames a second.
fn select_frame_rate(source_frame_rate: &str) -> &str {
    match source_frame_rate {
        "24000/1001" | "24/1" | "25/1" | "30000/1001" => source_frame_rate,
        "48/1" => "24",
        "50/1" => "25",
        _ => DEFAULT_FRAME_RATE,
    }
}

/// Drops frames and crops before scaling, so no later filter works on pixels that are discarded.
pub fn build_clip_graph(probe: &VideoProbe, frame: Dimensions) -> String {
    let visible = probe.dimensions.crop_to_aspect_ratio(f64::from(frame.width) / f64::from(frame.height));
    let width_fraction = f64::from(visible.width) / f64::from(probe.dimensions.width);
    let height_fraction = f64::from(visible.height) / f64::from(probe.dimensions.height);
    format!(
        "[0:{}]fps={}:start_time=0,crop=iw*{width_fraction}:ih*{height_fraction},{}[footage]",
        probe.video.index,
        select_frame_rate(&probe.video.r_frame_rate),
        build_scale_and_color_filters(&probe.video, frame),
    )
}

/// Scales each photo once, repeats it, and fades the next one in at each multiple of the slide duration.
/// A photo fills the frame when `is_cropped`, and is centred on black otherwise.
pub fn build_slideshow_graph(photo_count: usize, frame: Dimensions, is_cropped: bool) -> String {
    let Dimensions { width, height } = frame;
    let (scale_mode, framing) = if is_cropped {
        ("increase", format!("crop={width}:{height}"))
    } else {
        ("decrease", format!("pad={width}:{height}:-1:-1"))
    };
    let mut chains: Vec<String> = (0..photo_count)
        .map(|index| {
            format!(
                "[{index}:v]format=rgb24,scale={width}:{height}:force_original_aspect_ratio={scale_mode},\
                 {framing},scale=out_color_matrix=bt709:out_range=tv,format=yuv444p,setsar=1,\
                 tpad=stop_mode=clone:stop_duration={}ms,fps={DEFAULT_FRAME_RATE}[slide{index}]",
                SLIDE_DURATION_MS + SLIDE_FADE_MS
            )
        })
        .collect();
    let mut previous_pad = "slide0".to_owned();
    for (index, offset_ms) in (1..photo_count).zip((1..).map(|count| count * SLIDE_DURATION_MS)) {
        chains.push(format!(
            "[{previous_pad}][slide{index}]xfade=duration={SLIDE_FADE_MS}ms:offset={offset_ms}ms[joined{index}]"
        ));
        previous_pad = format!("joined{index}");
    }
    chains.push(format!("[{previous_pad}]format=yuv420p[footage]"));
    chains.join(";")
}

/// Overlays the image of input `input_index` on `[footage]`, and ends in the `[titled]` pad.
pub fn build_title_card_graph(input_index: usize, style: &TitleCardStyle, video_duration_ms: i32) -> String {
    let card = format!("[{input_index}:v]scale=out_color_matrix=bt709:out_range=tv,format=yuva420p");
    let Some(card_duration_ms) = style.duration_ms else {
        return format!("{card}[card];[footage][card]overlay[titled]");
    };
    let end_ms = card_duration_ms.min(video_duration_ms / 2).max(1);
    let fade_ms = style.fade_out_ms.clamp(1, end_ms);
    format!(
        "{card},tpad=stop_mode=clone:stop_duration={end_ms}ms,\
         fade=out:start_time={}ms:duration={fade_ms}ms:alpha=1[card];\
         [footage][card]overlay=eof_action=pass[titled]",
        end_ms - fade_ms
    )
}
