//! Generates small media files, and inspects those that the server returns.

use std::process::Output;

use serde_json::Value;
use tempfile::TempDir;
use tokio::process::Command;

/// Runs `command_line` in a new directory that holds `input` as the file `input`.
async fn run_tool(command_line: &str, input: &[u8]) -> (TempDir, Output) {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("input"), input).unwrap();
    let mut words = command_line.split_whitespace();
    let mut command = Command::new(words.next().unwrap());
    let output = command.args(words).current_dir(&directory).output().await.unwrap();
    assert!(output.status.success(), "{command_line}: {}", String::from_utf8_lossy(&output.stderr));
    (directory, output)
}

/// Returns the file `output.*` that `command_line` writes.
pub async fn convert_file(command_line: &str, input: &[u8]) -> Vec<u8> {
    let (directory, _) = run_tool(command_line, input).await;
    let paths = std::fs::read_dir(&directory).unwrap().map(|entry| entry.unwrap().path());
    let output_path = paths.into_iter().find(|path| path.file_stem().unwrap() == "output");
    std::fs::read(output_path.unwrap()).unwrap()
}

/// Encodes an FFmpeg filter graph. `output` holds the output options and a file name `output.*`.
pub async fn generate_file(graph: &str, output: &str) -> Vec<u8> {
    convert_file(&format!("ffmpeg -v error -filter_complex {graph} {output}"), &[]).await
}

pub async fn generate_png(graph: &str) -> Vec<u8> {
    generate_file(graph, "-frames:v 1 output.png").await
}

/// A 64x48 H.264/AAC MP4.
pub async fn generate_video(duration_seconds: u32) -> Vec<u8> {
    let graph = format!("testsrc2=s=64x48:r=10:d={duration_seconds};sine=r=8000:d={duration_seconds}");
    generate_file(&graph, "-preset ultrafast -movflags +faststart output.mp4").await
}

/// A JPEG that displays 40x80, red above blue, and whose EXIF has orientation 6 and a GPS latitude reference.
pub async fn generate_rotated_jpeg_with_gps() -> Vec<u8> {
    let jpeg = generate_file("color=red:s=40x40,pad=80:40:0:0:blue", "-frames:v 1 output.jpg").await;
    let exif: &[&[u8]] = &[
        b"Exif\0\0MM\0\x2a\0\0\0\x08\0\x02",
        b"\x01\x12\0\x03\0\0\0\x01\0\x06\0\0",          // Orientation: 6
        b"\x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0",  // GPS directory at offset 38
        b"\0\x01\0\x01\0\x02\0\0\0\x02N\0\0\0\0\0\0\0", // GPSLatitudeRef: N
    ];
    let exif = exif.concat();
    let segment_length = u16::try_from(exif.len() + 2).unwrap().to_be_bytes();
    [&jpeg[..2], b"\xff\xe1", &segment_length, &exif, &jpeg[2..]].concat()
}

/// Returns ffprobe's `format` and `streams`.
pub async fn probe_file(file: &[u8]) -> Value {
    let (_, output) = run_tool("ffprobe -v error -of json -show_format -show_streams input", file).await;
    serde_json::from_slice(&output.stdout).unwrap()
}

/// Returns the RGB bytes of the first frame that passes the FFmpeg `filters`.
pub async fn read_pixels(file: &[u8], filters: &str) -> Vec<u8> {
    let command_line = format!("ffmpeg -v error -i input -vf format=rgb24,{filters} -frames:v 1 output.rgb");
    convert_file(&command_line, file).await
}

/// Names the colour of the first frame at `position_ms`, at fractions `x` and `y` of its size.
pub async fn read_color_name(file: &[u8], position_ms: u32, x: f64, y: f64) -> &'static str {
    let pixel = read_pixels(file, &format!("trim=start={position_ms}ms,crop=1:1:iw*{x}:ih*{y}")).await;
    match pixel[..] {
        [200..=255, 0..=55, 0..=55] => "red",
        [0..=55, 200..=255, 0..=55] => "lime",
        [0..=55, 0..=55, 200..=255] => "blue",
        [235..=255, 235..=255, 235..=255] => "white",
        [0..=20, 0..=20, 0..=20] => "black",
        _ => "other",
    }
}

pub fn contains_bytes(file: &[u8], needle: &[u8]) -> bool {
    file.windows(needle.len()).any(|window| window == needle)
}
