//! The body that creates or replaces a casting call.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    CastingCallStatus, CastingErrorCode, ProductionType,
    models::{CastingPay, PayUnit},
    queries::LockedCall,
};
use crate::{
    catalog::{DateRange, get_local_date},
    error::{ApiError, ApiResult},
    gazetteer::{City, get_city},
    state::AppState,
    users::{deduplicate_labels, validate_age_range},
};

const MAX_DEADLINE_DISTANCE: TimeDelta = TimeDelta::days(731);

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CastingCallRequest {
    /// A draft needs no verification and no `roleNeeded`. A published call cannot become a draft again.
    #[serde(default)]
    pub is_draft: bool,
    #[garde(length(chars, min = 3, max = 80))]
    title: String,
    #[garde(length(chars, min = usize::from(!self.is_draft), max = 60))]
    role_needed: String,
    #[serde(default)]
    #[garde(length(chars, max = 4000))]
    description: String,
    production_type: ProductionType,
    #[serde(default)]
    #[garde(length(max = 10), inner(length(chars, min = 1, max = 40)))]
    skills: Vec<String>,
    /// The playing age. Both ends are set, or neither for any age.
    #[garde(range(min = 1, max = 100))]
    age_min: Option<i32>,
    #[garde(range(min = 1, max = 100))]
    age_max: Option<i32>,
    city_id: i32,
    /// The last day to apply, in the city's time zone.
    deadline: NaiveDate,
    /// Null for unpaid work.
    #[garde(dive)]
    pay: Option<CastingPay>,
    /// Both shoot dates are set, or neither.
    shoot_start_date: Option<NaiveDate>,
    shoot_end_date: Option<NaiveDate>,
}

impl CastingCallRequest {
    /// Validates the fields that depend on each other, and inserts the call or replaces `stored_call`.
    pub async fn write_call(
        &self,
        state: &AppState,
        transaction: &mut PgConnection,
        call_id: Uuid,
        creator_id: Uuid,
        stored_call: Option<&LockedCall>,
    ) -> ApiResult<()> {
        let now = state.clock.now();
        let city = get_city(&mut *transaction, self.city_id).await?;
        validate_age_range(self.age_min, self.age_max)?;
        DateRange::from_request(self.shoot_start_date, self.shoot_end_date)?;
        self.validate_deadline(&city, stored_call, now)?;
        let status = if self.is_draft { CastingCallStatus::Draft } else { CastingCallStatus::Open };
        sqlx::query!(
            "INSERT INTO casting_calls AS stored (
                 id, creator_id, status, title, role_needed, description, production_type, skills, age_min, age_max,
                 city_id, city, time_zone, deadline, pay_minor, pay_unit, currency, shoot_start_date, shoot_end_date,
                 created_at
             )
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
             ON CONFLICT (id) DO UPDATE SET
                 status = $3, title = $4, role_needed = $5, description = $6, production_type = $7, skills = $8,
                 age_min = $9, age_max = $10, city_id = $11, city = $12, time_zone = $13, deadline = $14,
                 pay_minor = $15, pay_unit = $16, currency = $17, shoot_start_date = $18, shoot_end_date = $19,
                 created_at = CASE stored.status WHEN 'draft' THEN $20 ELSE stored.created_at END",
            call_id,
            creator_id,
            status as CastingCallStatus,
            self.title,
            self.role_needed,
            self.description,
            self.production_type as ProductionType,
            &deduplicate_labels(self.skills.clone()),
            self.age_min,
            self.age_max,
            city.id,
            city.name,
            city.time_zone,
            self.deadline,
            self.pay.map(|pay| pay.amount_minor),
            self.pay.map(|pay| pay.unit) as Option<PayUnit>,
            state.config.currency.code(),
            self.shoot_start_date,
            self.shoot_end_date,
            now,
        )
        .execute(transaction)
        .await?;
        Ok(())
    }

    /// A deadline may be in the past only in a draft, or when an edit of a published call leaves it unchanged.
    fn validate_deadline(
        &self,
        city: &City,
        stored_call: Option<&LockedCall>,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let (deadline, today) = (self.deadline, get_local_date(&city.time_zone, now)?);
        if stored_call.is_some_and(|call| call.status == CastingCallStatus::Open && call.deadline == deadline)
        {
            return Ok(());
        }
        if (deadline - today).abs() > MAX_DEADLINE_DISTANCE {
            return Err(ApiError::invalid_field(
                "deadline",
                format!("{deadline} is over 2 years from {today}"),
            ));
        }
        if !self.is_draft && deadline < today {
            let message = format!("deadline ({deadline}) is before the date in {} ({today})", city.name);
            return Err(ApiError::unprocessable(CastingErrorCode::DeadlinePassed, message));
        }
        Ok(())
    }
}
