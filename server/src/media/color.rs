//! Builds the FFmpeg filters that turn any source's frames into 8-bit limited-range BT.709.

use super::{dimensions::Dimensions, probe::Stream};

const HLG_TRANSFER: &str = "arib-std-b67";
const PQ_TRANSFER: &str = "smpte2084";
const WIDE_GAMUT_PRIMARIES: [&str; 2] = ["bt2020", "smpte432"];
const CONVERTED_MATRICES: [&str; 3] = ["bt470bg", "smpte170m", "bt2020nc"];

/// The HDR luminance that becomes SDR white.
const WHITE_LUMINANCE_NITS: u32 = 400;

/// Compresses HDR highlights with a lookup table on luma, at a third of the cost of FFmpeg's
/// floating-point `tonemap` filter. The fields are 10-bit limited-range code values.
struct ToneCurve {
    /// Values below this are unchanged.
    knee: u32,
    /// `WHITE_LUMINANCE_NITS` in the source's transfer function.
    white: u32,
    /// 1,000 nits, which the curve maps to `white`.
    peak: u32,
}

const HLG_TONE_CURVE: ToneCurve = ToneCurve { knee: 640, white: 816, peak: 940 };
const PQ_TONE_CURVE: ToneCurve = ToneCurve { knee: 530, white: 636, peak: 723 };

impl ToneCurve {
    fn build_filter(&self) -> String {
        let Self { knee, white, peak } = self;
        let curvature = 1.0 / f64::from(white - knee) - 1.0 / f64::from(peak - knee);
        format!("lutyuv=y='if(lt(val,{knee}),val,{knee}+(val-{knee})/(1+(val-{knee})*{curvature}))'")
    }
}

fn get_tone_curve(stream: &Stream) -> Option<ToneCurve> {
    match stream.color_transfer.as_str() {
        HLG_TRANSFER => Some(HLG_TONE_CURVE),
        PQ_TRANSFER => Some(PQ_TONE_CURVE),
        _ => None,
    }
}

/// Returns `value` if it is one of `converted_values`. Any other tag, or none, is read as BT.709.
fn resolve_color_tag<'a>(value: &'a str, converted_values: &[&str]) -> &'a str {
    if converted_values.contains(&value) { value } else { "bt709" }
}

/// Returns the primaries, transfer and matrix that the stream is read with.
fn resolve_color_tags(stream: &Stream) -> [&str; 3] {
    [
        resolve_color_tag(&stream.color_primaries, &WIDE_GAMUT_PRIMARIES),
        resolve_color_tag(&stream.color_transfer, &[HLG_TRANSFER, PQ_TRANSFER]),
        resolve_color_tag(&stream.color_space, &CONVERTED_MATRICES),
    ]
}

pub fn is_standard_color(stream: &Stream) -> bool {
    stream.pix_fmt == "yuv420p" && stream.color_range != "pc" && resolve_color_tags(stream) == ["bt709"; 3]
}

/// Scales to `dimensions`, which must be even, and only then converts colour, so a 4K source costs no
/// more to convert than a 1080p one.
pub fn build_scale_and_color_filters(stream: &Stream, dimensions: Dimensions) -> String {
    let Dimensions { width, height } = dimensions;
    let [primaries, transfer, matrix] = resolve_color_tags(stream);
    let (range, luma_filters) = match get_tone_curve(stream) {
        Some(curve) => ("tv", format!("format=yuv420p10le,{}", curve.build_filter())),
        // `zscale` converts full range several times faster than `scale` does.
        None if stream.pix_fmt == "yuvj420p" => ("pc", "format=yuvj420p".to_owned()),
        None => ("tv", "format=yuv420p".to_owned()),
    };
    // `scale` passes a frame through uncopied only when both of its range options are the same.
    let source_range = if stream.color_range == "tv" { "tv" } else { "auto" };
    format!(
        "scale={width}:{height}:in_range={source_range}:out_range={range},setsar=1,{luma_filters},\
         setparams=range={range}:color_primaries={primaries}:color_trc={transfer}:colorspace={matrix},\
         zscale=range=tv:primaries=bt709:transfer=bt709:matrix=bt709:npl={WHITE_LUMINANCE_NITS},format=yuv420p"
    )
}
