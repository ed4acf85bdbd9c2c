use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    media::{Media, MediaFailureCode},
    users::UserSummary,
};

pub const MAX_CAPTION_LENGTH: usize = 2200;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "post_kind", rename_all = "snake_case")]
pub enum PostKind {
    Post,
    Reel,
    Story,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "post_status", rename_all = "snake_case")]
pub enum PostStatus {
    /// Its video is being transcoded.
    Uploading,
    Published,
    Failed,
    Removed,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    pub id: Uuid,
    pub author: UserSummary,
    #[schema(required)]
    pub group: Option<PostGroup>,
    pub kind: PostKind,
    pub status: PostStatus,
    /// Present while `status` is `failed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub failure_code: Option<MediaFailureCode>,
    pub caption: String,
    /// The caption's hashtags and any further tags, in lower case and without `#`.
    pub tags: Vec<String>,
    pub media: Vec<Media>,
    #[schema(required)]
    pub template_id: Option<String>,
    #[schema(required)]
    pub poll: Option<Poll>,
    pub like_count: i64,
    pub comment_count: i64,
    pub is_liked: bool,
    pub is_author_followed: bool,
    pub is_portfolio: bool,
    pub is_demo_reel: bool,
    pub is_edited: bool,
    /// True for the author and for the owner of the post's group.
    pub can_delete: bool,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostGroup {
    pub id: Uuid,
    pub name: String,
    pub is_private: bool,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Poll {
    pub options: Vec<PollOption>,
    #[schema(required)]
    pub voted_option_index: Option<i32>,
    pub closes_at: DateTime<Utc>,
    pub is_closed: bool,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PollOption {
    pub text: String,
    pub vote_count: i64,
}
