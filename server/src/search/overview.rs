use actix_web::{
    get,
    web::{Data, Json},
};
use serde::Serialize;
use utoipa::ToSchema;

use super::posts::{SearchText, find_posts};
use crate::{
    accounts::AuthenticatedUser,
    casting::{CastingCall, CastingCallFilters, find_casting_calls},
    error::ApiResult,
    groups::{Group, GroupFilters, find_groups},
    http::{PageQuery, ValidQuery},
    listings::{ListingFilters, ListingMode, ListingSummary, search_listings},
    locations::{LocationFilters, LocationSummary, search_locations},
    posts::Post,
    projects::{Project, ProjectFilters, find_projects},
    state::AppState,
    text_search::prepare_search_query,
    users::{PeopleFilters, Person, find_people},
};

static SECTION_PAGE: PageQuery = PageQuery { cursor: None, limit: Some(4) };

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SearchOverview {
    /// Includes vendors.
    people: Vec<Person>,
    casting_calls: Vec<CastingCall>,
    gear: Vec<ListingSummary>,
    services: Vec<ListingSummary>,
    locations: Vec<LocationSummary>,
    projects: Vec<Project>,
    groups: Vec<Group>,
    posts: Vec<Post>,
}

/// Returns the four best matches of each area. An empty query finds nothing.
#[utoipa::path(params(SearchText), responses((status = 200, body = SearchOverview)))]
#[get("/search")]
pub async fn search_all(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidQuery(text): ValidQuery<SearchText>,
) -> ApiResult<Json<SearchOverview>> {
    let Some(query) = prepare_search_query(Some(&text.query)) else {
        return Ok(Json(SearchOverview::default()));
    };
    let build_listing_filters =
        |modes| ListingFilters { query: Some(query.clone()), modes, ..Default::default() };
    let gear_filters = build_listing_filters(vec![ListingMode::Sale, ListingMode::Rent]);
    let service_filters = build_listing_filters(vec![ListingMode::Service]);
    let people_filters = PeopleFilters { query: Some(query.clone()), ..Default::default() };
    let call_filters = CastingCallFilters { query: Some(query.clone()), ..Default::default() };
    let location_filters = LocationFilters { query: Some(query.clone()), ..Default::default() };
    let project_filters = ProjectFilters { query: Some(query.clone()), ..Default::default() };
    let group_filters = GroupFilters { query: Some(query.clone()), ..Default::default() };

    let (people, casting_calls, gear, services, locations, projects, groups, posts) = futures_util::try_join!(
        find_people(&state, user.id, &people_filters, &SECTION_PAGE),
        find_casting_calls(&state, user.id, &call_filters, &SECTION_PAGE),
        search_listings(&state, user.id, &gear_filters, &SECTION_PAGE),
        search_listings(&state, user.id, &service_filters, &SECTION_PAGE),
        search_locations(&state, user.id, &location_filters, &SECTION_PAGE),
        find_projects(&state, user.id, &project_filters, &SECTION_PAGE),
        find_groups(&state, user.id, &group_filters, &SECTION_PAGE),
        find_posts(&state, user.id, &query, &SECTION_PAGE),
    )?;
    Ok(Json(SearchOverview {
        people: people.items,
        casting_calls: casting_calls.items,
        gear: gear.items,
        services: services.items,
        locations: locations.items,
        projects: projects.items,
        groups: groups.items,
        posts: posts.items,
    }))
}
