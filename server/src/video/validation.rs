use super::{
    VideoErrorCode,
    models::{TrimRange, VideoEdit},
    render::calculate_slideshow_duration_ms,
};
use crate::{
    error::{ApiError, ApiResult},
    media::{MediaKind, MediaRecord},
};

/// A shorter range could hold no frame.
const MIN_TRIM_DURATION_MS: i32 = 100;

/// Checks `edit` against its sources: one video, or the photos of a slideshow.
pub fn validate_edit(edit: &VideoEdit, sources: &[MediaRecord], max_duration_ms: i32) -> ApiResult<()> {
    let source_duration_ms = match sources {
        [MediaRecord { kind: MediaKind::Video, duration_ms: Some(duration_ms), .. }] => *duration_ms,
        _ if edit.trim.is_some() => return Err(ApiError::invalid_field("trim", "does not apply to photos")),
        photos => calculate_slideshow_duration_ms(photos.len()),
    };
    let range = edit.resolve_trim(source_duration_ms);
    let TrimRange { start_ms, end_ms } = range;

    let min_duration_ms = MIN_TRIM_DURATION_MS.min(source_duration_ms);
    if start_ms < 0 || end_ms.saturating_sub(start_ms) < min_duration_ms {
        let reason = format!("must cover at least {min_duration_ms} ms within 0 to {source_duration_ms} ms");
        return Err(ApiError::invalid_field("trim", reason));
    }
    if range.get_duration_ms() > max_duration_ms {
        let reason =
            format!("the video lasts {} ms; the limit is {max_duration_ms} ms", range.get_duration_ms());
        return Err(ApiError::unprocessable(VideoErrorCode::VideoTooLong, &reason).with_field("trim", reason));
    }
    if edit.cover_ms.is_some_and(|cover_ms| {
        !(start_ms..=edit.trim.map_or(end_ms, |trim| trim.end_ms)).contains(&cover_ms)
    }) {
        return Err(ApiError::invalid_field("coverMs", format!("must be within {start_ms} to {end_ms} ms")));
    }
    if edit.template_id.is_some() && edit.get_template().is_none() {
        return Err(ApiError::invalid_field("templateId", "is not the id of a reel template"));
    }
    Ok(())
}
