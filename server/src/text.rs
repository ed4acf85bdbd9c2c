use unicode_normalization::UnicodeNormalization;

/// Returns the form in which text is counted and stored: trimmed, with LF line endings, in NFC.
pub fn normalize_text(text: &str) -> String {
    text.trim_matches(is_trimmed).replace("\r\n", "\n").replace('\r', "\n").nfc().collect()
}

/// Matches JavaScript's `trim`, so that the app and the server count the same length.
fn is_trimmed(character: char) -> bool {
    character == '\u{feff}' || (character.is_whitespace() && character != '\u{85}')
}
