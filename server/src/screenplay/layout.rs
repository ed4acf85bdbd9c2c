//! Finds character cues from the spacing and indentation of a text.

use std::collections::HashSet;

use super::character::has_cue_form;

/// A cue stands at least this many columns to the right of its dialogue. Centred titles differ by less.
const MIN_CUE_INDENT_DIFFERENCE: usize = 3;
const DUAL_DIALOGUE_GAP: &str = "    ";

/// A line that is not blank.
pub struct Line<'text> {
    pub text: &'text str,
    pub indent: usize,
    pub starts_paragraph: bool,
    pub is_heading: bool,
}

/// The conventions that most cues of one text follow.
pub struct Layout {
    /// As printed or exported by a screenwriting program.
    is_indented: bool,
    /// No blank lines, as pasted from a PDF viewer.
    is_single_spaced: bool,
    /// A blank line after every line, as exported by a word processor.
    is_double_spaced: bool,
}

impl Layout {
    pub fn detect(lines: &[Line]) -> Self {
        let candidates: Vec<(&Line, &Line)> = lines
            .iter()
            .zip(lines.iter().skip(1))
            .filter(|(line, next)| is_cue_candidate(line, next))
            .collect();
        let indented_count = candidates.iter().filter(|(line, next)| is_indented(line, next)).count();
        let unseparated_count = candidates.iter().filter(|(line, _)| !line.starts_paragraph).count();
        let distinct_cues: HashSet<&str> = candidates.iter().map(|(line, _)| line.text).collect();
        Self {
            is_indented: indented_count * 2 >= candidates.len(),
            is_single_spaced: unseparated_count * 2 > candidates.len(),
            // A script without dialogue has the same spacing, but its upper-case lines do not repeat.
            is_double_spaced: candidates.iter().all(|(_, next)| next.starts_paragraph)
                && distinct_cues.len() < candidates.len(),
        }
    }

    /// Returns the cues on `line`: none, one, or the two columns of dual dialogue.
    pub fn find_cues<'text>(&self, line: &Line<'text>, next: &Line) -> Vec<&'text str> {
        let has_cue_spacing = (line.starts_paragraph || self.is_single_spaced)
            && (!next.starts_paragraph || self.is_double_spaced);
        if !has_cue_spacing || next.is_heading {
            return Vec::new();
        }
        match line.text.split_once(DUAL_DIALOGUE_GAP) {
            Some((left, right)) if has_cue_form(left) && has_cue_form(right.trim()) => {
                vec![left, right.trim()]
            }
            _ if is_cue_candidate(line, next) && (!self.is_indented || is_indented(line, next)) => {
                vec![line.text]
            }
            _ => Vec::new(),
        }
    }
}

fn is_cue_candidate(line: &Line, next: &Line) -> bool {
    !line.is_heading && !next.is_heading && has_cue_form(line.text)
}

fn is_indented(line: &Line, next: &Line) -> bool {
    let min_difference = if next.text.starts_with('(') { 1 } else { MIN_CUE_INDENT_DIFFERENCE };
    line.indent >= next.indent + min_difference
}
