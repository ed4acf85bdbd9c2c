use std::sync::Arc;

use actix_web::ResponseError;
use chrono::TimeDelta;
use garde::Validate;
use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;
use socketioxide::extract::{AckSender, State, TryData};
use uuid::Uuid;

use super::{
    Adapter, Io, Socket, SocketContext,
    access::{get_socket_account, read_client_address},
    payloads::{
        MarkReadAcknowledgement, MarkReadRequest, MessageReadEvent, SendMessageAcknowledgement,
        SendMessageRequest, ThreadUnreadEvent,
    },
};
use crate::{
    chat::{
        ChatErrorCode,
        messages::{get_message, resolve_message},
        models::{Message, MessageRecord},
        threads::advance_read_position,
        writer::{NewMessage, Refusal, WriteOutcome},
    },
    error::{ApiError, ApiResult},
    http::{RateLimit, parse_json_value},
    media::MediaErrorCode,
    state::AppState,
};

const NEW_THREAD_LIMIT: RateLimit =
    RateLimit { name: "new_thread_by_user", max_request_count: 60, window: TimeDelta::hours(1) };
const ADDRESS_NEW_THREAD_LIMIT: RateLimit =
    RateLimit { name: "new_thread_by_address", max_request_count: 1200, window: TimeDelta::hours(1) };

pub async fn handle_send_message(
    socket: Socket,
    io: Io,
    State(context): State<Arc<SocketContext>>,
    payload: TryData<Value>,
    acknowledgement: AckSender<Adapter>,
) {
    let response = match send_message(&context, &io, &socket, payload).await.inspect_err(log_server_error) {
        Ok(message) => SendMessageAcknowledgement::Sent { message: Box::new(message) },
        Err(error) => SendMessageAcknowledgement::Failed { error },
    };
    // A client that has disconnected repeats the message, and is acknowledged then.
    acknowledgement.send(&response).ok();
}

pub async fn handle_mark_read(
    socket: Socket,
    io: Io,
    State(context): State<Arc<SocketContext>>,
    payload: TryData<Value>,
    acknowledgement: AckSender<Adapter>,
) {
    let response = match mark_read(&context.state, &io, &socket, payload).await.inspect_err(log_server_error)
    {
        Ok(()) => MarkReadAcknowledgement::Read,
        Err(error) => MarkReadAcknowledgement::Failed { error },
    };
    acknowledgement.send(&response).ok();
}

async fn send_message(
    context: &SocketContext,
    io: &Io,
    socket: &Socket,
    payload: TryData<Value>,
) -> ApiResult<Message> {
    let state = &context.state;
    let sender_id = get_socket_account(state, socket)?.id;
    let SendMessageRequest { id, recipient_id, text, image_key, shared_subject } = parse_payload(payload)?;
    if text.is_empty() && image_key.is_none() && shared_subject.is_none() {
        return Err(ApiError::invalid_field("text", "is required without imageKey or sharedSubject"));
    }
    let message =
        NewMessage { id, sender_id, recipient_id, text, image_key, shared_subject, may_start_thread: false };

    let mut outcome = context.writer.write_message(message.clone()).await?;
    if outcome.refusal == Some(Refusal::ThreadMissing) {
        NEW_THREAD_LIMIT.enforce(state, sender_id).await?;
        if let Some(address) = read_client_address(state, socket) {
            ADDRESS_NEW_THREAD_LIMIT.enforce(state, address.0).await?;
        }
        outcome = context.writer.write_message(NewMessage { may_start_thread: true, ..message }).await?;
    }
    match outcome {
        WriteOutcome { record: Some(record), recipient_unread_count, .. } => {
            deliver_message(state, io, record, recipient_unread_count).await
        }
        WriteOutcome { refusal: Some(Refusal::DuplicateId), .. } => {
            load_repeated_message(state, id, sender_id, recipient_id).await
        }
        WriteOutcome { refusal: Some(Refusal::ImageUnavailable), .. } => Err(ApiError::unprocessable(
            MediaErrorCode::MediaUnavailable,
            "imageKey is not an unattached image upload of the sender",
        )),
        WriteOutcome { .. } => Err(ApiError::forbidden(
            ChatErrorCode::RecipientUnavailable,
            format!("user {recipient_id} cannot receive the sender's messages"),
        )),
    }
}

/// Emits to every device of both members, and returns the message as its sender sees it.
async fn deliver_message(
    state: &AppState,
    io: &Io,
    record: MessageRecord,
    unread_count: i32,
) -> ApiResult<Message> {
    let (sender_id, recipient_id) = (record.sender_id, record.recipient_id);
    let unread_event = ThreadUnreadEvent { user_id: sender_id, unread_count, last_sequence: record.sequence };
    let message = resolve_message(state, sender_id, record.clone()).await?;
    if message.shared_subject.is_some() {
        let recipient_message = resolve_message(state, recipient_id, record).await?;
        emit_to_users(io, &[recipient_id], "message:new", &recipient_message).await;
        emit_to_users(io, &[sender_id], "message:new", &message).await;
    } else {
        emit_to_users(io, &[sender_id, recipient_id], "message:new", &message).await;
    }
    emit_to_users(io, &[recipient_id], "thread:unread", &unread_event).await;
    Ok(message)
}

async fn load_repeated_message(
    state: &AppState,
    message_id: Uuid,
    sender_id: Uuid,
    recipient_id: Uuid,
) -> ApiResult<Message> {
    let record = get_message(&state.pool, message_id).await?;
    if (record.sender_id, record.recipient_id) != (sender_id, recipient_id) {
        let description = format!("id {message_id} belongs to another message");
        return Err(ApiError::conflict(ChatErrorCode::MessageIdReused, description));
    }
    resolve_message(state, sender_id, record).await
}

async fn mark_read(state: &AppState, io: &Io, socket: &Socket, payload: TryData<Value>) -> ApiResult<()> {
    let reader_id = get_socket_account(state, socket)?.id;
    let MarkReadRequest { user_id, sequence } = parse_payload(payload)?;
    let Some(position) = advance_read_position(state, reader_id, user_id, sequence).await? else {
        return Ok(());
    };
    let read_event =
        MessageReadEvent { user_id: reader_id, sequence: position.read_sequence, read_at: state.clock.now() };
    let unread_event = ThreadUnreadEvent {
        user_id,
        unread_count: position.unread_count,
        last_sequence: position.last_sequence,
    };
    emit_to_users(io, &[user_id], "message:read", &read_event).await;
    emit_to_users(io, &[reader_id], "thread:unread", &unread_event).await;
    Ok(())
}

/// A lost event is not an error of the request: the change is committed, and clients fetch gaps.
async fn emit_to_users(io: &Io, user_ids: &[Uuid], event_name: &'static str, payload: &impl Serialize) {
    let rooms: Vec<String> = user_ids.iter().map(Uuid::to_string).collect();
    if let Err(error) = io.to(rooms).emit(event_name, payload).await {
        tracing::warn!(event_name, %error, "cannot broadcast a socket event");
    }
}

fn parse_payload<T: DeserializeOwned + Validate<Context = ()>>(
    TryData(payload): TryData<Value>,
) -> ApiResult<T> {
    parse_json_value(payload.map_err(|error| ApiError::invalid_field("payload", error.to_string()))?)
}

fn log_server_error(error: &ApiError) {
    if error.status_code().is_server_error() {
        tracing::error!(%error, "socket event failed");
    }
}
