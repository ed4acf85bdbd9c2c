use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    http::header::{HeaderName, HeaderValue},
    middleware::Next,
};
use tokio::time::Instant;
use tracing::Instrument;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// Writes JSON lines to standard error. `RUST_LOG` overrides `default_filter`.
pub fn initialize_logging(default_filter: &str) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_filter));
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
}

/// Logs each request under an id that the response also carries. The query string is left out,
/// because it holds search terms and media signatures.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let request_id = Uuid::new_v4().to_string();
    let span = tracing::error_span!("request", request_id, method = %request.method(), path = request.path());
    let start_time = Instant::now();
    let mut response = next.call(request).instrument(span.clone()).await?;
    let status = response.status().as_u16();
    let duration_ms = start_time.elapsed().as_secs_f64() * 1000.0;
    match response.response().error().filter(|_| response.status().is_server_error()) {
        Some(error) => tracing::error!(parent: &span, status, duration_ms, %error, "request failed"),
        None => tracing::info!(parent: &span, status, duration_ms, "request finished"),
    }
    response.headers_mut().insert(REQUEST_ID_HEADER, HeaderValue::from_str(&request_id)?);
    Ok(response)
}
