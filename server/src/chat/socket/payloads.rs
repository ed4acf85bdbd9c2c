use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{OpenApi, ToSchema};
use uuid::Uuid;

use crate::{
    chat::models::{Message, SharedSubject},
    error::ApiError,
    openapi::ErrorResponse,
};

/// The payloads of Socket.IO events, which no HTTP operation mentions.
#[derive(OpenApi)]
#[openapi(components(schemas(
    SocketHandshake,
    SendMessageRequest,
    SendMessageAcknowledgement,
    MarkReadRequest,
    MarkReadAcknowledgement,
    MessageReadEvent,
    ThreadUnreadEvent,
)))]
pub struct SocketSchemas;

/// The `auth` object of the Socket.IO handshake. A refusal's message is an error code.
#[derive(Deserialize, ToSchema)]
pub struct SocketHandshake {
    /// An access token.
    pub token: String,
}

/// `message:send`, from the client. It needs text, an image or a shared subject.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SendMessageRequest {
    /// Made by the client. A repeat is acknowledged with the stored message.
    pub id: Uuid,
    pub recipient_id: Uuid,
    #[serde(default)]
    #[garde(length(chars, max = 2000))]
    pub text: String,
    pub image_key: Option<Uuid>,
    pub shared_subject: Option<SharedSubject>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum SendMessageAcknowledgement {
    Sent {
        message: Box<Message>,
    },
    Failed {
        #[schema(value_type = ErrorResponse)]
        error: ApiError,
    },
}

/// `message:read`, from the client: it has read its thread with `userId` up to `sequence`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkReadRequest {
    #[garde(skip)]
    pub user_id: Uuid,
    #[garde(range(min = 1))]
    pub sequence: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum MarkReadAcknowledgement {
    Read,
    Failed {
        #[schema(value_type = ErrorResponse)]
        error: ApiError,
    },
}

/// `message:read`, from the server: `userId` has read the thread up to `sequence`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageReadEvent {
    pub user_id: Uuid,
    pub sequence: i32,
    pub read_at: DateTime<Utc>,
}

/// `thread:unread`, from the server: the unread count of the thread with `userId` changed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadUnreadEvent {
    pub user_id: Uuid,
    pub unread_count: i32,
    /// The thread has at least this many messages.
    pub last_sequence: i32,
}
