//! Turns a PDF into indented text.
//!
//! pdf-extract's own text output drops indentation and joins the columns of dual dialogue, which are what tell a
//! cue from action, so lines are rebuilt from glyph positions.

use pdf_extract::{Document, MediaBox, Object, OutputDev, OutputError, Transform, output_doc};

use super::breakdown::build_breakdown;
use super::plain_text::parse_plain_text;
use super::{Breakdown, ScreenplayError};

/// The advance of 12-point Courier.
const COLUMN_WIDTH_POINTS: f64 = 7.2;
const MAX_COLUMN_COUNT: f64 = 200.0;
/// A scanner app may stamp a few words on each page.
const MAX_SCAN_CHARACTERS_PER_PAGE: usize = 50;

// Distances as fractions of the font size.
const MAX_BASELINE_OFFSET: f64 = 0.4;
const MAX_OVERPRINT_OFFSET: f64 = 0.1;
const MIN_WORD_GAP: f64 = 0.15;
const MIN_PARAGRAPH_GAP: f64 = 1.6;

pub fn parse_pdf(bytes: &[u8]) -> Result<Breakdown, ScreenplayError> {
    let mut document = Document::load_mem(bytes).map_err(create_unreadable_error)?;
    if document.is_encrypted() {
        return Err(ScreenplayError::EncryptedPdf);
    }
    let page_count = document.get_pages().len();
    if page_count == 0 {
        return Err(create_unreadable_error("no pages"));
    }
    let image_count = clear_images(&mut document);
    let mut output = IndentedTextOutput::default();
    output_doc(&document, &mut output).map_err(create_unreadable_error)?;

    let character_count: usize = output.text.split_whitespace().map(|word| word.chars().count()).sum();
    let is_scan = character_count == 0
        || (image_count > 0 && character_count < page_count * MAX_SCAN_CHARACTERS_PER_PAGE);
    build_breakdown(&parse_plain_text(&output.text))
        .map_err(|error| if is_scan { ScreenplayError::ScannedPdf } else { error })
}

fn create_unreadable_error(cause: impl std::fmt::Display) -> ScreenplayError {
    ScreenplayError::UnreadableFile(format!("invalid PDF: {cause}"))
}

/// pdf-extract would run an image's pixels as drawing operators. Returns the number of images.
fn clear_images(document: &mut Document) -> usize {
    let mut image_count = 0;
    for stream in document.objects.values_mut().filter_map(|object| object.as_stream_mut().ok()) {
        if stream.dict.get(b"Subtype").and_then(Object::as_name).is_ok_and(|name| name == b"Image") {
            stream.set_plain_content(Vec::new());
            image_count += 1;
        }
    }
    image_count
}

/// Positions are in points from the page's bottom left corner.
struct Glyph {
    text: String,
    left: f64,
    right: f64,
    baseline: f64,
    font_size: f64,
}

#[derive(Default)]
struct IndentedTextOutput {
    text: String,
    page_glyphs: Vec<Glyph>,
}

impl OutputDev for IndentedTextOutput {
    fn begin_page(
        &mut self,
        _: u32,
        _: &MediaBox,
        _: Option<(f64, f64, f64, f64)>,
    ) -> Result<(), OutputError> {
        Ok(())
    }

    fn output_character(
        &mut self,
        transform: &Transform,
        width: f64,
        _spacing: f64,
        font_size: f64,
        text: &str,
    ) -> Result<(), OutputError> {
        // A diagonal watermark would scatter its letters through the lines.
        let is_horizontal = transform.m12.abs() < transform.m11.abs() * 0.1;
        if is_horizontal && !text.trim().is_empty() {
            let font_size = (font_size * transform.m11).abs();
            let (left, baseline) = (transform.m31, transform.m32);
            let right = left + width * font_size;
            self.page_glyphs.push(Glyph { text: text.to_owned(), left, right, baseline, font_size });
        }
        Ok(())
    }

    fn end_page(&mut self) -> Result<(), OutputError> {
        self.text.push_str(&format_page(std::mem::take(&mut self.page_glyphs)));
        Ok(())
    }

    fn begin_word(&mut self) -> Result<(), OutputError> {
        Ok(())
    }

    fn end_word(&mut self) -> Result<(), OutputError> {
        Ok(())
    }

    fn end_line(&mut self) -> Result<(), OutputError> {
        Ok(())
    }
}

fn format_page(mut glyphs: Vec<Glyph>) -> String {
    glyphs.sort_by(|first, second| second.baseline.total_cmp(&first.baseline));
    let is_same_line = |upper: &Glyph, lower: &Glyph| {
        upper.baseline - lower.baseline < lower.font_size * MAX_BASELINE_OFFSET
    };
    let mut page = String::new();
    let mut previous_baseline = f64::INFINITY;
    for line in glyphs.chunk_by_mut(is_same_line) {
        if previous_baseline - line[0].baseline > line[0].font_size * MIN_PARAGRAPH_GAP {
            page.push('\n');
        }
        previous_baseline = line[0].baseline;
        page.push_str(&format_line(line));
    }
    page
}

fn format_line(glyphs: &mut [Glyph]) -> String {
    glyphs.sort_by(|first, second| first.left.total_cmp(&second.left));
    let mut line = String::new();
    let mut previous: Option<&Glyph> = None;
    for glyph in glyphs.iter() {
        // Some programs make bold type by printing each glyph twice.
        let is_overprint = previous.is_some_and(|previous| {
            previous.text == glyph.text && glyph.left - previous.left < glyph.font_size * MAX_OVERPRINT_OFFSET
        });
        if is_overprint {
            continue;
        }
        let gap = glyph.left - previous.map_or(0.0, |previous| previous.right);
        if gap > glyph.font_size * MIN_WORD_GAP {
            line.push_str(
                &" ".repeat((gap / COLUMN_WIDTH_POINTS).round().clamp(1.0, MAX_COLUMN_COUNT) as usize),
            );
        }
        line.push_str(&glyph.text);
        previous = Some(glyph);
    }
    line.push('\n');
    line
}
