//! The integration tests, in one binary so that the server is linked once.

#![allow(clippy::unwrap_used)]

mod access;
mod accounts;
mod ads;
mod blocks;
mod casting;
mod chat;
mod faults;
mod feed;
mod gazetteer;
mod groups;
mod limits;
mod listings;
mod locations;
mod media;
mod moderation;
mod notifications;
mod orders;
mod personal_data;
mod platform;
mod posts;
mod projects;
mod promotions;
mod relationships;
mod reports;
mod reviews;
mod screenplay;
mod search;
mod stories;
mod support;
mod users;
mod verification;
mod video;
mod wallet;
