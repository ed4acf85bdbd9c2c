use std::time::Duration;

use setfolk::screenplay::{ScreenplayError, ScreenplayParser};

use super::pdf::{build_pdf, draw_scene_page};

fn create_parser() -> ScreenplayParser {
    ScreenplayParser::new(env!("CARGO_BIN_EXE_setfolk").into())
}

#[tokio::test]
async fn child_process_parses_120_pages() {
    let pdf = build_pdf(&vec![draw_scene_page(); 120]);

    let breakdown = create_parser().parse(&pdf).await.unwrap().unwrap();

    assert_eq!((breakdown.scenes.len(), breakdown.character_names), (120, vec!["ANA".to_owned()]));
}

#[tokio::test]
async fn stack_overflow_ends_only_the_child_process() {
    let result = create_parser().parse(&build_pdf(&["/Loop Do".to_owned()])).await.unwrap();

    assert_eq!(result, Err(ScreenplayError::UnreadableFile("parsing exceeded the memory limit".to_owned())));
}

#[tokio::test]
async fn slow_parse_ends_at_the_timeout() {
    let parser = create_parser().with_timeout(Duration::from_millis(1));

    let result = parser.parse(&build_pdf(&vec![draw_scene_page(); 120])).await.unwrap();

    assert_eq!(
        result,
        Err(ScreenplayError::UnreadableFile("parsing exceeded the timeout of 1ms".to_owned()))
    );
}

#[tokio::test]
async fn missing_executable_is_not_blamed_on_the_file() {
    let directory = tempfile::tempdir().unwrap();

    let error = ScreenplayParser::new(directory.path().join("setfolk")).parse(b"INT. LAB").await.unwrap_err();

    assert!(error.to_string().starts_with("parse-screenplay exited with code"), "{error}");
}
