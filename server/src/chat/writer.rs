//! Stores all waiting messages with one statement, so that they share a round trip and a commit.

use actix_web::http::StatusCode;
use anyhow::Context;
use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use super::models::{MessageRecord, SharedSubject, SharedSubjectType};
use crate::{
    error::{ApiError, ApiResult, CommonErrorCode},
    state::AppState,
};

const MAX_BATCH_SIZE: usize = 500;
const MAX_WAITING_COUNT: usize = 10_000;

#[derive(Clone)]
pub struct NewMessage {
    pub id: Uuid,
    pub sender_id: Uuid,
    pub recipient_id: Uuid,
    pub text: String,
    pub image_key: Option<Uuid>,
    pub shared_subject: Option<SharedSubject>,
    /// Without this, the first message of a pair is refused with `ThreadMissing`.
    pub may_start_thread: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Refusal {
    DuplicateId,
    RecipientUnavailable,
    ThreadMissing,
    ImageUnavailable,
}

/// Holds either `refusal` or `record`.
#[derive(Debug)]
pub struct WriteOutcome {
    pub refusal: Option<Refusal>,
    pub record: Option<MessageRecord>,
    pub recipient_unread_count: i32,
}

struct WriteRequest {
    message: NewMessage,
    reply: oneshot::Sender<ApiResult<WriteOutcome>>,
}

#[derive(Clone)]
pub struct MessageWriter(mpsc::Sender<WriteRequest>);

impl MessageWriter {
    /// The writer's task ends when the last clone is dropped.
    pub fn spawn(state: AppState) -> Self {
        let (sender, receiver) = mpsc::channel(MAX_WAITING_COUNT);
        tokio::spawn(write_batches(state, receiver));
        Self(sender)
    }

    /// Returns once the message is committed or refused.
    pub async fn write_message(&self, message: NewMessage) -> ApiResult<WriteOutcome> {
        let (reply, outcome) = oneshot::channel();
        self.0.try_send(WriteRequest { message, reply }).map_err(|_| {
            let description = format!("{MAX_WAITING_COUNT} messages are already waiting to be stored");
            ApiError::new(StatusCode::SERVICE_UNAVAILABLE, CommonErrorCode::ServiceUnavailable, description)
        })?;
        outcome.await.context("the message writer stopped")?
    }
}

async fn write_batches(state: AppState, mut receiver: mpsc::Receiver<WriteRequest>) {
    let mut requests = Vec::new();
    while receiver.recv_many(&mut requests, MAX_BATCH_SIZE).await > 0 {
        let (messages, replies): (Vec<_>, Vec<_>) =
            requests.drain(..).map(|request| (request.message, request.reply)).unzip();
        for (reply, outcome) in replies.into_iter().zip(write_batch(&state, &messages).await) {
            // The handler is gone only when the server is shutting down.
            reply.send(outcome).ok();
        }
    }
}

async fn write_batch(state: &AppState, messages: &[NewMessage]) -> Vec<ApiResult<WriteOutcome>> {
    match store_messages(state, messages).await {
        Ok(outcomes) => outcomes.into_iter().map(Ok).collect(),
        // An id that occurs twice in the batch violates the primary key. Bisection isolates such a message.
        Err(sqlx::Error::Database(_)) if messages.len() > 1 => {
            let (first_half, second_half) = messages.split_at(messages.len() / 2);
            let mut outcomes = Box::pin(write_batch(state, first_half)).await;
            outcomes.extend(Box::pin(write_batch(state, second_half)).await);
            outcomes
        }
        // If another replica stored the id concurrently, the second attempt finds it.
        Err(sqlx::Error::Database(_)) => {
            let result = store_messages(state, messages).await;
            vec![result.map(|mut outcomes| outcomes.remove(0)).map_err(ApiError::from)]
        }
        Err(error) => {
            let create_error = |_| Err(anyhow::anyhow!("cannot store messages: {error}").into());
            messages.iter().map(create_error).collect()
        }
    }
}

async fn store_messages(state: &AppState, messages: &[NewMessage]) -> sqlx::Result<Vec<WriteOutcome>> {
    sqlx::query_file_as!(
        WriteOutcome,
        "src/chat/store_messages.sql",
        &collect_column(messages, |message| message.id),
        &collect_column(messages, |message| message.sender_id),
        &collect_column(messages, |message| message.recipient_id),
        collect_column(messages, |message| message.text.as_str()) as Vec<&str>,
        collect_column(messages, |message| message.image_key) as Vec<Option<Uuid>>,
        collect_column(messages, |message| Some(message.shared_subject?.subject_type))
            as Vec<Option<SharedSubjectType>>,
        collect_column(messages, |message| Some(message.shared_subject?.subject_id)) as Vec<Option<Uuid>>,
        &collect_column(messages, |message| message.may_start_thread),
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await
}

fn collect_column<'a, T>(messages: &'a [NewMessage], get_value: impl Fn(&'a NewMessage) -> T) -> Vec<T> {
    messages.iter().map(get_value).collect()
}
