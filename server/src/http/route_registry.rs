use actix_web::{dev::HttpServiceFactory, web};
use utoipa_actix_web::{OpenApiFactory, service_config};

/// Receives a feature's handlers, for the server or for the OpenAPI document. The server does not register them
/// through utoipa, which would build 20 MB of schemas on each worker thread.
pub trait RouteRegistry {
    fn service(&mut self, handler: impl HttpServiceFactory + OpenApiFactory + 'static) -> &mut Self;

    fn configure(&mut self, configure_routes: impl FnOnce(&mut Self)) -> &mut Self {
        configure_routes(self);
        self
    }
}

impl RouteRegistry for web::ServiceConfig {
    fn service(&mut self, handler: impl HttpServiceFactory + OpenApiFactory + 'static) -> &mut Self {
        web::ServiceConfig::service(self, handler)
    }
}

impl RouteRegistry for service_config::ServiceConfig<'_> {
    fn service(&mut self, handler: impl HttpServiceFactory + OpenApiFactory + 'static) -> &mut Self {
        service_config::ServiceConfig::service(self, handler)
    }
}
