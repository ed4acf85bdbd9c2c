//! Cities and addresses.

mod address_csv;
mod address_import;
mod address_search;
mod cities;
mod city_search;
mod extract;
mod places;
mod routes;

pub use address_import::{ImportSummary, import_address_file, import_addresses};
pub use cities::{City, find_nearest_city, get_city};
pub use extract::{BUNDLED_EXTRACT, Extract, import_extract, prepare_gazetteer};
pub use places::{Place, PlaceKind, Point};
pub use routes::configure_routes;
