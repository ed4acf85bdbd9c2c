//! Final Draft XML.

use std::sync::LazyLock;

use jumpcut::Element;
use regex::Regex;

use super::{ScreenplayError, compile_regex};

/// jumpcut would add the text of these elements to the heading that contains them, or read it as script.
static ANNOTATION: LazyLock<Regex> = LazyLock::new(|| {
    let patterns = ["ScriptNote", "Summary", "SceneArcBeats", "OmittedScene", "TitlePage", "ListItems"]
        .map(|name| format!(r"(?s:<{name}(?:\s[^>]*[^/])?>.*?</{name}>)"));
    compile_regex(&patterns.join("|"))
});

pub fn parse_fdx(xml: &str) -> Result<Vec<Element>, ScreenplayError> {
    // jumpcut accepts a truncated document and returns the scenes before the cut.
    if !xml.contains("</FinalDraft>") {
        return Err(ScreenplayError::UnreadableFile("the FDX document ends before </FinalDraft>".to_owned()));
    }
    jumpcut::parse_fdx(&ANNOTATION.replace_all(xml, ""))
        .map(|screenplay| screenplay.elements)
        .map_err(|error| ScreenplayError::UnreadableFile(format!("invalid FDX: {error}")))
}
