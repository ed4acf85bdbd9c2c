use pdf_extract::{Document, Object, Stream, dictionary};
use setfolk::screenplay::{ScreenplayError, parse_screenplay};

use super::summarize_scenes;

/// Pages can draw the font /Courier, the image /Scan, and the form /Loop, which draws itself.
pub fn build_pdf(page_contents: &[String]) -> Vec<u8> {
    let mut document = Document::with_version("1.5");
    let font = dictionary! { "Type" => "Font", "Subtype" => "Type1", "BaseFont" => "Courier" };
    let image_id = document.add_object(Stream::new(dictionary! { "Subtype" => "Image" }, b"Tf".to_vec()));
    let form_id = document.add_object(Stream::new(dictionary! { "Subtype" => "Form" }, b"/Loop Do".to_vec()));
    let pages_id = document.new_object_id();
    let mut page_ids: Vec<Object> = Vec::new();
    for content in page_contents {
        let content_id = document.add_object(Stream::new(dictionary! {}, content.clone().into_bytes()));
        let page = dictionary! { "Type" => "Page", "Parent" => pages_id, "Contents" => content_id };
        page_ids.push(document.add_object(page).into());
    }
    let pages = dictionary! {
        "Type" => "Pages",
        "Count" => page_ids.len() as i64,
        "Kids" => page_ids,
        "MediaBox" => [0, 0, 612, 792].map(Object::from).to_vec(),
        "Resources" => dictionary! {
            "Font" => dictionary! { "Courier" => font },
            "XObject" => dictionary! { "Scan" => image_id, "Loop" => form_id },
        },
    };
    document.objects.insert(pages_id, pages.into());
    let catalog_id = document.add_object(dictionary! { "Type" => "Catalog", "Pages" => pages_id });
    document.trailer.set("Root", catalog_id);
    let mut bytes = Vec::new();
    document.save_to(&mut bytes).unwrap();
    bytes
}

/// Each item is (line index, points from the left edge, text).
fn draw_lines(lines: &[(i32, i32, &str)]) -> String {
    let draw_line = |(line_index, left, text): &(i32, i32, &str)| {
        format!("BT /Courier 12 Tf {left} {} Td ({text}) Tj ET\n", 720 - line_index * 12)
    };
    lines.iter().map(draw_line).collect()
}

pub fn draw_scene_page() -> String {
    draw_lines(&[
        (0, 54, "7"),
        (0, 108, "INT. LAB - NIGHT"),
        (0, 540, "7"),
        (2, 108, "THE MACHINE"),
        (3, 108, "hums in a corner."),
        (5, 266, "ANA (V.O.)"),
        (6, 180, "Is it on?"),
    ])
}

#[test]
fn columns_of_dual_dialogue_are_two_characters() {
    let second_page = draw_lines(&[(0, 180, "BEN"), (0, 400, "OLD MAN"), (1, 108, "No."), (1, 330, "Yes.")]);

    assert_eq!(
        summarize_scenes(build_pdf(&[draw_scene_page(), second_page])),
        ["INT. LAB - NIGHT: ANA, BEN, OLD MAN"]
    );
}

#[test]
fn watermark_and_overprinted_text_do_not_change_the_result() {
    let watermark = "BT /Courier 12 Tf 0.7 0.7 -0.7 0.7 280 640 Tm (CONFIDENTIAL DRAFT) Tj ET";
    let pdf = build_pdf(&[draw_scene_page().repeat(2) + watermark]);

    assert_eq!(summarize_scenes(pdf), ["INT. LAB - NIGHT: ANA"]);
}

#[test]
fn scan_with_a_scanner_stamp_is_reported_as_scanned() {
    let pdf = build_pdf(&[draw_lines(&[(55, 400, "Scanned by phone")]) + "/Scan Do"]);

    assert_eq!(parse_screenplay(&pdf), Err(ScreenplayError::ScannedPdf));
}

#[test]
fn text_without_headings_has_no_scenes() {
    let pdf = build_pdf(&[draw_lines(&[(
        0,
        108,
        "Invoice 42 for the hire of one camera, two lenses and a tripod.",
    )])]);

    assert_eq!(parse_screenplay(&pdf), Err(ScreenplayError::NoScenes));
}

#[test]
fn truncated_file_is_unreadable() {
    let pdf = build_pdf(&[draw_scene_page()]);

    assert!(matches!(parse_screenplay(&pdf[..100]), Err(ScreenplayError::UnreadableFile(_))));
}

#[test]
fn library_panic_becomes_an_error() {
    let pdf = build_pdf(&["BT /MissingFont 12 Tf (A) Tj ET".to_owned()]);

    assert_eq!(parse_screenplay(&pdf), Err(ScreenplayError::UnreadableFile("malformed content".to_owned())));
}
