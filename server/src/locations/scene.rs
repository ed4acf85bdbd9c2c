//! Matches a scene heading or a description to locations, through its words and their synonyms.

use std::{
    cmp::Reverse,
    collections::{BTreeMap, HashSet},
};

use sqlx::PgPool;

use crate::{
    catalog::{TITLE_CONTAINS_TEXT, TextMatch, TextTier},
    error::ApiResult,
    text_search::prepare_search_query,
};

const TITLE_VECTOR: &str = "ts_filter(item.search_vector, '{a}')";

/// A row of `expand_scene_terms`.
struct SceneTerm {
    /// Terms with the same concept stand for one word or phrase of the scene.
    concept: String,
    term: String,
    tsquery: String,
    weight: i32,
    is_modifier: bool,
}

pub struct Scene {
    text: String,
    /// The strongest first.
    terms: Vec<SceneTerm>,
}

/// One way in which a location can match a concept.
#[derive(Clone)]
struct TermMatch {
    condition: String,
    score: i32,
}

/// Returns `None` for a blank query.
pub async fn expand_scene(pool: &PgPool, query: Option<&str>) -> ApiResult<Option<Scene>> {
    let Some(text) = prepare_search_query(query) else { return Ok(None) };
    let terms = sqlx::query_as!(
        SceneTerm,
        r#"SELECT concept AS "concept!", term AS "term!", query::text AS "tsquery!", weight AS "weight!",
                  is_modifier AS "is_modifier!"
           FROM expand_scene_terms($1) ORDER BY weight DESC, numnode(query) DESC, term"#,
        text,
    )
    .fetch_all(pool)
    .await?;
    Ok(Some(Scene { text, terms }))
}

impl Scene {
    pub fn list_tsqueries(&self) -> Vec<String> {
        self.terms.iter().map(|term| term.tsquery.clone()).collect()
    }

    /// Returns each concept's strongest matching term. `term_matches` is parallel to `list_tsqueries`.
    pub fn list_matched_terms(&self, term_matches: &[bool]) -> Vec<String> {
        let (mut concepts, mut terms) = (HashSet::new(), HashSet::new());
        let matching_terms = self.terms.iter().zip(term_matches).filter(|(_, is_match)| **is_match);
        matching_terms
            .filter(|(term, _)| concepts.insert(&term.concept) && terms.insert(&term.term))
            .map(|(term, _)| term.term.clone())
            .collect()
    }

    /// The tiers are: the best match of every concept, that of every subject, any term, and a part of the title.
    pub fn build_text_match(&self) -> TextMatch {
        let (subjects, modifiers) = (self.list_concept_matches(false), self.list_concept_matches(true));
        let concepts = [subjects.as_slice(), modifiers.as_slice()].concat();
        let score = concepts.iter().map(|matches| format_score(matches)).collect::<Vec<_>>().join(" + ");
        let mut tiers = Vec::new();
        if !concepts.is_empty() {
            tiers.push(TextTier::new(&format_best_condition(&concepts)));
            if !subjects.is_empty() && !modifiers.is_empty() {
                tiers.push(TextTier {
                    condition: format_best_condition(&subjects),
                    score: Some(score.clone()),
                });
            }
            tiers.push(TextTier { condition: self.format_any_term_condition(), score: Some(score) });
        }
        tiers.push(TextTier::new(TITLE_CONTAINS_TEXT));
        TextMatch { text: self.text.clone(), tsqueries: self.list_tsqueries(), tiers }
    }

    /// Lists the ways to match each concept, the best first. A subject scores half as much again in the title.
    fn list_concept_matches(&self, is_modifier: bool) -> Vec<Vec<TermMatch>> {
        let mut concepts: BTreeMap<&str, Vec<TermMatch>> = BTreeMap::new();
        for (index, term) in self.terms.iter().enumerate().filter(|(_, term)| term.is_modifier == is_modifier)
        {
            let build_match = |vector: &str, factor: i32| TermMatch {
                condition: format!("{vector} @@ {}", format_tsquery(index)),
                score: term.weight * factor,
            };
            let matches = concepts.entry(&term.concept).or_default();
            matches.push(build_match("item.search_vector", 2));
            if !is_modifier {
                matches.push(build_match(TITLE_VECTOR, 3));
            }
            matches.sort_by_key(|term_match| Reverse(term_match.score));
        }
        concepts.into_values().collect()
    }

    /// A modifier only reorders results, unless the scene has nothing else.
    fn format_any_term_condition(&self) -> String {
        let has_subject = self.terms.iter().any(|term| !term.is_modifier);
        let terms = self.terms.iter().enumerate().filter(|(_, term)| term.is_modifier != has_subject);
        let tsqueries: Vec<String> = terms.map(|(index, _)| format_tsquery(index)).collect();
        format!("item.search_vector @@ ({})", tsqueries.join(" || "))
    }
}

fn format_tsquery(term_index: usize) -> String {
    format!("$3[{}]::tsquery", term_index + 1)
}

fn format_best_condition(concepts: &[Vec<TermMatch>]) -> String {
    let format_concept = |matches: &Vec<TermMatch>| {
        let best_matches = matches.iter().take_while(|term_match| term_match.score == matches[0].score);
        let conditions: Vec<&str> = best_matches.map(|term_match| term_match.condition.as_str()).collect();
        format!("({})", conditions.join(" OR "))
    };
    concepts.iter().map(format_concept).collect::<Vec<_>>().join(" AND ")
}

fn format_score(matches: &[TermMatch]) -> String {
    let cases: String = matches
        .iter()
        .map(|TermMatch { condition, score }| format!("WHEN {condition} THEN {score} "))
        .collect();
    format!("CASE {cases}ELSE 0 END")
}
