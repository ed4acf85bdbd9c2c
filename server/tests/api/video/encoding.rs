use serde_json::{Value, json};

use super::support::publish_on_new_server;
use crate::media::fixtures::{
    contains_bytes, convert_file, generate_file, generate_video, read_color_name, read_pixels,
};

const RED_THEN_BLUE: &str = "color=red:s=64x48:d=2[red];color=blue:s=64x48:d=2[blue];[red][blue]concat";

fn parse_seconds(value: &Value) -> f64 {
    value.as_str().unwrap().parse().unwrap()
}

async fn extract_h264_stream(video: &[u8]) -> Vec<u8> {
    convert_file("ffmpeg -v error -i input -map 0:v -c copy output.h264", video).await
}

/// Adds a GPS location and a timecode track, as a phone or camera does.
async fn generate_video_with_metadata() -> Vec<u8> {
    let options = "-metadata location=+48.8577+002.2950/ -metadata make=ExampleCamera -timecode 01:00:00:00";
    generate_file("testsrc2=s=64x48:d=2;sine=d=2", &format!("{options} output.mov")).await
}

#[tokio::test]
async fn webm_becomes_h264_and_aac_with_its_index_first() {
    let webm = generate_file("testsrc2=s=64x48:d=1;sine=d=1", "-c:v libvpx output.webm").await;

    let video = publish_on_new_server(webm, json!({})).await;

    let first_box_size = usize::from(video.file[3]);
    assert_eq!(video.list_codecs(), ["h264", "aac"]);
    assert_eq!(&video.file[first_box_size + 4..][..4], b"moov");
}

#[tokio::test]
async fn compatible_untouched_clip_is_remuxed() {
    let source = generate_video(2).await;

    let video =
        publish_on_new_server(source.clone(), json!({ "trim": { "startMs": 0, "endMs": 2010 } })).await;

    assert_eq!(extract_h264_stream(&video.file).await, extract_h264_stream(&source).await);
}

#[tokio::test]
async fn remuxing_and_transcoding_both_drop_metadata_and_data_tracks() {
    for fields in [json!({}), json!({ "trim": { "startMs": 500, "endMs": 1500 } })] {
        let video = publish_on_new_server(generate_video_with_metadata().await, fields).await;

        assert_eq!(video.list_codecs(), ["h264", "aac"]);
        assert!(!contains_bytes(&video.file, b"+48.8577"));
        assert!(!contains_bytes(&video.file, b"ExampleCamera"));
    }
}

#[tokio::test]
async fn video_without_audio_publishes() {
    let source = generate_file("testsrc2=s=64x48:d=1", "-c:v mpeg4 output.mp4").await;

    assert_eq!(publish_on_new_server(source, json!({})).await.list_codecs(), ["h264"]);
}

#[tokio::test]
async fn video_with_audio_as_the_first_stream_publishes() {
    let source = generate_file("sine=d=1;testsrc2=s=64x48:d=1", "-c:v mpeg4 output.mov").await;

    assert_eq!(publish_on_new_server(source, json!({})).await.list_codecs(), ["h264", "aac"]);
}

#[tokio::test]
async fn single_frame_video_publishes_with_a_cover() {
    let source = generate_file("color=blue:s=64x48", "-frames:v 1 -c:v mpeg4 output.mp4").await;

    let video = publish_on_new_server(source, json!({})).await;

    assert_eq!(read_color_name(&video.cover, 0, 0.5, 0.5).await, "blue");
}

#[tokio::test]
async fn odd_dimensions_become_even() {
    let source = generate_file("testsrc=s=65x49:d=1,format=yuv420p", "-c:v libvpx output.webm").await;

    assert_eq!(publish_on_new_server(source, json!({})).await.get_size(), json!([64, 48]));
}

#[tokio::test]
async fn video_in_4k_at_60_fps_becomes_1080p_at_30_fps() {
    let source = generate_file("color=s=2160x3840:r=60:d=0.1", "-preset ultrafast output.mp4").await;

    let video = publish_on_new_server(source, json!({})).await;

    assert_eq!(video.get_size(), json!([1080, 1920]));
    assert_eq!(video.probe["streams"][0]["avg_frame_rate"], "30/1");
}

#[tokio::test]
async fn rotated_video_is_transcoded_upright() {
    let mut source = generate_file("color=red:s=32x48:d=1,pad=64:48:0:0:blue", "-c:v mpeg4 output.mp4").await;
    // The track header's matrix, turned 90 degrees clockwise: the red left half displays on top.
    let matrix_offset = source.windows(4).position(|name| name == b"tkhd").unwrap() + 44;
    let matrix: Vec<u8> = [0, 0x10000, 0, -0x10000, 0].into_iter().flat_map(i32::to_be_bytes).collect();
    source[matrix_offset..][..matrix.len()].copy_from_slice(&matrix);

    let video = publish_on_new_server(source, json!({})).await;

    assert_eq!(video.get_size(), json!([48, 64]));
    assert_eq!(read_color_name(&video.file, 0, 0.5, 0.2).await, "red");
    assert_eq!(read_color_name(&video.cover, 0, 0.5, 0.8).await, "blue");
}

#[tokio::test]
async fn hdr_becomes_8_bit_bt709_with_distinct_highlights() {
    // Reference white on the left and 1,000 nits on the right, as 10-bit code values.
    for (transfer, white, peak) in [("arib-std-b67", 721, 940), ("smpte2084", 573, 723)] {
        let graph =
            format!("color=s=64x48:d=0.2,format=yuv420p10le,geq='if(lt(X,32),{white},{peak})':512:512");
        let tags = format!("-color_trc {transfer} -color_primaries bt2020 -colorspace bt2020nc");
        let video =
            publish_on_new_server(generate_file(&graph, &format!("{tags} output.mp4")).await, json!({}))
                .await;

        let stream = &video.probe["streams"][0];
        assert_eq!(
            json!([
                stream["pix_fmt"],
                stream["color_transfer"],
                stream["color_primaries"],
                stream["color_space"]
            ]),
            json!(["yuv420p", "bt709", "bt709", "bt709"])
        );
        let row = read_pixels(&video.file, "crop=64:1").await;
        assert!(matches!((row[3 * 8], row[3 * 56]), (170..=200, 245..=255)), "{transfer} row is {row:?}");
    }
}

#[tokio::test]
async fn full_range_video_keeps_its_contrast() {
    let source = generate_file("color=0x202020:s=64x48:d=0.2", "-pix_fmt yuvj420p output.mp4").await;

    let video = publish_on_new_server(source, json!({})).await;

    assert_eq!(video.probe["streams"][0]["pix_fmt"], "yuv420p");
    assert!(matches!(read_pixels(&video.file, "crop=1:1").await[0], 29..=35));
}

#[tokio::test]
async fn variable_frame_rate_trimmed_to_90_seconds_stays_in_sync() {
    // The picture turns white and a tone starts at 50 s; the frame rate drops from 30 to 10 at 20 s.
    let graph = "color=s=32x32:r=30:d=100,drawbox=c=white:t=fill:enable='gte(t,50)',\
                 select='lt(t,20)+not(mod(n,3))';sine=r=8000:d=50,adelay=50s";
    let source = generate_file(graph, "-fps_mode vfr -preset ultrafast output.mp4").await;

    let video = publish_on_new_server(source, json!({ "trim": { "startMs": 5000, "endMs": 95000 } })).await;

    for stream in video.probe["streams"].as_array().unwrap() {
        assert!((parse_seconds(&stream["duration"]) - 90.0).abs() <= 1.0 / 30.0, "{stream}");
    }
    assert_eq!(read_color_name(&video.file, 44_950, 0.5, 0.5).await, "black");
    assert_eq!(read_color_name(&video.file, 45_000, 0.5, 0.5).await, "white");
    let samples = convert_file("ffmpeg -v error -i input -ac 1 -ar 1000 -f s8 output.pcm", &video.file).await;
    let tone_start_ms = samples.iter().position(|sample| sample.cast_signed().abs() > 3).unwrap();
    assert!(tone_start_ms.abs_diff(45_000) <= 33, "the tone starts at {tone_start_ms} ms");
}

#[tokio::test]
async fn muted_video_has_no_audio() {
    let video = publish_on_new_server(generate_video(1).await, json!({ "isMuted": true })).await;

    assert_eq!(video.list_codecs(), ["h264"]);
}

#[tokio::test]
async fn cover_position_refers_to_the_source() {
    let source = generate_file(RED_THEN_BLUE, "output.mp4").await;

    let fields = json!({ "trim": { "startMs": 1500, "endMs": 4000 }, "coverMs": 1900 });
    let video = publish_on_new_server(source, fields).await;

    assert_eq!(read_color_name(&video.cover, 0, 0.5, 0.5).await, "red");
}

#[tokio::test]
async fn cover_at_the_very_end_is_the_last_frame() {
    let source = generate_file(RED_THEN_BLUE, "output.mp4").await;

    let video = publish_on_new_server(source, json!({ "coverMs": 4000 })).await;

    assert_eq!(read_color_name(&video.cover, 0, 0.5, 0.5).await, "blue");
}
