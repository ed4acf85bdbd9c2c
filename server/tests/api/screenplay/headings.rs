use setfolk::screenplay::{
    Scene,
    SceneSetting::{Exterior, Interior, InteriorExterior},
    parse_screenplay,
};

use super::summarize_scenes;

fn parse_scene(heading: &str) -> Scene {
    parse_screenplay(format!("{heading}\n\nRain falls.\n").as_bytes()).expect(heading).scenes.remove(0)
}

#[test]
fn setting_is_read_as_writers_type_it() {
    for (heading, expected_setting) in [
        ("INT. CAR - DAY", Interior),
        ("INT CAR - DAY", Interior),
        ("INT.CAR - DAY", Interior),
        ("int. car - day", Interior),
        ("Interior: Car - Day", Interior),
        ("**EXT. CAR - DAY**", Exterior),
        ("EXT - CAR - DAY", Exterior),
        ("EST. CAR - DAY", Exterior),
        ("INT/EXT CAR - DAY", InteriorExterior),
        ("EXT. / INT. CAR - DAY", InteriorExterior),
        ("I/E CAR - DAY", InteriorExterior),
    ] {
        let scene = parse_scene(heading);
        assert_eq!(
            (scene.setting, scene.location_name.as_str()),
            (Some(expected_setting), "CAR"),
            "{heading}"
        );
    }
}

#[test]
fn time_of_day_is_split_from_the_location() {
    for (heading, expected_location, expected_time) in [
        ("INT. ROOF, NIGHT", "ROOF", Some("NIGHT")),
        ("INT. ROOF -- DAWN", "ROOF", Some("DAWN")),
        ("INT. ROOF — late afternoon", "ROOF", Some("LATE AFTERNOON")),
        ("INT. ROOF-DAY", "ROOF", Some("DAY")),
        ("INT. ROOF. DAY.", "ROOF", Some("DAY")),
        ("INT. ROOF NIGHT", "ROOF", Some("NIGHT")),
        ("INT. ROOF - DUSK (1985)", "ROOF", Some("DUSK")),
        ("INT. ROOF - NIGHT - FLASHBACK", "ROOF", Some("NIGHT")),
        ("INT. HOUSE - HALL - MOMENTS LATER", "HOUSE - HALL", Some("MOMENTS LATER")),
        ("INT. SCHOOL - DAY ROOM - CONTINUOUS", "SCHOOL - DAY ROOM", Some("CONTINUOUS")),
        ("INT. ALL-NIGHT DINER", "ALL-NIGHT DINER", None),
        ("INT. ANA’S  FLAT", "ANA'S FLAT", None),
    ] {
        let scene = parse_scene(heading);
        assert_eq!(
            (scene.location_name.as_str(), scene.time_of_day.as_deref()),
            (expected_location, expected_time)
        );
    }
}

#[test]
fn scene_number_is_removed() {
    for heading in [
        "12 EXT. PIER 9 12",
        "12A    EXT. PIER 9      12A",
        "12. EXT. PIER 9",
        "Scene 12: EXT. PIER 9",
        "EXT. PIER 9 #2-B#",
    ] {
        assert_eq!(parse_scene(heading).heading, "EXT. PIER 9", "{heading}");
    }
}

#[test]
fn prose_that_starts_like_a_heading_is_not_a_scene() {
    let text =
        "INT. OFFICE - DAY\n\nInterior design is her life\n\nANA\nExt. 204, please.\n\nEst. 1998, it says.\n";

    assert_eq!(summarize_scenes(text), ["INT. OFFICE - DAY: ANA"]);
}

#[test]
fn forced_heading_without_a_time_continues_the_scene() {
    let text = "EXT. POOL - DAY\n\n.BINOCULARS\n\nANA\nThere.\n\n.ORBIT - NIGHT\n\nBEN\nHere.\n";

    assert_eq!(summarize_scenes(text), ["EXT. POOL - DAY: ANA", "ORBIT - NIGHT: BEN"]);
}

#[test]
fn forced_headings_are_the_scenes_of_a_script_without_settings() {
    assert_eq!(summarize_scenes(".КУХНЯ\n\nАННА\nПривет.\n"), ["КУХНЯ: АННА"]);
}
