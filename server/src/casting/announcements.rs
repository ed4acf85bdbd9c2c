//! Tells applicants of the creator's decisions, after a delay in which the creator can undo them.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{ApplicantStage, ApplicationStatus};
use crate::{
    error::ApiResult,
    notifications::{NewNotification, NotificationKind, delete_subject_notifications, notify_users},
    state::AppState,
    subject::SubjectType,
};

pub const ANNOUNCEMENT_DELAY: TimeDelta = TimeDelta::seconds(30);
const BATCH_SIZE: i64 = 100;

struct DueApplication {
    id: Uuid,
    applicant_id: Uuid,
    creator_id: Uuid,
    title: String,
    stage: ApplicantStage,
    status: ApplicationStatus,
}

pub async fn run_timers(state: &AppState) -> anyhow::Result<()> {
    loop {
        let now = state.clock.now();
        let mut transaction = state.pool.begin().await?;
        let applications = take_due_applications(&mut transaction, now).await?;
        for application in &applications {
            announce_stage(&mut transaction, application, now).await?;
        }
        transaction.commit().await?;
        if applications.is_empty() {
            return Ok(());
        }
    }
}

async fn take_due_applications(
    transaction: &mut PgConnection,
    now: DateTime<Utc>,
) -> ApiResult<Vec<DueApplication>> {
    let query = sqlx::query_as!(
        DueApplication,
        r#"UPDATE applications SET announce_at = NULL FROM casting_calls
           WHERE casting_calls.id = call_id AND applications.id = ANY (ARRAY(
               SELECT id FROM applications WHERE announce_at <= $1 LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
           ))
           RETURNING applications.id, applicant_id, creator_id, title, stage AS "stage: ApplicantStage",
                     applications.status AS "status: ApplicationStatus""#,
        now,
        BATCH_SIZE,
    );
    Ok(query.fetch_all(transaction).await?)
}

/// The new notification replaces the earlier ones, so a changed decision leaves no outdated one in the inbox.
async fn announce_stage(
    transaction: &mut PgConnection,
    application: &DueApplication,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let title = &application.title;
    let (status, text) = match application.stage {
        ApplicantStage::New if application.status == ApplicationStatus::Submitted => return Ok(()),
        ApplicantStage::New => {
            (ApplicationStatus::Viewed, format!("moved your application for “{title}” back to review."))
        }
        ApplicantStage::Shortlisted => {
            (ApplicationStatus::Shortlisted, format!("shortlisted you for “{title}”."))
        }
        ApplicantStage::Hired => {
            (ApplicationStatus::Hired, format!("hired you for “{title}”. Congratulations!"))
        }
        ApplicantStage::Rejected => {
            (ApplicationStatus::Rejected, format!("didn't select you for “{title}” this time."))
        }
    };
    if status == application.status {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE applications SET
             status = $2,
             viewed_at = coalesce(viewed_at, $3),
             shortlisted_at = CASE $2::application_status
                 WHEN 'shortlisted' THEN $3 WHEN 'viewed' THEN NULL ELSE shortlisted_at
             END,
             decided_at = CASE WHEN $2 IN ('hired', 'rejected') THEN $3 END
         WHERE id = $1",
        application.id,
        status as ApplicationStatus,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    delete_subject_notifications(transaction, application.id).await?;
    let notification = NewNotification {
        kind: NotificationKind::Application,
        actor_id: Some(application.creator_id),
        subject_type: SubjectType::Application,
        subject_id: application.id,
        text: &text,
    };
    notify_users(transaction, &[application.applicant_id], notification, now).await
}
