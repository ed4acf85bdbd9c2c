//! Splits a scene heading into setting, location and time of day.

use std::sync::LazyLock;

use regex::Regex;

use super::{Scene, SceneSetting, compile_regex, normalize_line};

const TIME_OF_DAY_PATTERN: &str = r"(?:(?:THE|THAT|NEXT|SAME|FOLLOWING|EARLY|LATE|LATER|MID|PRE)[\ -]?)*
    (?:DAY|NIGHT|MORNING|AFTERNOON|EVENING|DAWN|DUSK|SUNRISE|SUNSET|NOON|TWILIGHT|DAYBREAK)(?:\ ?TIME)?";
const OTHER_TIME_PATTERN: &str = r"(?:MAGIC|GOLDEN|BLUE)\ HOUR | CONTINUOUS | SAME(?:\ TIME)?
    | (?:[\w']+\ ){0,3}(?:LATER|EARLIER) | \d{1,2}(?::\d\d)?\ ?[AP]\.?M
    | DÍA | DIA | NOCHE | NOITE | TARDE | JOUR | NUIT | GIORNO | NOTTE | TAG | NACHT";

static FOUNTAIN_SCENE_NUMBER: LazyLock<Regex> = LazyLock::new(|| compile_regex(r" ?#[\w.-]+#$"));
static LEADING_SCENE_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(
        r"(?i)^(?:SC(?:ENE)?\.? ?)?(?<number>[A-Z]?\d+(?:[.-]\d+)?[A-Z]{0,2})(?:[.):] ?| )(?:[-–—] )?",
    )
});
static SETTING_PREFIX: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(
        r"(?xi)^(?:
            (?<both>(?:INT|EXT)(?:ERIOR)?\.?\ ?[/&-]?\ ?(?:INT|EXT)(?:ERIOR)? | I\.?/E | E\.?/I)
            | (?<interior>INT(?:ERIOR)?)
            | EXT(?:ERIOR)? | EST
        )[\ .:,–—][\ .:,–—-]*",
    )
});
/// The time follows a separator and may precede a remark: "ROOF - DAWN (1985)", "ROOF, NIGHT - FLASHBACK".
static SEPARATED_TIME: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(&format!(
        r"(?x)^(?<location>.+?)\ ?[-–—,.:/(]+\ ?(?<time>{TIME_OF_DAY_PATTERN}|{OTHER_TIME_PATTERN})
        (?:$|\ ?[–—,./()\[]|\ -|-[\ -]|\ \d)"
    ))
});
static TRAILING_TIME: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(&format!(r"(?x)^(?<location>.+?)\ (?<time>{TIME_OF_DAY_PATTERN})\.?$")));

/// Parses a line that is known to be a heading. The scene has no characters yet.
pub fn parse_heading(line: &str) -> Scene {
    let heading = remove_scene_number(&normalize_line(line));
    let (setting, description) = split_setting(&heading);
    let description = description.to_uppercase();
    let time_captures =
        SEPARATED_TIME.captures(&description).or_else(|| TRAILING_TIME.captures(&description));
    let location_name = time_captures.as_ref().map_or(description.as_str(), |captures| &captures["location"]);
    Scene {
        setting,
        location_name: location_name.trim_end_matches([' ', '-', '–', '—', ',', '.']).to_owned(),
        time_of_day: time_captures.map(|captures| captures["time"].to_owned()),
        character_names: Vec::new(),
        heading,
    }
}

/// Tells a heading from prose that starts like one: "Ext. 204, please." or "Interior design is her life".
pub fn is_heading(line: &str, starts_paragraph: bool) -> bool {
    // Most lines stop here, before any allocation.
    if !SETTING_PREFIX.is_match(line) && !LEADING_SCENE_NUMBER.is_match(line) {
        return false;
    }
    let scene = parse_heading(line);
    if scene.setting.is_none() || scene.location_name.is_empty() {
        return false;
    }
    let prefix = scene.heading.split([' ', '.']).next().unwrap_or_default();
    let is_abbreviated = !prefix.to_lowercase().ends_with("rior") && !prefix.eq_ignore_ascii_case("est");
    let is_sentence = line.ends_with(['.', '!', '?']);
    if prefix == prefix.to_uppercase() {
        is_abbreviated || starts_paragraph || scene.time_of_day.is_some()
    } else if is_abbreviated {
        scene.time_of_day.is_some() || (starts_paragraph && !is_sentence)
    } else {
        scene.time_of_day.is_some() && starts_paragraph && !is_sentence
    }
}

/// Shooting scripts print the number in both margins: "12 EXT. ROOF - DAWN 12".
fn remove_scene_number(line: &str) -> String {
    let line = FOUNTAIN_SCENE_NUMBER.replace(line, "");
    let Some(captures) = LEADING_SCENE_NUMBER.captures(&line) else { return line.into_owned() };
    let heading = &line[captures[0].len()..];
    if !SETTING_PREFIX.is_match(heading) {
        return line.into_owned();
    }
    let right_number = format!(" {}", &captures["number"]);
    heading.trim_end_matches('.').strip_suffix(&right_number).unwrap_or(heading).to_owned()
}

fn split_setting(heading: &str) -> (Option<SceneSetting>, &str) {
    let Some(captures) = SETTING_PREFIX.captures(heading) else { return (None, heading) };
    let setting = match (captures.name("both"), captures.name("interior")) {
        (Some(_), _) => SceneSetting::InteriorExterior,
        (_, Some(_)) => SceneSetting::Interior,
        _ => SceneSetting::Exterior,
    };
    (Some(setting), &heading[captures[0].len()..])
}
