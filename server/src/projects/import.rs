use actix_multipart::{Multipart, MultipartError};
use actix_web::{
    http::StatusCode,
    post,
    web::{Bytes, Data, Json, Path},
};
use chrono::TimeDelta;
use futures_util::TryStreamExt;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    ProjectErrorCode,
    breakdown::{ProjectBreakdown, load_breakdown, save_breakdown},
    queries::{load_own_project, lock_own_project},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult, CommonErrorCode},
    http::{RateLimit, ValidQuery},
    state::AppState,
};

const FIELD_NAME: &str = "file";
const MAX_SCREENPLAY_BYTES: usize = 10 * 1024 * 1024;
const IMPORT_RATE_LIMIT: RateLimit =
    RateLimit { name: "screenplay_import", max_request_count: 120, window: TimeDelta::hours(1) };

/// Describes the multipart body in the OpenAPI document.
#[derive(ToSchema)]
#[expect(dead_code)]
struct ScreenplayForm {
    /// Fountain, plain text, Final Draft XML or a text PDF, of up to 10 MB. Pasted text is the field's value.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct ImportOptions {
    /// Unless true, a breakdown with corrections fails with `breakdown_edited`.
    replaces_edits: Option<bool>,
}

/// Replaces the project's breakdown with that of a screenplay.
#[utoipa::path(
    params(ImportOptions),
    request_body(content = ScreenplayForm, content_type = "multipart/form-data"),
    responses((status = 200, body = ProjectBreakdown)),
)]
#[post("/projects/{projectId}/screenplay")]
pub async fn import_screenplay(
    state: Data<AppState>,
    user: AuthenticatedUser,
    project_id: Path<Uuid>,
    ValidQuery(options): ValidQuery<ImportOptions>,
    multipart: Multipart,
) -> ApiResult<Json<ProjectBreakdown>> {
    let project = load_own_project(&state, user.id, *project_id).await?;
    IMPORT_RATE_LIMIT.enforce(&state, user.id).await?;
    let bytes = read_file_field(multipart).await?;
    let breakdown = ProjectBreakdown::from(state.screenplay_parser.parse(&bytes).await??);

    let mut transaction = state.pool.begin().await?;
    lock_own_project(&mut transaction, user.id, project.id).await?;
    if options.replaces_edits != Some(true) && load_breakdown(&mut *transaction, project.id).await?.is_edited
    {
        let message = format!("project {} has corrections; set replacesEdits to discard them", project.id);
        return Err(ApiError::conflict(ProjectErrorCode::BreakdownEdited, message));
    }
    save_breakdown(&mut transaction, project.id, &breakdown).await?;
    transaction.commit().await?;
    Ok(Json(breakdown))
}

async fn read_file_field(mut multipart: Multipart) -> ApiResult<Bytes> {
    while let Some(mut field) = multipart.try_next().await.map_err(create_multipart_error)? {
        if field.name() == Some(FIELD_NAME) {
            let bytes = field.bytes(MAX_SCREENPLAY_BYTES).await.map_err(|_| {
                let message =
                    format!("the screenplay exceeds the limit of 10 MB ({MAX_SCREENPLAY_BYTES} bytes)");
                ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, ProjectErrorCode::ScreenplayTooLarge, message)
            })?;
            return bytes.map_err(create_multipart_error);
        }
    }
    Err(ApiError::invalid_field(FIELD_NAME, "multipart field is required"))
}

fn create_multipart_error(error: MultipartError) -> ApiError {
    let message = format!("invalid multipart body: {error}");
    ApiError::new(StatusCode::BAD_REQUEST, CommonErrorCode::InvalidRequest, message)
}
