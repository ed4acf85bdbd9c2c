//! Renders one line of a title card with Pango, which shapes every script and falls back to the
//! system's fonts for characters that Inter lacks.

use std::path::Path;

use super::templates::{TitleCardFontWeight, TitleCardLine};
use crate::media::{
    process::{ProcessingError, ProcessingResult},
    vips::Vips,
};

const PANGO_UNITS_PER_PIXEL: f64 = 1024.0;

/// An image cropped to the line's visible pixels.
pub struct RenderedLine {
    pub file_name: String,
    pub width: f64,
    /// The distance from the top of the line box to the top of the image.
    pub offset_y: f64,
    pub line_height: f64,
}

pub struct LineRenderer<'a> {
    pub directory: &'a Path,
    /// The frame's shorter side in pixels, which the template's lengths are fractions of.
    pub unit_length: f64,
    pub max_width: f64,
}

impl LineRenderer<'_> {
    /// Returns `None` when `text` has no visible character.
    pub async fn render_line(
        &self,
        index: usize,
        style: &TitleCardLine,
        text: &str,
    ) -> ProcessingResult<Option<RenderedLine>> {
        let text = text.split_whitespace().collect::<Vec<_>>().join(" ");
        if text.is_empty() {
            return Ok(None);
        }
        let text = if style.is_uppercase { text.to_uppercase() } else { text };
        match self.render_at_full_size(index, style, &text).await? {
            Some(line) if line.width > self.max_width => self.shrink_line(line).await.map(Some),
            line => Ok(line),
        }
    }

    /// Scales the image about the middle of its line box. A smaller font would not fit exactly, because
    /// Pango rounds each glyph's advance to whole pixels.
    async fn shrink_line(&self, line: RenderedLine) -> ProcessingResult<RenderedLine> {
        let width = self.max_width.floor().max(1.0);
        let file_name = format!("shrunk-{}", line.file_name);
        Vips::for_generated_files(self.directory)
            .run_operation(&["thumbnail", &line.file_name, &file_name, &width.to_string()])
            .await?;
        let middle_y = line.line_height / 2.0;
        let offset_y = middle_y + (line.offset_y - middle_y) * width / line.width;
        Ok(RenderedLine { file_name, width, offset_y, ..line })
    }

    async fn render_at_full_size(
        &self,
        index: usize,
        style: &TitleCardLine,
        text: &str,
    ) -> ProcessingResult<Option<RenderedLine>> {
        let (font_name, font_bytes) = get_font(style.font_weight);
        let font_file_name = format!("line-{index}.ttf");
        tokio::fs::write(self.directory.join(&font_file_name), font_bytes).await?;

        let line_height = style.line_height * self.unit_length;
        // Pango reads a line height below one pixel as a factor.
        let markup = format!(
            r#"<span foreground="{}" line_height="{:.0}">{}</span>"#,
            style.color,
            line_height.max(2.0) * PANGO_UNITS_PER_PIXEL,
            escape_markup(text)
        );
        // Only the native format keeps the offset of the visible pixels.
        let file_name = format!("line-{index}.v");
        let font = format!("--font={font_name} {:.2}px", (style.font_size * self.unit_length).max(1.0));
        let font_file = format!("--fontfile={font_file_name}");
        let vips = Vips::for_generated_files(self.directory);
        match vips.run_operation(&["text", &file_name, &markup, &font, &font_file, "--rgba"]).await {
            Err(ProcessingError::Undecodable(stderr)) if stderr.contains("no text to render") => {
                return Ok(None);
            }
            result => result?,
        }

        let header = vips.read_header(&file_name).await?;
        let width = header.get_integer("width")?.into();
        let offset_y = header.get_integer("yoffset")?.into();
        Ok(Some(RenderedLine { file_name, width, offset_y, line_height }))
    }
}

fn get_font(weight: TitleCardFontWeight) -> (&'static str, &'static [u8]) {
    match weight {
        TitleCardFontWeight::SemiBold => {
            ("Inter Semi-Bold", include_bytes!("../../assets/fonts/Inter-SemiBold.ttf"))
        }
        TitleCardFontWeight::ExtraBold => {
            ("Inter Ultra-Bold", include_bytes!("../../assets/fonts/Inter-ExtraBold.ttf"))
        }
    }
}

fn escape_markup(text: &str) -> String {
    text.replace('&', "&amp;").replace('<', "&lt;").replace('>', "&gt;")
}
