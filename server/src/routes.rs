use crate::http::RouteRegistry;

/// Actix tries routes in this order, so the most requested come first.
pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .configure(crate::feed::configure_routes)
        .configure(crate::system::configure_routes)
        .configure(crate::accounts::configure_routes)
        .configure(crate::gazetteer::configure_routes)
        .configure(crate::media::configure_routes)
        .configure(crate::video::configure_routes)
        .configure(crate::users::configure_routes)
        .configure(crate::notifications::configure_routes)
        .configure(crate::relationships::configure_routes)
        .configure(crate::blocks::configure_routes)
        .configure(crate::groups::configure_routes)
        .configure(crate::posts::configure_routes)
        .configure(crate::profiles::configure_routes)
        .configure(crate::group_deletion::configure_routes)
        .configure(crate::stories::configure_routes)
        .configure(crate::chat::configure_routes)
        .configure(crate::moderation::configure_routes)
        .configure(crate::verification::configure_routes)
        .configure(crate::reports::configure_routes)
        .configure(crate::suspensions::configure_routes)
        .configure(crate::admin_queue::configure_routes)
        .configure(crate::wallet::configure_routes)
        .configure(crate::listings::configure_routes)
        .configure(crate::locations::configure_routes)
        .configure(crate::orders::configure_routes)
        .configure(crate::reviews::configure_routes)
        .configure(crate::casting::configure_routes)
        .configure(crate::promotions::configure_routes)
        .configure(crate::ads::configure_routes)
        .configure(crate::search::configure_routes)
        .configure(crate::projects::configure_routes)
        .configure(crate::personal_data::configure_routes);
}
