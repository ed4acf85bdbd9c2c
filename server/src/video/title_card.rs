//! Draws a template's title card as a transparent image of the frame's size.

use std::path::{Path, PathBuf};

use super::{
    models::TitleCardText,
    templates::{TitleCardAlignment, TitleCardEdge, TitleCardStyle},
    text_line::{LineRenderer, RenderedLine},
};
use crate::media::{dimensions::Dimensions, process::ProcessingResult, vips::Vips};

const CARD_FILE_NAME: &str = "card.png";
const BACKGROUND_FILE_NAME: &str = "background.svg";
/// `VipsBlendMode` value; an array argument takes no names.
const BLEND_MODE_OVER: &str = "2";

#[derive(Clone, Copy)]
struct Rectangle {
    x: f64,
    y: f64,
    width: f64,
    height: f64,
}

/// A style's lengths in the pixels of one frame.
struct Layout<'a> {
    style: &'a TitleCardStyle,
    frame: Rectangle,
    unit_length: f64,
}

/// Returns the image's path, or `None` when none of the style's lines has visible text.
pub async fn render_title_card(
    directory: &Path,
    style: &TitleCardStyle,
    text: &TitleCardText,
    frame: Dimensions,
) -> ProcessingResult<Option<PathBuf>> {
    let layout = Layout::new(style, frame);
    let renderer =
        LineRenderer { directory, unit_length: layout.unit_length, max_width: layout.get_max_text_width() };
    let mut lines = Vec::new();
    for (index, line_style) in style.lines.iter().enumerate() {
        lines.extend(renderer.render_line(index, line_style, text.get_field(line_style.field)).await?);
    }
    if lines.is_empty() {
        return Ok(None);
    }

    let card = layout.calculate_box(&lines);
    tokio::fs::write(directory.join(BACKGROUND_FILE_NAME), layout.build_background_svg(card)).await?;
    let line_file_names: Vec<&str> = lines.iter().map(|line| line.file_name.as_str()).collect();
    let (x_positions, y_positions): (Vec<String>, Vec<String>) = layout
        .calculate_line_positions(card, &lines)
        .into_iter()
        .map(|(x, y)| (format!("{x:.0}"), format!("{y:.0}")))
        .unzip();
    Vips::for_generated_files(directory)
        .run_operation(&[
            "composite",
            &format!("{BACKGROUND_FILE_NAME} {}", line_file_names.join(" ")),
            &format!("{CARD_FILE_NAME}[compression=1]"),
            BLEND_MODE_OVER,
            &format!("--x={}", x_positions.join(" ")),
            &format!("--y={}", y_positions.join(" ")),
        ])
        .await?;
    Ok(Some(directory.join(CARD_FILE_NAME)))
}

impl<'a> Layout<'a> {
    fn new(style: &'a TitleCardStyle, frame: Dimensions) -> Self {
        let unit_length = frame.short_side().into();
        let frame = Rectangle { x: 0.0, y: 0.0, width: frame.width.into(), height: frame.height.into() };
        Self { style, frame, unit_length }
    }

    fn to_pixels(&self, fraction: f64) -> f64 {
        (fraction * self.unit_length).round()
    }

    fn get_accent_thickness(&self, edge: TitleCardEdge) -> f64 {
        let accent = self.style.accent.as_ref().filter(|accent| accent.edge == edge);
        accent.map_or(0.0, |accent| self.to_pixels(accent.thickness))
    }

    fn get_horizontal_inset(&self) -> f64 {
        self.get_accent_thickness(TitleCardEdge::Left) + 2.0 * self.to_pixels(self.style.padding_x)
    }

    fn get_max_text_width(&self) -> f64 {
        self.style.max_width * self.frame.width - self.get_horizontal_inset()
    }

    fn calculate_box(&self, lines: &[RenderedLine]) -> Rectangle {
        let width = self.get_horizontal_inset() + lines.iter().map(|line| line.width).fold(0.0, f64::max);
        let height = self.get_accent_thickness(TitleCardEdge::Top)
            + 2.0 * self.to_pixels(self.style.padding_y)
            + lines.iter().map(|line| line.line_height).sum::<f64>();
        let x = match self.style.alignment {
            TitleCardAlignment::Left => self.to_pixels(self.style.margin_x),
            TitleCardAlignment::Center => (self.frame.width - width) / 2.0,
        };
        let y = self.style.center_y * self.frame.height - height / 2.0;
        Rectangle { x: x.round(), y: y.round(), width, height: height.round() }
    }

    fn calculate_line_positions(&self, card: Rectangle, lines: &[RenderedLine]) -> Vec<(f64, f64)> {
        let text_x =
            card.x + self.get_accent_thickness(TitleCardEdge::Left) + self.to_pixels(self.style.padding_x);
        let text_width = card.width - self.get_horizontal_inset();
        let mut line_y =
            card.y + self.get_accent_thickness(TitleCardEdge::Top) + self.to_pixels(self.style.padding_y);
        let mut positions = Vec::new();
        for line in lines {
            let x = match self.style.alignment {
                TitleCardAlignment::Left => text_x,
                TitleCardAlignment::Center => text_x + (text_width - line.width) / 2.0,
            };
            positions.push((x, line_y + line.offset_y));
            line_y += line.line_height;
        }
        positions
    }

    fn build_background_svg(&self, card: Rectangle) -> String {
        let mut shapes = build_svg_rectangle(self.frame, &self.style.scrim_color);
        shapes += &build_svg_rectangle(card, &self.style.background_color);
        if let Some(accent) = &self.style.accent {
            let thickness = self.to_pixels(accent.thickness);
            let bar = match accent.edge {
                TitleCardEdge::Left => Rectangle { width: thickness, ..card },
                TitleCardEdge::Top => Rectangle { height: thickness, ..card },
            };
            shapes += &build_svg_rectangle(bar, &accent.color);
        }
        let Rectangle { width, height, .. } = self.frame;
        format!(r#"<svg xmlns="http://www.w3.org/2000/svg" width="{width}" height="{height}">{shapes}</svg>"#)
    }
}

fn build_svg_rectangle(Rectangle { x, y, width, height }: Rectangle, color: &str) -> String {
    format!(r#"<rect x="{x}" y="{y}" width="{width}" height="{height}" fill="{color}"/>"#)
}
