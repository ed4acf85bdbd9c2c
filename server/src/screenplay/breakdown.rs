//! Groups a screenplay's cues under its scene headings.

use std::collections::HashSet;

use jumpcut::Element;

use super::character::parse_character_name;
use super::heading::{is_heading, parse_heading};
use super::{Breakdown, Scene, ScreenplayError, normalize_line};

enum Entry {
    Heading(Scene),
    Speaker(String),
}

pub fn build_breakdown(elements: &[Element]) -> Result<Breakdown, ScreenplayError> {
    let entries: Vec<Entry> = elements.iter().flat_map(list_entries).collect();
    let has_settings =
        entries.iter().any(|entry| matches!(entry, Entry::Heading(scene) if scene.setting.is_some()));
    let cue_names: HashSet<String> = entries
        .iter()
        .filter_map(|entry| if let Entry::Speaker(name) = entry { Some(name.clone()) } else { None })
        .collect();

    let mut scenes: Vec<Scene> = Vec::new();
    let mut character_names = Vec::new();
    for entry in entries {
        match entry {
            Entry::Heading(scene) if has_settings && is_shot(&scene) => {}
            Entry::Heading(scene) => scenes.push(scene),
            Entry::Speaker(name) => {
                let names = split_joint_cue(&name, &cue_names);
                if let Some(scene) = scenes.last_mut() {
                    scene.character_names.extend(names.iter().cloned());
                }
                character_names.extend(names);
            }
        }
    }
    if scenes.is_empty() {
        return Err(ScreenplayError::NoScenes);
    }
    scenes.iter_mut().for_each(|scene| remove_duplicates(&mut scene.character_names));
    remove_duplicates(&mut character_names);
    Ok(Breakdown { scenes, character_names })
}

fn list_entries(element: &Element) -> Vec<Entry> {
    let entry = match element {
        Element::DialogueBlock(children) | Element::DualDialogueBlock(children) => {
            return children.iter().flat_map(list_entries).collect();
        }
        Element::SceneHeading(text, _) => Some(parse_heading(&text.plain_text()))
            .filter(|scene| scene.location_name.contains(char::is_alphanumeric))
            .map(Entry::Heading),
        // Final Draft leaves pasted headings in Action or General paragraphs.
        Element::Action(text, _) => Some(normalize_line(&text.plain_text()))
            .filter(|line| is_heading(line, false))
            .map(|line| Entry::Heading(parse_heading(&line))),
        Element::Character(text, _) => {
            Some(parse_character_name(&text.plain_text())).filter(|name| !name.is_empty()).map(Entry::Speaker)
        }
        _ => None,
    };
    entry.into_iter().collect()
}

/// A heading such as "SNIPER SCOPE POV" continues the current scene: it names no place to book.
fn is_shot(scene: &Scene) -> bool {
    scene.setting.is_none() && scene.time_of_day.is_none()
}

/// "ANA & BEN" is two speakers if each also speaks alone; "R&B SINGER" is one.
fn split_joint_cue(name: &str, cue_names: &HashSet<String>) -> Vec<String> {
    let names: Vec<String> =
        name.split(['&', '/', ',']).flat_map(|part| part.split(" AND ")).map(normalize_line).collect();
    if names.iter().all(|name| cue_names.contains(name)) { names } else { vec![name.to_owned()] }
}

pub fn remove_duplicates(names: &mut Vec<String>) {
    let mut seen_names = HashSet::new();
    names.retain(|name| seen_names.insert(name.clone()));
}
