use setfolk::screenplay::{ScreenplayError, parse_screenplay};

use super::summarize_scenes;

const SCRIPT: &str = "\
INT. CAFÉ - DAY

Steam on the windows.

ZOÉ
You came.

BEN
(sitting)
I did.

CUT TO:

EXT. PIER - NIGHT

BEN (V.O.)
I should not have.

BEN (V.O.)
Not again.
";
const EXPECTED_SCENES: [&str; 2] = ["INT. CAFÉ - DAY: ZOÉ, BEN", "EXT. PIER - NIGHT: BEN"];

#[test]
fn characters_are_listed_once_in_order_of_first_line() {
    assert_eq!(parse_screenplay(SCRIPT.as_bytes()).unwrap().character_names, ["ZOÉ", "BEN"]);
}

#[test]
fn saved_and_pasted_forms_give_the_same_scenes() {
    for text in [
        format!("Title: The Pier\nAuthor: A. Writer\n\n{SCRIPT}"),
        format!("\u{feff}{}", SCRIPT.replace('\n', "\r\n")),
        SCRIPT.replace('\n', "\r"),
        SCRIPT.replace('\n', "  \n"),
        SCRIPT.replace("\n\n", "\n"),
        SCRIPT.replace('\n', "\n\n"),
        SCRIPT.replace(' ', "\u{a0}"),
        SCRIPT.replace('É', "E\u{301}"),
    ] {
        assert_eq!(summarize_scenes(&text), EXPECTED_SCENES, "{text:?}");
    }
}

#[test]
fn utf_16_with_a_byte_order_mark_is_read() {
    let bytes: Vec<u8> = format!("\u{feff}{SCRIPT}").encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(summarize_scenes(bytes), EXPECTED_SCENES);
}

#[test]
fn indentation_tells_cues_from_upper_case_action() {
    let text = "
1    INT. LAB - NIGHT                                  1

     THE MACHINE
     hums in a corner.

                         ANA                       *
               Is it on?
                         (MORE)
\u{c}                                                     2.
1    CONTINUED:                                        1

                         ANA (CONT'D)
               RUN
               everybody!

            BEN                     CLEO
     Where?                  How?
";

    assert_eq!(summarize_scenes(text), ["INT. LAB - NIGHT: ANA, BEN, CLEO"]);
}

#[test]
fn extensions_do_not_make_a_new_character() {
    let cues =
        ["ANA", "ANA (V.O.)", "ANA (cont’d)", "ANA (O.S.) (CONT'D)", "ANA V.O.", "ANA ^", "@Ana", "**ANA**"];

    for cue in cues {
        assert_eq!(summarize_scenes(format!("INT. LAB\n\n{cue}\nYes.\n")), ["INT. LAB: ANA"], "{cue}");
    }
}

#[test]
fn unusual_names_are_characters() {
    let text = "INT. LAB\n\nMcCOY\nA.\n\nDR. O'NEIL JR.\nB.\n\nCOP #2\nC.\n\n田中\nD.\n";

    assert_eq!(summarize_scenes(text), ["INT. LAB: MCCOY, DR. O'NEIL JR., COP #2, 田中"]);
}

#[test]
fn directions_and_sounds_are_not_characters() {
    let text =
        "INT. LAB\n\nBANG!\nA door.\n\nCLOSE ON ANA\nShe waits.\n\nFADE OUT.\nBlack.\n\n!ALARM\nIt rings.\n";

    assert_eq!(summarize_scenes(text), ["INT. LAB: "]);
}

#[test]
fn joint_cue_is_split_only_into_known_characters() {
    let text = "INT. A\n\nANA\nA.\n\nBEN\nB.\n\nINT. B\n\nANA & BEN\nC.\n\nR&B SINGER\nD.\n";

    assert_eq!(summarize_scenes(text), ["INT. A: ANA, BEN", "INT. B: ANA, BEN, R&B SINGER"]);
}

#[test]
fn boneyards_and_notes_are_ignored() {
    let text = "/*\nINT. CUT - DAY\n\nBEN\n*Gone.*\n*/\nINT. LAB - DAY [[recheck]]\n\n[[\nCLEO\nmaybe]]\n\nANA\nYes.\n";

    assert_eq!(summarize_scenes(text), ["INT. LAB - DAY: ANA"]);
}

#[test]
fn unusable_files_get_distinct_errors() {
    let docx = [b"PK\x03\x04".as_slice(), &[0; 26], b"word/document.xml"].concat();

    for (bytes, expected_error) in [
        (b"".as_slice(), ScreenplayError::NoScenes),
        (b"ANA\nHello.", ScreenplayError::NoScenes),
        (b"INT. CAF\xC9 - DAY", ScreenplayError::InvalidEncoding),
        (b"{\\rtf1 INT. LAB - DAY}", ScreenplayError::UnsupportedType("rtf".to_owned())),
        (&docx, ScreenplayError::UnsupportedType("docx".to_owned())),
    ] {
        assert_eq!(parse_screenplay(bytes), Err(expected_error));
    }
}
