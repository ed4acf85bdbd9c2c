//! Reads an OpenAddresses CSV one line at a time, so that a damaged row cannot affect the next.

use std::io::{self, BufRead};
use std::sync::LazyLock;

use anyhow::{Context, bail};
use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use super::Point;

const DELIMITERS: [u8; 4] = *b",;\t|";
const REQUIRED_COLUMNS: [&str; 4] = ["LON", "LAT", "NUMBER", "STREET"];
const MAX_HEADER_LINE_NUMBER: usize = 20;
const MAX_FIELD_BYTES: usize = 200;

/// "10117.0" or "10,117".
static FORMATTED_INTEGER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^(?:(\d+)[.,]0|(\d{2,3})[.,](\d{3}))$").expect("the pattern is valid"));

pub struct AddressRow {
    pub point: Point,
    pub number: String,
    pub street: String,
    pub unit: String,
    pub city: String,
    pub region: String,
    pub postcode: String,
}

pub struct Header {
    delimiter: u8,
    column_names: Vec<String>,
}

/// A line's number, counted from 1, and its bytes.
pub type NumberedLine = (usize, io::Result<Vec<u8>>);

/// Ends a line at LF, CRLF or CR.
pub fn read_lines(reader: impl BufRead) -> impl Iterator<Item = NumberedLine> {
    let lines = reader.split(b'\n').flat_map(|line| match line {
        Ok(line) => {
            let line = line.strip_suffix(b"\r").unwrap_or(&line);
            line.split(|byte| *byte == b'\r').map(|line| Ok(line.to_vec())).collect()
        }
        Err(error) => vec![Err(error)],
    });
    (1..).zip(lines)
}

impl Header {
    /// Consumes `lines` up to the header, which a title may precede.
    pub fn read(lines: &mut impl Iterator<Item = NumberedLine>) -> anyhow::Result<Self> {
        for (_, line) in lines.take(MAX_HEADER_LINE_NUMBER) {
            let line = line?;
            if let Some(header) = DELIMITERS.into_iter().find_map(|delimiter| Self::parse(&line, delimiter)) {
                return Ok(header);
            }
        }
        bail!(
            "no header with the columns {} in the first {MAX_HEADER_LINE_NUMBER} lines; expected a UTF-8 CSV",
            REQUIRED_COLUMNS.join(", ")
        )
    }

    fn parse(line: &[u8], delimiter: u8) -> Option<Self> {
        let mut column_names: Vec<String> =
            split_fields(line, delimiter).ok()?.iter().map(|name| name.to_uppercase()).collect();
        while column_names.last().is_some_and(String::is_empty) {
            column_names.pop();
        }
        let is_header =
            REQUIRED_COLUMNS.iter().all(|required| column_names.iter().any(|name| name == required));
        is_header.then_some(Self { delimiter, column_names })
    }

    /// Returns `None` for an empty row.
    pub fn parse_row(&self, line: &[u8]) -> anyhow::Result<Option<AddressRow>> {
        let fields = split_fields(line, self.delimiter)?;
        if fields.iter().all(String::is_empty) {
            return Ok(None);
        }
        let column_count = self.column_names.len();
        if fields.len() < column_count || fields[column_count..].iter().any(|field| !field.is_empty()) {
            bail!("the row has {} fields and the header has {column_count}", fields.len());
        }
        let get_field = |column_name: &str| -> anyhow::Result<String> {
            let index = self.column_names.iter().position(|name| name == column_name);
            validate_field(column_name, index.map_or("", |index| &fields[index]))
        };
        let row = AddressRow {
            point: Point {
                longitude: parse_degrees("LON", &get_field("LON")?, 180.0)?,
                latitude: parse_degrees("LAT", &get_field("LAT")?, 90.0)?,
            },
            number: get_field("NUMBER")?.trim_end_matches(".0").to_owned(),
            street: get_field("STREET")?,
            unit: get_field("UNIT")?,
            city: get_field("CITY")?,
            region: get_field("REGION")?,
            postcode: restore_postcode(&get_field("POSTCODE")?),
        };
        if row.street.is_empty() {
            bail!("STREET is empty");
        }
        if row.point.latitude == 0.0 && row.point.longitude == 0.0 {
            bail!("LON and LAT are both 0, which stands for a missing position");
        }
        Ok(Some(row))
    }
}

fn split_fields(line: &[u8], delimiter: u8) -> anyhow::Result<Vec<String>> {
    let mut reader = csv::ReaderBuilder::new().has_headers(false).delimiter(delimiter).from_reader(line);
    let record =
        reader.records().next().transpose().ok().context("the row is not UTF-8; save the file as UTF-8")?;
    let normalize_field =
        |field: &str| field.split_whitespace().collect::<Vec<_>>().join(" ").nfc().collect();
    Ok(record.iter().flatten().map(normalize_field).collect())
}

fn validate_field(column_name: &str, value: &str) -> anyhow::Result<String> {
    if value.len() > MAX_FIELD_BYTES {
        bail!("{column_name} is longer than {MAX_FIELD_BYTES} bytes");
    }
    if value.contains(char::is_control) {
        bail!("{column_name} ({value:?}) contains a control character");
    }
    Ok(value.to_owned())
}

/// Restores a postcode that a spreadsheet treated as a quantity.
fn restore_postcode(value: &str) -> String {
    FORMATTED_INTEGER.replace(value, "$1$2$3").into_owned()
}

/// A comma is always a decimal comma: degrees have no thousands.
fn parse_degrees(column_name: &str, value: &str, max_degrees: f64) -> anyhow::Result<f64> {
    let degrees = value.replace(',', ".").replace('−', "-").parse::<f64>().ok();
    degrees.filter(|degrees| degrees.abs() <= max_degrees).with_context(|| {
        format!("{column_name} ({value:?}) is not a number from -{max_degrees} to {max_degrees}")
    })
}
