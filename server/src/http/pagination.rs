//! Keyset pagination. A cursor is the last row's sort values, as base64url JSON.

use std::future::{Ready, ready};

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::input::parse_query;
use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u64 = 20;
const MAX_PAGE_SIZE: u64 = 50;
const END_OF_YEAR_9999: DateTime<Utc> = DateTime::from_timestamp_secs(253_402_300_799).expect("in range");

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `nextCursor`.
    pub cursor: Option<String>,
    /// Items per page: 20 by default, clamped to 1-50.
    pub limit: Option<u64>,
}

impl PageQuery {
    pub fn page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE) as usize
    }

    /// The SQL `LIMIT`: one extra row shows whether another page follows.
    pub fn row_limit(&self) -> i64 {
        self.page_size() as i64 + 1
    }

    pub fn decode_cursor<C: DeserializeOwned>(&self) -> ApiResult<Option<C>> {
        let Some(cursor) = &self.cursor else { return Ok(None) };
        let json = URL_SAFE_NO_PAD.decode(cursor).ok();
        json.and_then(|json| serde_json::from_slice(&json).ok())
            .map(Some)
            .ok_or_else(|| ApiError::invalid_field("cursor", "is not a cursor of this list"))
    }

    /// Builds a page from up to `row_limit` rows.
    pub fn build_page<Row, C: Serialize, T>(
        &self,
        mut rows: Vec<Row>,
        get_cursor: impl FnOnce(&Row) -> C,
        convert_row: impl FnMut(Row) -> T,
    ) -> Page<T> {
        let has_next_page = rows.len() > self.page_size();
        rows.truncate(self.page_size());
        let last_row = rows.last().filter(|_| has_next_page);
        let next_cursor = last_row.map(|row| URL_SAFE_NO_PAD.encode(json!(get_cursor(row)).to_string()));
        Page { items: rows.into_iter().map(convert_row).collect(), next_cursor }
    }
}

impl FromRequest for PageQuery {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()))
    }
}

/// The cursor of a list ordered by a time and then an id. The first page uses `NEWEST` or `OLDEST`,
/// so that one index condition serves every page.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct TimeCursor {
    pub time: DateTime<Utc>,
    pub id: Uuid,
}

impl TimeCursor {
    pub const NEWEST: Self = Self { time: END_OF_YEAR_9999, id: Uuid::max() };
    pub const OLDEST: Self = Self { time: DateTime::UNIX_EPOCH, id: Uuid::nil() };
}
