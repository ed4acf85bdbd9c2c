use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Breakdown {
    pub scenes: Vec<Scene>,
    /// Speaking characters in upper case, in order of their first line.
    pub character_names: Vec<String>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Scene {
    /// As typed, without its scene number.
    pub heading: String,
    /// `None` for a heading without INT. or EXT.
    pub setting: Option<SceneSetting>,
    /// In upper case, so that scenes group by it.
    pub location_name: String,
    /// In upper case: "DAY", "LATE NIGHT", "CONTINUOUS".
    pub time_of_day: Option<String>,
    pub character_names: Vec<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SceneSetting {
    Interior,
    Exterior,
    InteriorExterior,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, thiserror::Error)]
pub enum ScreenplayError {
    #[error("the PDF has images but no text layer; export it from the screenwriting program")]
    ScannedPdf,
    #[error("the PDF requires a password; export it without one")]
    EncryptedPdf,
    #[error("the file has no scene heading, such as INT. KITCHEN - DAY")]
    NoScenes,
    #[error("the file is not UTF-8 text; save it as UTF-8")]
    InvalidEncoding,
    #[error("the file is unreadable: {0}")]
    UnreadableFile(String),
    #[error("file type {0} is not supported; use Fountain, plain text, FDX or PDF")]
    UnsupportedType(String),
}
