use setfolk::screenplay::{ScreenplayError, parse_screenplay};

use super::summarize_scenes;

fn build_paragraph(paragraph_type: &str, text: &str) -> String {
    format!(r#"<Paragraph Type="{paragraph_type}"><Text>{text}</Text></Paragraph>"#)
}

fn build_speech(cue: &str) -> String {
    build_paragraph("Character", cue) + &build_paragraph("Dialogue", "Yes.")
}

fn build_fdx(paragraphs: &[String]) -> String {
    format!(r#"<?xml version="1.0"?><FinalDraft><Content>{}</Content></FinalDraft>"#, paragraphs.concat())
}

#[test]
fn dual_dialogue_has_both_speakers() {
    let dual_dialogue = build_speech("Ana (V.O.)") + &build_speech("BEN");
    let fdx = build_fdx(&[
        build_paragraph("Scene Heading", "INT. B&amp;B - DAY"),
        format!("<Paragraph><DualDialogue>{dual_dialogue}</DualDialogue></Paragraph>"),
    ]);

    assert_eq!(summarize_scenes(fdx), ["INT. B&B - DAY: ANA, BEN"]);
}

#[test]
fn notes_inside_a_heading_are_not_part_of_it() {
    let note = build_paragraph("General", "Rewrite this.");
    let fdx = build_fdx(&[format!(
        r#"<Paragraph Type="Scene Heading"><SceneProperties><SceneArcBeats/><Summary>{note}</Summary>
        </SceneProperties><ScriptNote ID="1">{note}</ScriptNote><Text>INT. LAB</Text></Paragraph>"#
    )]);

    assert_eq!(summarize_scenes(fdx), ["INT. LAB: "]);
}

#[test]
fn heading_typed_as_action_starts_a_scene() {
    let fdx = build_fdx(&[build_paragraph("Action", "EXT. PIER - NIGHT"), build_speech("ANA")]);

    assert_eq!(summarize_scenes(fdx), ["EXT. PIER - NIGHT: ANA"]);
}

#[test]
fn truncated_document_is_unreadable() {
    let fdx =
        build_fdx(&[build_paragraph("Scene Heading", "INT. LAB")]).replace("</Content></FinalDraft>", "");

    assert_eq!(
        parse_screenplay(fdx.as_bytes()),
        Err(ScreenplayError::UnreadableFile("the FDX document ends before </FinalDraft>".to_owned()))
    );
}
