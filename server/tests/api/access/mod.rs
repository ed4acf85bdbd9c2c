//! Shows, for every operation that takes an id, that it keeps one user's objects from another.
//!
//! Each area has a table of cases and one fixture for them. `coverage` fails when openapi.json has an id that
//! no case sends.

mod case;
mod casting;
mod catalog;
mod coverage;
mod fixture;
mod groups;
mod moderation;
mod orders;
mod people;
mod posts;
mod projects;
