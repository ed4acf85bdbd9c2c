//! Character cues: the line that names the speaker above dialogue.

use std::sync::LazyLock;

use regex::Regex;

use super::{compile_regex, normalize_line};

const MAX_NAME_WORD_COUNT: usize = 5;

static EXTENSIONS: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(r"(?i)\([^)]*\)?|\^|(?: (?:V[./]?O|O[./]?S|O\.C|CONT'?D)\.?)+ ?(?:$|\(.*)")
});
/// Upper-case lines that direct the camera or divide the script.
static DIRECTION: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(
        r"(?x)^(?:FADE|CUT|DISSOLVE|SMASH\ CUT|MATCH\ CUT|ANGLE|CLOSE\ ?-?UP|CLOSE\ ON|INSERT|INTERCUT|MONTAGE
            |FLASHBACK|SUPER:|TITLE|BACK\ TO|END\ OF|THE\ END|ACT|SERIES\ OF|CONTINUED|OMITTED)(?:\b|\ )
        | \b(?:POV|SHOT|LATER)$",
    )
});
/// Name prefixes that keep a lower-case letter in a cue: "McCLANE", "DeWITT".
static SURNAME_PREFIX: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"\b(?:Ma?c|De|Di|La|Le)(\p{Lu})"));
static ABBREVIATION_AT_END: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"\b(?:\p{Lu}|JR|SR)\.$"));

/// Returns the speaker in upper case, without extensions such as (V.O.) and (CONT'D).
pub fn parse_character_name(cue: &str) -> String {
    remove_extensions(cue).to_uppercase()
}

/// Judges the text alone. The lines around it decide whether it is a cue.
pub fn has_cue_form(line: &str) -> bool {
    let text_before_extension = line.split('(').next().unwrap_or_default();
    if text_before_extension.chars().filter(|character| character.is_lowercase()).count() > 2 {
        return false;
    }
    let name = remove_extensions(line.trim_matches(['*', '_']));
    let ends_as_name = name.ends_with(|character: char| !".,:;!?-–—…。！？।".contains(character))
        || ABBREVIATION_AT_END.is_match(&name);
    name.starts_with(char::is_alphanumeric)
        && name.contains(char::is_alphabetic)
        && !SURNAME_PREFIX.replace_all(&name, "$1").contains(char::is_lowercase)
        && name.split(' ').count() <= MAX_NAME_WORD_COUNT
        && ends_as_name
        && !DIRECTION.is_match(&name)
}

fn remove_extensions(cue: &str) -> String {
    normalize_line(&EXTENSIONS.replace_all(&normalize_line(cue), " "))
}
