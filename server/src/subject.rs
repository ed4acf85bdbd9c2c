use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The kind of entity that a notification, report or moderation decision refers to.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "subject_type", rename_all = "snake_case")]
pub enum SubjectType {
    User,
    Post,
    Comment,
    Message,
    Group,
    Listing,
    Location,
    CastingCall,
    Application,
    Order,
    Dispute,
    Review,
    TopUp,
    Withdrawal,
    VerificationRequest,
    Promotion,
    Ad,
    Project,
    Credit,
}
