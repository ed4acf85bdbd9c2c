//! Converts images to upright sRGB JPEGs without metadata.

use std::path::Path;

use base64::{Engine, engine::general_purpose::STANDARD};

use super::{
    dimensions::Dimensions,
    process::ProcessingResult,
    storage::{CARD_FILE_NAME, DISPLAY_FILE_NAME, SOURCE_FILE_NAME, THUMBNAIL_FILE_NAME},
    vips::{ImageHeader, Vips},
};

const DISPLAY_MAX_SIDE: i32 = 2048;
/// A card is as wide as the screen, and crops its photo to fill its height.
const CARD_MIN_DIMENSIONS: Dimensions = Dimensions { width: 1080, height: 720 };
const THUMBNAIL_MAX_SIDE: i32 = 720;
/// A thumbhash holds at most seven coefficients per axis, so more pixels would add nothing.
const PLACEHOLDER_MAX_SIDE: i32 = 32;
const PLACEHOLDER_FILE_NAME: &str = "placeholder.raw";
const JPEG_OPTIONS: &str = "[Q=80,strip,optimize_coding,background=255]";
/// Without the fallback import profile, libvips shifts the colours of an image that embeds none.
const SRGB_CONVERSION_OPTIONS: [&str; 2] = ["--import-profile=srgb", "--export-profile=srgb"];

pub struct ConvertedImage {
    pub dimensions: Dimensions,
    pub thumbhash: String,
}

/// Replaces the source file in `directory` with the display, card and thumbnail files. The source is
/// decoded once; the smaller sizes come from the display file.
pub async fn convert_image(directory: &Path, source: &ImageHeader) -> ProcessingResult<ConvertedImage> {
    // An RGB profile cannot import greyscale, which needs no conversion.
    let is_greyscale = source.get_integer("bands")? < 3;
    let color_options: &[&str] = if is_greyscale { &[] } else { &SRGB_CONVERSION_OPTIONS };
    write_jpeg(directory, SOURCE_FILE_NAME, DISPLAY_FILE_NAME, DISPLAY_MAX_SIDE, color_options).await?;
    tokio::fs::remove_file(directory.join(SOURCE_FILE_NAME)).await?;

    let dimensions = Vips::for_uploads(directory).read_header(DISPLAY_FILE_NAME).await?.get_dimensions()?;
    let ((), thumbhash) = tokio::try_join!(
        write_card(directory, dimensions),
        write_thumbnail(directory, DISPLAY_FILE_NAME, dimensions, THUMBNAIL_MAX_SIDE),
    )?;
    Ok(ConvertedImage { dimensions, thumbhash })
}

/// Writes nothing when the display file is no larger than a card needs.
async fn write_card(directory: &Path, display: Dimensions) -> ProcessingResult<()> {
    let card = display.shrink_to_cover(CARD_MIN_DIMENSIONS);
    if card == display {
        return Ok(());
    }
    write_jpeg(directory, DISPLAY_FILE_NAME, CARD_FILE_NAME, card.long_side(), &[]).await
}

/// Writes the thumbnail file from an sRGB image of `dimensions`, and returns its base64 thumbhash.
pub async fn write_thumbnail(
    directory: &Path,
    input_name: &str,
    dimensions: Dimensions,
    max_side: i32,
) -> ProcessingResult<String> {
    let ((), thumbhash) = tokio::try_join!(
        write_jpeg(directory, input_name, THUMBNAIL_FILE_NAME, max_side, &[]),
        calculate_thumbhash(directory, input_name, dimensions),
    )?;
    Ok(thumbhash)
}

async fn write_jpeg(
    directory: &Path,
    input_name: &str,
    output_name: &str,
    max_side: i32,
    color_options: &[&str],
) -> ProcessingResult<()> {
    let output = format!("{output_name}{JPEG_OPTIONS}");
    let size = max_side.to_string();
    let arguments = ["thumbnail", input_name, &output, &size, "--size=down", "--fail-on=truncated"];
    Vips::for_uploads(directory).run_operation(&[&arguments, color_options].concat()).await
}

async fn calculate_thumbhash(
    directory: &Path,
    input_name: &str,
    dimensions: Dimensions,
) -> ProcessingResult<String> {
    let placeholder = dimensions.shrink_to_fit(PLACEHOLDER_MAX_SIDE, PLACEHOLDER_MAX_SIDE);
    let Dimensions { width, height } = placeholder;
    Vips::for_uploads(directory)
        .run_operation(&[
            "thumbnail",
            input_name,
            PLACEHOLDER_FILE_NAME,
            &width.to_string(),
            &format!("--height={height}"),
            "--size=force",
        ])
        .await?;
    let placeholder_path = directory.join(PLACEHOLDER_FILE_NAME);
    let samples = tokio::fs::read(&placeholder_path).await?;
    tokio::fs::remove_file(&placeholder_path).await?;

    let rgba: Vec<u8> = if samples.len() as i64 == placeholder.pixel_count() {
        samples.iter().flat_map(|&grey| [grey, grey, grey, u8::MAX]).collect()
    } else {
        samples.as_chunks().0.iter().flat_map(|&[red, green, blue]| [red, green, blue, u8::MAX]).collect()
    };
    Ok(STANDARD.encode(thumbhash::rgba_to_thumb_hash(width as usize, height as usize, &rgba)))
}
