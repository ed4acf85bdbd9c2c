use actix_web::{get, web::Json};

use super::{
    filters::{SLIDE_DURATION_MS, SLIDE_FADE_MS},
    models::ReelTemplateCatalog,
    templates::REEL_TEMPLATES,
};
use crate::accounts::AuthenticatedUser;

/// Lists the templates that `templateId` of a new post can name.
#[utoipa::path(responses((status = 200, body = ReelTemplateCatalog)))]
#[get("/reel-templates")]
pub async fn list_reel_templates(_user: AuthenticatedUser) -> Json<ReelTemplateCatalog> {
    Json(ReelTemplateCatalog {
        items: REEL_TEMPLATES.clone(),
        slide_duration_ms: SLIDE_DURATION_MS,
        slide_fade_ms: SLIDE_FADE_MS,
    })
}
