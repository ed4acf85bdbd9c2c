use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::shared_cards::SharedCard;
use crate::{
    media::{Media, MediaRecord, MediaSigner},
    users::UserSummary,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shared_subject_type", rename_all = "snake_case")]
pub enum SharedSubjectType {
    Post,
    Listing,
    Location,
    CastingCall,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedSubject {
    pub subject_type: SharedSubjectType,
    pub subject_id: Uuid,
}

/// A row of `message_records`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "message_records")]
pub struct MessageRecord {
    pub id: Uuid,
    pub thread_id: Uuid,
    pub sequence: i32,
    pub sender_id: Uuid,
    pub recipient_id: Uuid,
    pub text: String,
    pub image: Option<MediaRecord>,
    pub shared_type: Option<SharedSubjectType>,
    pub shared_id: Option<Uuid>,
    pub is_removed: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// Counts from 1 in each thread, without gaps.
    pub sequence: i32,
    pub sender_id: Uuid,
    pub recipient_id: Uuid,
    pub text: String,
    #[schema(required)]
    pub image: Option<Media>,
    #[schema(required)]
    pub shared_subject: Option<SharedSubject>,
    /// Null also when the viewer may not see `sharedSubject`.
    #[schema(required)]
    pub shared_card: Option<SharedCard>,
    /// A removed message has no content.
    pub is_removed: bool,
    pub created_at: DateTime<Utc>,
}

impl MessageRecord {
    pub fn get_shared_subject(&self) -> Option<SharedSubject> {
        Some(SharedSubject { subject_type: self.shared_type?, subject_id: self.shared_id? })
    }

    pub fn into_message(self, signer: &MediaSigner, shared_card: Option<SharedCard>) -> Message {
        Message {
            shared_subject: self.get_shared_subject(),
            shared_card,
            id: self.id,
            thread_id: self.thread_id,
            sequence: self.sequence,
            sender_id: self.sender_id,
            recipient_id: self.recipient_id,
            text: self.text,
            image: self.image.map(|image| signer.sign_media(image)),
            is_removed: self.is_removed,
            created_at: self.created_at,
        }
    }
}

/// A row of the thread list.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadSummary {
    /// The other member, whose id addresses the thread.
    pub user: UserSummary,
    pub unread_count: i32,
    pub is_archived: bool,
    /// Its `sharedCard` is not resolved, and is always null.
    pub last_message: Message,
}

/// The caller's thread with one user. Before the first message, every sequence is 0.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub user: UserSummary,
    pub is_archived: bool,
    /// The caller has read up to this message.
    pub read_sequence: i32,
    /// `user` has read up to this message.
    pub other_read_sequence: i32,
    #[schema(required)]
    pub other_read_at: Option<DateTime<Utc>>,
}
