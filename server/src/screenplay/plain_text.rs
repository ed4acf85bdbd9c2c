//! Rewrites text as strict Fountain, which jumpcut then parses.
//!
//! jumpcut misses a heading that is numbered, indented or not between blank lines, and a cue with a lower-case
//! extension. It takes any upper-case line above text for a cue. Fountain's forcing marks settle each case.

use std::sync::LazyLock;

use jumpcut::Element;
use regex::Regex;

use super::compile_regex;
use super::heading::is_heading;
use super::layout::{Layout, Line};

const TAB_AS_SPACES: &str = "    ";
/// Fountain's marks for a forced heading and a forced cue.
const FORCING_MARKS: [char; 2] = ['.', '@'];

/// Boneyards, and notes that contain no blank line.
static COMMENT: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"(?s:/\*.*?\*/)|\[\[(?:[^\n]|\n[^\n])*?\n?\]\]"));
static PAGE_BREAK_LINE: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(
        r"^(?:\d+[A-Z]?\.|\(MORE\)|(?:\d+[A-Z]? +)?\(?CONTINUED\)?:?(?: +\(\d+\))?(?: +\d+[A-Z]?\.?)?)$",
    )
});

pub fn parse_plain_text(text: &str) -> Vec<Element> {
    let text = text
        .replace("\r\n", "\n")
        .replace(['\r', '\u{B}', '\u{C}', '\u{2028}', '\u{2029}'], "\n")
        .replace('\t', TAB_AS_SPACES)
        .replace('\u{A0}', " ");
    let text = COMMENT.replace_all(&text, "");
    jumpcut::parse(&format_fountain(&split_lines(&text))).elements
}

fn split_lines(text: &str) -> Vec<Line<'_>> {
    let mut lines = Vec::new();
    let mut starts_paragraph = true;
    for raw_line in text.lines() {
        // An asterisk in the right margin marks a revised line.
        let text = raw_line.trim().trim_end_matches(" *").trim_end();
        if text.is_empty() {
            starts_paragraph = true;
        } else if !PAGE_BREAK_LINE.is_match(text) {
            let indent = raw_line.chars().take_while(|character| character.is_whitespace()).count();
            let is_heading = is_heading(&remove_formatting(text), starts_paragraph);
            lines.push(Line { text, indent, starts_paragraph, is_heading });
            starts_paragraph = is_heading;
        }
    }
    lines
}

fn remove_formatting(text: &str) -> String {
    text.trim_matches(['*', '_']).split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Keeps headings and cues. The breakdown needs no other line.
fn format_fountain(lines: &[Line]) -> String {
    let layout = Layout::detect(lines);
    let mut fountain = String::new();
    for (index, line) in lines.iter().enumerate() {
        if line.is_heading {
            fountain.push_str(&format!(".{}\n\n", remove_formatting(line.text)));
        } else if line.starts_paragraph && line.text.starts_with(FORCING_MARKS) {
            fountain.push_str(&format!("{}\n\n", line.text));
        } else if let Some(next) = lines.get(index + 1) {
            for cue in layout.find_cues(line, next) {
                fountain.push_str(&format!("@{cue}\n\n"));
            }
        }
    }
    fountain
}
