//! How a query's text matches catalog items, as SQL over the alias `item`. `$2` is `text` and `$3` is `tsqueries`.

/// The matches of one tier rank above those of the next, whatever their scores.
const TIER_RELEVANCE_STEP: usize = 1_000_000;

pub const TITLE_CONTAINS_TEXT: &str = "contains_query(item.search_title, $2)";
const TITLE_HAS_ONE_TYPO: &str = "is_one_typo_from_query(item.search_title, $2)";
const TITLE_RESEMBLES_TEXT: &str = "resembles_query(item.search_title, $2)";
const TITLE_SIMILARITY: &str = "(1000 * word_similarity(normalize_search_text($2), item.search_title))::int";

pub struct TextTier {
    pub condition: String,
    /// Orders the tier, at the cost of reading all of its matches. Without it the newest comes first.
    pub score: Option<String>,
}

impl TextTier {
    pub fn new(condition: &str) -> Self {
        Self { condition: condition.to_owned(), score: None }
    }
}

pub struct TextMatch {
    pub text: String,
    pub tsqueries: Vec<String>,
    /// The best first. The tiers for typos in the title follow them.
    pub tiers: Vec<TextTier>,
}

impl TextMatch {
    /// Returns the condition that holds for the matches of every tier.
    pub(super) fn format_condition(&self) -> String {
        let conditions = self.tiers.iter().map(|tier| tier.condition.as_str()).chain([TITLE_RESEMBLES_TEXT]);
        format!("(({}))", conditions.collect::<Vec<_>>().join(") OR ("))
    }

    /// Returns each tier's condition, which excludes the matches of the tiers before it, and its relevance.
    pub(super) fn format_ranked_tiers(&self) -> Vec<(String, String)> {
        let typo_tiers = [
            TextTier::new(TITLE_HAS_ONE_TYPO),
            TextTier { condition: TITLE_RESEMBLES_TEXT.to_owned(), score: Some(TITLE_SIMILARITY.to_owned()) },
        ];
        let tiers: Vec<&TextTier> = self.tiers.iter().chain(&typo_tiers).collect();
        let format_tier = |(index, tier): (usize, &&TextTier)| {
            let exclusions: String =
                tiers[..index].iter().map(|better| format!(" AND NOT ({})", better.condition)).collect();
            let base_relevance = (tiers.len() - index) * TIER_RELEVANCE_STEP;
            (
                format!("({}){exclusions}", tier.condition),
                format!("{base_relevance} + {}", tier.score.as_deref().unwrap_or("0")),
            )
        };
        tiers.iter().enumerate().map(format_tier).collect()
    }
}
