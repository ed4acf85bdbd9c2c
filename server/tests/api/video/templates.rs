use serde_json::{Value, json};

use super::support::{PublishedVideo, publish_on_new_server, spawn_server_with_user};
use crate::{
    media::fixtures::{generate_file, read_color_name, read_pixels},
    support::pluck,
};

const FRAME_WIDTH: usize = 360;

async fn publish_with_template(template_id: &str, title_card: Value) -> PublishedVideo {
    let source = generate_file("color=blue:s=360x640:r=24:d=2", "-preset ultrafast output.mp4").await;
    publish_on_new_server(source, json!({ "templateId": template_id, "titleCard": title_card })).await
}

/// Returns the last column that holds text, in the 24 rows of the first frame around `center_y`.
async fn measure_title_end(template_id: &str, center_y: usize, title: &str) -> usize {
    let video = publish_with_template(template_id, json!({ "title": title })).await;
    let pixels = read_pixels(&video.file, &format!("crop=iw:24:0:{center_y}-12")).await;
    // Neither the footage nor the card's background has much green.
    let green_values = pixels.as_chunks::<3>().0.iter().map(|[_, green, _]| *green);
    green_values
        .enumerate()
        .filter(|(_, green)| *green > 120)
        .map(|(index, _)| index % FRAME_WIDTH)
        .max()
        .unwrap()
}

#[tokio::test]
async fn templates_are_listed() {
    let (_server, user) = spawn_server_with_user().await;

    let catalog = user.get("/reel-templates").await.expect_success();

    assert_eq!(pluck(&catalog, "/id"), ["clean", "lower_third", "slate", "widescreen", "showreel", "on_set"]);
}

#[tokio::test]
async fn every_template_renders_at_its_aspect_ratio() {
    let title_card = json!({ "title": "मेहर राव 🎬", "subtitle": "ليلى حداد", "detail": "田中太郎" });
    let expected_sizes = [
        ("clean", [360, 640]),
        ("lower_third", [360, 640]),
        ("slate", [360, 640]),
        ("widescreen", [360, 150]),
        ("showreel", [360, 640]),
        ("on_set", [360, 640]),
    ];

    for (template_id, expected_size) in expected_sizes {
        let video = publish_with_template(template_id, title_card.clone()).await;

        assert_eq!(video.get_size(), json!(expected_size), "{template_id}");
    }
}

#[tokio::test]
async fn title_card_ends_halfway_through_a_short_video() {
    let video = publish_with_template("slate", json!({ "title": "Meher Rao" })).await;

    assert_eq!(read_color_name(&video.file, 0, 0.5, 0.1).await, "other");
    assert_eq!(read_color_name(&video.file, 1100, 0.5, 0.1).await, "blue");
}

#[tokio::test]
async fn title_card_without_a_duration_stays_to_the_end() {
    let video = publish_with_template("on_set", json!({ "title": "Day 3" })).await;

    let pixel = read_pixels(&video.file, "trim=start=1900ms,crop=1:1:28:115").await;

    assert!(matches!(pixel[..], [225..=245, 178..=198, 84..=104]), "pixel is {pixel:?}");
}

#[tokio::test]
async fn title_with_filter_syntax_is_rendered_literally() {
    let end_x = measure_title_end("lower_third", 474, r#"50% off: it's {a} \ "test""#).await;

    assert!((278..=285).contains(&end_x), "the title ends at {end_x}");
}

#[tokio::test]
async fn title_with_markup_is_rendered_literally() {
    let end_x = measure_title_end("lower_third", 474, "<b>I</b> &amp;").await;

    // Interpreted as markup, the title would be "I &" and end near column 55.
    assert!(end_x > 190, "the title ends at {end_x}");
}

#[tokio::test]
async fn longest_title_shrinks_to_fit_the_card() {
    let end_x = measure_title_end("slate", 324, &"W".repeat(40)).await;

    // The centred card is 88% of the frame wide with 8% of padding, so its text ends at column 310.
    assert!((305..=310).contains(&end_x), "the title ends at {end_x}");
}

#[tokio::test]
async fn invisible_title_draws_no_card() {
    let video = publish_with_template("slate", json!({ "title": "\u{200b}" })).await;

    assert_eq!(read_color_name(&video.file, 0, 0.5, 0.5).await, "blue");
}
