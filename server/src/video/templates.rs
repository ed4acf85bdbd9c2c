//! Reel templates: data that the app's preview and the renderer both lay out.

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub static REEL_TEMPLATES: LazyLock<Vec<ReelTemplate>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../assets/reel-templates.json"))
        .expect("assets/reel-templates.json does not match ReelTemplate")
});

pub fn find_reel_template(template_id: &str) -> Option<&'static ReelTemplate> {
    REEL_TEMPLATES.iter().find(|template| template.id == template_id)
}

#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReelTemplate {
    pub id: String,
    pub name: String,
    /// The frame's width divided by its height; the footage is centre-cropped to it. Null keeps the
    /// footage's own aspect ratio.
    #[schema(required)]
    pub aspect_ratio: Option<f64>,
    #[schema(required)]
    pub title_card: Option<TitleCardStyle>,
}

/// A box that fits its lines of text, over a scrim that covers the frame. Lengths are fractions of the
/// frame's shorter side unless stated, and colours are `#RRGGBBAA`. A line without text takes no space;
/// when no line has text, neither the box nor the scrim is drawn.
#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TitleCardStyle {
    /// How long the card shows from the first frame, including its fade, and at most half of the
    /// video. Null shows it throughout.
    #[schema(required)]
    pub duration_ms: Option<i32>,
    pub fade_out_ms: i32,
    pub scrim_color: String,
    /// Aligns the box in the frame and the lines in the box.
    pub alignment: TitleCardAlignment,
    /// The vertical centre of the box, as a fraction of the frame's height.
    pub center_y: f64,
    /// The distance of a left-aligned box from the frame's left edge.
    pub margin_x: f64,
    /// The limit of the box's outer width, as a fraction of the frame's width.
    pub max_width: f64,
    pub padding_x: f64,
    pub padding_y: f64,
    pub background_color: String,
    #[schema(required)]
    pub accent: Option<TitleCardAccent>,
    pub lines: Vec<TitleCardLine>,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TitleCardAlignment {
    Left,
    Center,
}

/// A border on one edge of the box, outside its padding.
#[derive(Clone, Deserialize, Serialize, ToSchema)]
pub struct TitleCardAccent {
    pub edge: TitleCardEdge,
    pub thickness: f64,
    pub color: String,
}

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TitleCardEdge {
    Left,
    Top,
}

/// One line of Inter. It never wraps: text that is too wide shrinks to fit, within the same line height.
#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TitleCardLine {
    pub field: TitleCardField,
    pub font_size: f64,
    pub line_height: f64,
    pub font_weight: TitleCardFontWeight,
    pub color: String,
    pub is_uppercase: bool,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TitleCardField {
    Title,
    Subtitle,
    Detail,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
pub enum TitleCardFontWeight {
    #[serde(rename = "600")]
    SemiBold,
    #[serde(rename = "800")]
    ExtraBold,
}
