//! Finds the posts that match a query at one rank, newest first.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::TimeCursor;

const TAG_RANK: i32 = 3;
const PHRASE_RANK: i32 = 2;
const WORDS_RANK: i32 = 1;
/// Text inside a word, as in the scripts that are written without spaces.
const SUBSTRING_RANK: i32 = 0;
pub const RANKS: [i32; 4] = [TAG_RANK, PHRASE_RANK, WORDS_RANK, SUBSTRING_RANK];

/// Scanning posts from the newest finds a common term at once, but the planner can take a rare term for a common
/// one. It may therefore scan only this many posts, and must find the older matches through the text indexes.
const MAX_SCANNED_POST_COUNT: i64 = 10_000;

pub struct PostSearch {
    pub viewer_id: Uuid,
    pub now: DateTime<Utc>,
    pub query: String,
    pub tag: String,
}

impl PostSearch {
    pub async fn fetch_rank(
        &self,
        connection: &mut PgConnection,
        rank: i32,
        before: TimeCursor,
        row_limit: i64,
    ) -> sqlx::Result<Vec<TimeCursor>> {
        if rank == TAG_RANK {
            return self.fetch_tag_matches(connection, before, row_limit).await;
        }
        let scan_end = find_scan_end(connection, before).await?;
        let mut rows = self.fetch_caption_matches(connection, rank, before, scan_end, row_limit).await?;
        let missing_row_count = row_limit - rows.len() as i64;
        if let Some(time) = scan_end
            && missing_row_count > 0
        {
            let before = TimeCursor { time, id: Uuid::nil() };
            rows.extend(self.fetch_caption_matches(connection, rank, before, None, missing_row_count).await?);
        }
        Ok(rows)
    }

    async fn fetch_tag_matches(
        &self,
        connection: &mut PgConnection,
        before: TimeCursor,
        row_limit: i64,
    ) -> sqlx::Result<Vec<TimeCursor>> {
        sqlx::query_as!(
            TimeCursor,
            "SELECT post_tags.created_at AS time, post_id AS id
             FROM post_tags JOIN visible_posts($1, $2) post ON post.id = post_id
             WHERE tag = $3 AND status = 'published' AND kind <> 'story' AND (post_tags.created_at, post_id) < ($4, $5)
             ORDER BY post_tags.created_at DESC, post_id DESC LIMIT $6",
            self.viewer_id,
            self.now,
            self.tag,
            before.time,
            before.id,
            row_limit,
        )
        .fetch_all(connection)
        .await
    }

    /// Without `scan_end` the order is one that no index provides, which rules out a scan from the newest.
    async fn fetch_caption_matches(
        &self,
        connection: &mut PgConnection,
        rank: i32,
        before: TimeCursor,
        scan_end: Option<DateTime<Utc>>,
        row_limit: i64,
    ) -> sqlx::Result<Vec<TimeCursor>> {
        sqlx::query_as!(
            TimeCursor,
            r#"SELECT created_at AS "time!", id AS "id!"
               FROM visible_posts($1, $2), LATERAL (
                   SELECT build_keyword_vector(ARRAY[caption]) @@ build_keyword_query($3) AS has_words,
                          strpos(normalize_search_text(caption), normalize_search_text($3)) > 0 AS has_phrase
               ) matches
               WHERE status = 'published' AND kind <> 'story' AND caption <> '' AND $4 <> ALL (tags)
                 AND (created_at, id) < ($5, $6) AND ($7::timestamptz IS NULL OR created_at >= $7)
                 AND CASE WHEN $8 THEN has_words AND has_phrase
                          WHEN $9 THEN has_words AND NOT has_phrase
                          ELSE has_words IS NOT TRUE AND NOT is_short_query($3) AND normalize_search_text(caption)
                              LIKE '%' || escape_like_pattern(normalize_search_text($3)) || '%' END
               ORDER BY CASE WHEN $7 IS NULL THEN created_at + interval '0' END DESC, created_at DESC, id DESC
               LIMIT $10"#,
            self.viewer_id,
            self.now,
            self.query,
            self.tag,
            before.time,
            before.id,
            scan_end,
            rank == PHRASE_RANK,
            rank == WORDS_RANK,
            row_limit,
        )
        .fetch_all(connection)
        .await
    }
}

/// Returns `None` when at most `MAX_SCANNED_POST_COUNT` posts are left.
async fn find_scan_end(
    connection: &mut PgConnection,
    before: TimeCursor,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT created_at FROM posts
         WHERE status = 'published' AND kind <> 'story' AND caption <> '' AND (created_at, id) < ($1, $2)
         ORDER BY created_at DESC OFFSET $3 LIMIT 1",
        before.time,
        before.id,
        MAX_SCANNED_POST_COUNT,
    )
    .fetch_optional(connection)
    .await
}
