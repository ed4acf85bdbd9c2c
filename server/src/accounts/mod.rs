//! Credentials, login sessions and the extractors that state a handler's permission.

mod cleanup;
mod email_codes;
mod errors;
mod extractors;
mod models;
mod password_routes;
mod passwords;
mod session_routes;
pub mod sessions;
mod sign_up_routes;
mod tokens;

pub use cleanup::run_timers;
pub use email_codes::SendEmailCode;
pub use errors::AccountErrorCode;
pub use extractors::{AuthenticatedAccount, AuthenticatedUser, Moderator, authenticate_token};
pub use models::UserStatus;
pub use passwords::require_current_password;

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(sign_up_routes::sign_up)
        .service(sign_up_routes::resend_code)
        .service(sign_up_routes::confirm_email)
        .service(session_routes::sign_in)
        .service(session_routes::refresh_tokens)
        .service(session_routes::sign_out)
        .service(session_routes::list_login_sessions)
        .service(session_routes::revoke_login_session)
        .service(password_routes::request_password_reset)
        .service(password_routes::reset_password)
        .service(password_routes::change_password);
}
