use actix_web::{
    HttpResponse, delete, get, put,
    web::{Data, Json, Path},
};
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Group, GroupErrorCode, GroupMembership, GroupVisibility,
    join_requests::{delete_join_request, insert_join_request},
    queries::{LockedGroup, load_group, lock_group, lock_owned_group},
};
use crate::{
    accounts::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Page, PageQuery, TimeCursor, ValidJson},
    state::AppState,
    users::{Person, PersonRecord, PersonRow, build_people_page, get_visible_user},
};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct TransferGroupRequest {
    /// A member of the group.
    user_id: Uuid,
}

/// Joins a public group, or asks the owner of a private one. A repeat changes nothing.
#[utoipa::path(responses((status = 200, body = Group)))]
#[put("/groups/{groupId}/membership")]
pub async fn join_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<Json<Group>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let group = lock_group(&mut transaction, user.id, *path).await?;
    let (is_new, action_text) = match group.visibility {
        GroupVisibility::Public => (group.add_member(&mut transaction, user.id, now).await?, "joined"),
        GroupVisibility::Private => {
            (insert_join_request(&mut transaction, &group, user.id, now).await?, "asked to join")
        }
    };
    if is_new {
        // Leaving and joining again replaces the earlier notification instead of adding to it.
        group.retract_owner_notifications(&mut transaction, user.id).await?;
        group.notify_user(&mut transaction, user.id, group.owner_id, action_text, now).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_group(&state, user.id, group.id).await?))
}

/// Leaves a group, or cancels the caller's request to join it.
#[utoipa::path(responses((status = 204)))]
#[delete("/groups/{groupId}/membership")]
pub async fn leave_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let group = lock_group(&mut transaction, user.id, *path).await?;
    delete_member(&mut transaction, &group, user.id).await?;
    delete_join_request(&mut transaction, &group, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists a group's members, longest-standing first. A private group shows them to members only.
#[utoipa::path(params(PageQuery), responses((status = 200, body = Page<Person>)))]
#[get("/groups/{groupId}/members")]
pub async fn list_group_members(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Person>>> {
    let group = load_group(&state, user.id, *path).await?;
    let is_member = matches!(group.membership, GroupMembership::Member | GroupMembership::Owner);
    if group.visibility == GroupVisibility::Private && !is_member {
        let message = format!("the caller is not a member of private group {}", group.id);
        return Err(ApiError::forbidden(GroupErrorCode::GroupMembershipRequired, message));
    }
    let cursor = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT person AS "person!: PersonRecord", created_at
           FROM group_members JOIN visible_people($1) person ON person.id = user_id
           WHERE group_id = $2 AND (created_at, user_id) > ($3, $4)
           ORDER BY created_at, user_id LIMIT $5"#,
        user.id,
        group.id,
        cursor.time,
        cursor.id,
        page.row_limit(),
    );
    Ok(Json(build_people_page(&state, &page, rows.fetch_all(&state.pool).await?)))
}

/// Removes a member from the caller's group.
#[utoipa::path(responses((status = 204)))]
#[delete("/groups/{groupId}/members/{userId}")]
pub async fn remove_group_member(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (group_id, member_id) = *path;
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, group_id).await?;
    delete_member(&mut transaction, &group, member_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Makes another member the owner. The caller stays a member.
#[utoipa::path(request_body = TransferGroupRequest, responses((status = 200, body = Group)))]
#[put("/groups/{groupId}/owner")]
pub async fn transfer_group(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<Uuid>,
    ValidJson(request): ValidJson<TransferGroupRequest>,
) -> ApiResult<Json<Group>> {
    let mut transaction = state.pool.begin().await?;
    let group = lock_owned_group(&mut transaction, user.id, *path).await?;
    let new_owner = get_visible_user(&mut *transaction, user.id, request.user_id).await?;
    assign_group_owner(&mut transaction, group.id, new_owner.id).await?;
    group
        .notify_user(&mut transaction, user.id, new_owner.id, "made you the owner of", state.clock.now())
        .await?;
    transaction.commit().await?;
    Ok(Json(load_group(&state, user.id, group.id).await?))
}

/// Fails with 404 unless `member_id` is a member.
pub async fn assign_group_owner(
    transaction: &mut PgConnection,
    group_id: Uuid,
    member_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "WITH updated_roles AS (
             UPDATE group_members SET role = CASE user_id WHEN $2 THEN 'owner' ELSE 'member' END::group_role
             WHERE group_id = $1 AND (user_id = $2 OR role = 'owner')
             RETURNING user_id
         )
         UPDATE groups SET owner_id = $2 WHERE id = $1 AND $2 IN (SELECT user_id FROM updated_roles)",
        group_id,
        member_id,
    )
    .execute(transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("group member", member_id));
    }
    Ok(())
}

async fn delete_member(transaction: &mut PgConnection, group: &LockedGroup, user_id: Uuid) -> ApiResult<()> {
    if user_id == group.owner_id {
        let message = format!("the owner of group {} must transfer or delete it before leaving", group.id);
        return Err(ApiError::conflict(GroupErrorCode::GroupOwnerCannotLeave, message));
    }
    sqlx::query!("DELETE FROM group_members WHERE group_id = $1 AND user_id = $2", group.id, user_id)
        .execute(transaction)
        .await?;
    Ok(())
}
