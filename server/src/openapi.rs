//! Builds the OpenAPI document from which the app's client is generated.

use std::collections::BTreeMap;

use actix_web::App;
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::{OpenApi, ToSchema};
use utoipa_actix_web::AppExt;

use crate::routes::configure_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Setfolk API", description = "The API of the Setfolk app."),
    components(schemas(ErrorResponse)),
    security(("bearer" = [])),
)]
struct ApiDocument;

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// A technical description. The app words `code` for the user.
    message: String,
    /// The reason for each invalid field, by field name.
    #[schema(nullable = false)]
    fields: Option<BTreeMap<String, String>>,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum ErrorCode {
    Common(crate::error::CommonErrorCode),
    Account(crate::accounts::AccountErrorCode),
    Media(crate::media::MediaErrorCode),
    Video(crate::video::VideoErrorCode),
    User(crate::users::UserErrorCode),
    Relationship(crate::relationships::RelationshipErrorCode),
    Group(crate::groups::GroupErrorCode),
    Post(crate::posts::PostErrorCode),
    Chat(crate::chat::ChatErrorCode),
    Moderation(crate::moderation::ModerationErrorCode),
    Verification(crate::verification::VerificationErrorCode),
    Report(crate::reports::ReportErrorCode),
    Wallet(crate::wallet::WalletErrorCode),
    Catalog(crate::catalog::CatalogErrorCode),
    Listing(crate::listings::ListingErrorCode),
    Location(crate::locations::LocationErrorCode),
    Order(crate::orders::OrderErrorCode),
    Review(crate::reviews::ReviewErrorCode),
    Casting(crate::casting::CastingErrorCode),
    Promotion(crate::promotions::PromotionErrorCode),
    Project(crate::projects::ProjectErrorCode),
}

pub fn build_openapi_document() -> anyhow::Result<Value> {
    let base_document = ApiDocument::openapi().merge_from(crate::chat::SocketSchemas::openapi());
    let (_, document) = App::new()
        .into_utoipa_app()
        .openapi(base_document)
        .configure(|config| configure_routes(config))
        .split_for_parts();
    let mut document = serde_json::to_value(document)?;
    document["components"]["securitySchemes"] =
        json!({ "bearer": { "type": "http", "scheme": "bearer", "bearerFormat": "JWT" } });
    complete_responses(&mut document);
    reference_page_items(&mut document);
    document.sort_all_objects();
    Ok(document)
}

fn complete_responses(document: &mut Value) {
    let paths = document["paths"].as_object_mut().into_iter().flat_map(|paths| paths.values_mut());
    let operations = paths.filter_map(Value::as_object_mut).flat_map(|methods| methods.values_mut());
    for operation in operations {
        for response in operation["responses"].as_object_mut().into_iter().flat_map(|map| map.values_mut()) {
            // OpenAPI 3.1 requires a description, and the operation's summary already gives the detail.
            if response["description"].as_str().is_none_or(str::is_empty) {
                response["description"] = json!("Success.");
            }
        }
        operation["responses"]["default"] = json!({
            "description": "An error.",
            "content": { "application/json": { "schema": { "$ref": "#/components/schemas/ErrorResponse" } } },
        });
    }
}

/// utoipa copies the schema of `T` into `Page<T>`. A reference gives the client one type for both.
fn reference_page_items(document: &mut Value) {
    for (name, schema) in document["components"]["schemas"].as_object_mut().into_iter().flatten() {
        if let Some(item_name) = name.strip_prefix("Page_") {
            schema["properties"]["items"]["items"] =
                json!({ "$ref": format!("#/components/schemas/{item_name}") });
        }
    }
}
