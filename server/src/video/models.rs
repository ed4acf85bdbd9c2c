use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::templates::{ReelTemplate, TitleCardField, find_reel_template};

/// How footage becomes a video. The default changes nothing.
#[derive(Default, Deserialize, Serialize)]
#[serde(default, rename_all = "camelCase")]
pub struct VideoEdit {
    pub trim: Option<TrimRange>,
    pub is_muted: bool,
    pub cover_ms: Option<i32>,
    pub template_id: Option<String>,
    pub title_card: TitleCardText,
}

/// The part of a source video to keep. An `endMs` past the video's end means its end.
#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrimRange {
    pub start_ms: i32,
    pub end_ms: i32,
}

/// The text of a template's title card, rendered literally. A template shows only the fields it lists.
#[derive(Clone, Default, Deserialize, Serialize, ToSchema, Validate)]
pub struct TitleCardText {
    #[garde(length(chars, max = 40))]
    #[schema(max_length = 40)]
    #[serde(default)]
    pub title: String,
    #[garde(length(chars, max = 60))]
    #[schema(max_length = 60)]
    #[serde(default)]
    pub subtitle: String,
    #[garde(length(chars, max = 60))]
    #[schema(max_length = 60)]
    #[serde(default)]
    pub detail: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReelTemplateCatalog {
    pub items: Vec<ReelTemplate>,
    /// How long a slideshow shows each photo. Its frame has the first photo's aspect ratio, with the others
    /// centred on black; under a template with an `aspectRatio`, every photo is centre-cropped to that.
    pub slide_duration_ms: i32,
    /// The cross-fade that starts each slide but the first.
    pub slide_fade_ms: i32,
}

impl VideoEdit {
    pub fn get_template(&self) -> Option<&'static ReelTemplate> {
        self.template_id.as_deref().and_then(find_reel_template)
    }

    /// Returns the range that is kept of footage that lasts `duration_ms`.
    pub fn resolve_trim(&self, duration_ms: i32) -> TrimRange {
        match self.trim {
            Some(trim) => TrimRange { end_ms: trim.end_ms.min(duration_ms), ..trim },
            None => TrimRange { start_ms: 0, end_ms: duration_ms },
        }
    }

    pub fn has_title_card(&self) -> bool {
        let style = self.get_template().and_then(|template| template.title_card.as_ref());
        style.is_some_and(|style| {
            style.lines.iter().any(|line| !self.title_card.get_field(line.field).is_empty())
        })
    }
}

impl TrimRange {
    pub fn get_duration_ms(self) -> i32 {
        self.end_ms - self.start_ms
    }
}

impl TitleCardText {
    pub fn get_field(&self, field: TitleCardField) -> &str {
        match field {
            TitleCardField::Title => &self.title,
            TitleCardField::Subtitle => &self.subtitle,
            TitleCardField::Detail => &self.detail,
        }
    }
}
