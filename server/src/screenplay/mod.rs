//! Reads a screenplay into its scenes and speaking characters.

mod breakdown;
mod character;
mod fdx;
mod heading;
mod layout;
mod models;
mod pdf;
mod plain_text;
mod subprocess;

use encoding_rs::UTF_8;
use unicode_normalization::UnicodeNormalization;

pub(crate) use breakdown::remove_duplicates;
pub use character::parse_character_name;
pub use heading::parse_heading;
pub use models::{Breakdown, Scene, SceneSetting, ScreenplayError};
pub use subprocess::{ScreenplayParser, parse_standard_input};

/// Parses Fountain, plain text, Final Draft XML or a text PDF, told apart by content.
///
/// A damaged PDF can overflow the stack or exhaust memory in the PDF library, which ends the process. Pass
/// uploads to [`ScreenplayParser`], which runs this function in a child process.
pub fn parse_screenplay(bytes: &[u8]) -> Result<Breakdown, ScreenplayError> {
    // pdf-extract panics on malformed fonts and operators.
    std::panic::catch_unwind(|| parse_bytes(bytes))
        .unwrap_or_else(|_| Err(ScreenplayError::UnreadableFile("malformed content".to_owned())))
}

fn parse_bytes(bytes: &[u8]) -> Result<Breakdown, ScreenplayError> {
    match infer::get(bytes) {
        Some(file_type) if file_type.extension() == "pdf" => pdf::parse_pdf(bytes),
        file_type => match (decode_text(bytes), file_type) {
            (Some(text), _) => parse_text(&text),
            (None, Some(file_type)) => {
                Err(ScreenplayError::UnsupportedType(file_type.extension().to_owned()))
            }
            (None, None) => Err(ScreenplayError::InvalidEncoding),
        },
    }
}

fn decode_text(bytes: &[u8]) -> Option<String> {
    let (text, _, has_errors) = UTF_8.decode(bytes);
    (!has_errors && !text.contains('\0')).then(|| text.into_owned())
}

fn parse_text(text: &str) -> Result<Breakdown, ScreenplayError> {
    if text.contains("<FinalDraft") {
        return breakdown::build_breakdown(&fdx::parse_fdx(text)?);
    }
    let markup_signatures =
        [("{\\rtf", "rtf"), ("<?xml", "xml"), ("<!doctype html", "html"), ("<html", "html")];
    let text_start: String = text.trim_start().chars().take(20).flat_map(char::to_lowercase).collect();
    match markup_signatures.iter().find(|(signature, _)| text_start.starts_with(signature)) {
        Some((_, extension)) => Err(ScreenplayError::UnsupportedType((*extension).to_owned())),
        None => breakdown::build_breakdown(&plain_text::parse_plain_text(text)),
    }
}

/// Gives one spelling to names that differ only in spacing, apostrophes or Unicode composition.
fn normalize_line(line: &str) -> String {
    let characters: String = line
        .nfc()
        .filter(|character| !matches!(character, '\0' | '\u{200B}' | '\u{FEFF}'))
        .map(|character| if matches!(character, '’' | '‘') { '\'' } else { character })
        .collect();
    characters.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn compile_regex(pattern: &str) -> regex::Regex {
    regex::Regex::new(pattern).expect("pattern is a valid constant")
}
