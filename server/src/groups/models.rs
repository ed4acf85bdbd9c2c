use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    media::{Media, MediaRecord, MediaSigner},
    users::{UserRecord, UserSummary},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "group_visibility", rename_all = "snake_case")]
pub enum GroupVisibility {
    Public,
    Private,
}

/// The caller's relation to a group.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "group_membership", rename_all = "snake_case")]
pub enum GroupMembership {
    None,
    Requested,
    Member,
    Owner,
}

/// The result of `build_group_record`.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "group_record")]
pub struct GroupRecord {
    id: Uuid,
    name: String,
    description: String,
    visibility: GroupVisibility,
    cover: Option<MediaRecord>,
    owner: Option<UserRecord>,
    membership: GroupMembership,
    member_count: i64,
    newest_members: Vec<UserRecord>,
    join_request_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    pub id: Uuid,
    pub name: String,
    pub description: String,
    pub visibility: GroupVisibility,
    #[schema(required)]
    pub cover: Option<Media>,
    /// Null when the owner is hidden from the caller.
    #[schema(required)]
    pub owner: Option<UserSummary>,
    pub membership: GroupMembership,
    pub member_count: i64,
    /// Up to three. Empty for a private group that the caller is not in.
    pub newest_members: Vec<UserSummary>,
    /// Zero unless the caller is the owner.
    pub join_request_count: i64,
}

impl GroupRecord {
    pub fn into_group(self, signer: &MediaSigner) -> Group {
        Group {
            id: self.id,
            name: self.name,
            description: self.description,
            visibility: self.visibility,
            cover: self.cover.map(|cover| signer.sign_media(cover)),
            owner: self.owner.map(|owner| owner.into_summary(signer)),
            membership: self.membership,
            member_count: self.member_count,
            newest_members: self
                .newest_members
                .into_iter()
                .map(|member| member.into_summary(signer))
                .collect(),
            join_request_count: self.join_request_count,
        }
    }
}
