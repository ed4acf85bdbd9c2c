mod fdx;
mod headings;
mod pdf;
mod plain_text;
mod subprocess;

use setfolk::screenplay::parse_screenplay;

/// Returns "HEADING: NAME, NAME" for each scene.
fn summarize_scenes(bytes: impl AsRef<[u8]>) -> Vec<String> {
    let scenes = parse_screenplay(bytes.as_ref()).unwrap().scenes;
    scenes.iter().map(|scene| format!("{}: {}", scene.heading, scene.character_names.join(", "))).collect()
}
