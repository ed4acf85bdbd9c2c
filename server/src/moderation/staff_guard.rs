use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    http::Method,
    middleware::Next,
};

use crate::accounts::Moderator;

/// Refuses a non-moderator on every `/admin/` path. Actix runs a handler's extractors concurrently, so
/// without this an invalid body could be answered before the missing role.
pub async fn guard_staff_paths(
    mut request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    // match_info() is the percent-decoded path that the router uses. A CORS preflight carries no token.
    if request.match_info().as_str().starts_with("/admin/")
        && request.method() != Method::OPTIONS
        && let Err(error) = request.extract::<Moderator>().await
    {
        return Ok(request.error_response(error).map_into_right_body());
    }
    Ok(next.call(request).await?.map_into_left_body())
}
