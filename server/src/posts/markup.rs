//! Hashtags and mentions in captions and comments.

use std::{collections::BTreeSet, sync::LazyLock};

use regex::Regex;

const MAX_MENTION_COUNT: usize = 20;
/// An entry of the `post_tags_tag` index holds about 2,700 bytes, and a caption can hold a longer word.
const MAX_TAG_LENGTH: usize = 100;

static HASHTAG_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"#(\w+)").expect("the pattern is valid"));
// The first group keeps an email address from counting as a mention.
static MENTION_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?:^|[^A-Za-z0-9_.])@([A-Za-z0-9_.]+)").expect("the pattern is valid"));

/// Returns a tag as it is stored: "#Behind The Scenes" becomes "behindthescenes".
pub fn normalize_tag(tag: &str) -> String {
    tag.chars()
        .filter(|character| *character != '#' && !character.is_whitespace())
        .collect::<String>()
        .to_lowercase()
}

pub fn extract_hashtags(caption: &str) -> Vec<String> {
    HASHTAG_PATTERN.captures_iter(caption).map(|captures| normalize_tag(&captures[1])).collect()
}

/// Returns the caption's hashtags together with `extra_tags`, each once.
pub fn collect_tags(caption: &str, extra_tags: &[String]) -> Vec<String> {
    let tags = extract_hashtags(caption).into_iter().chain(extra_tags.iter().map(|tag| normalize_tag(tag)));
    tags.filter(|tag| (1..=MAX_TAG_LENGTH).contains(&tag.chars().count()))
        .collect::<BTreeSet<_>>()
        .into_iter()
        .collect()
}

/// A full stop after a handle ends the sentence, and is not part of the handle.
pub fn extract_mentioned_handles(text: &str) -> Vec<String> {
    let mentions = MENTION_PATTERN.captures_iter(text).take(MAX_MENTION_COUNT);
    mentions.map(|captures| captures[1].trim_end_matches('.').to_lowercase()).collect()
}
