//! Decides where promoted posts and ads go. A promoted post counts as an item of the feed, and an ad does not.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::offers::sign_offer;
use crate::{
    ads::{Ad, AdRecord},
    error::ApiResult,
    posts::Post,
    state::AppState,
};

const ITEMS_PER_AD: u32 = 8;
/// How many items precede the promoted post in each run of `ITEMS_PER_AD`.
const PROMOTION_OFFSET: u32 = 2;

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum FeedPlacement {
    #[serde(rename_all = "camelCase")]
    Promotion { after_post_id: Uuid, promotion_id: Uuid, post: Box<Post>, offer_token: String },
    #[serde(rename_all = "camelCase")]
    Ad { after_post_id: Uuid, ad: Box<Ad>, offer_token: String },
}

/// What the earlier pages held. It travels in the cursor.
#[derive(Clone, Copy, Default, Serialize, Deserialize)]
pub struct PlacementProgress {
    item_count: u32,
    last_promotion_key: Option<i64>,
}

struct PromotionSlot {
    after_post_id: Uuid,
    promotion_id: Uuid,
    post_id: Uuid,
}

struct AdSlot {
    after_post_id: Uuid,
    record: AdRecord,
}

pub struct PlacementPlan {
    pub progress: PlacementProgress,
    promotion_slots: Vec<PromotionSlot>,
    ad_slots: Vec<AdSlot>,
}

/// Takes one statement, or none for an empty page.
pub async fn plan_placements(
    state: &AppState,
    viewer_id: Uuid,
    post_ids: &[Uuid],
    progress: PlacementProgress,
) -> ApiResult<PlacementPlan> {
    let mut plan = PlacementPlan { progress, promotion_slots: Vec::new(), ad_slots: Vec::new() };
    if post_ids.is_empty() {
        return Ok(plan);
    }
    let now = state.clock.now();
    let max_slot_count = post_ids.len().div_ceil(ITEMS_PER_AD as usize - 1);
    let candidates = sqlx::query_file!(
        "src/feed/select_placement_candidates.sql",
        viewer_id,
        now,
        now.date_naive(),
        progress.last_promotion_key,
        i64::from(progress.item_count / ITEMS_PER_AD),
        max_slot_count as i64,
    )
    .fetch_one(&state.pool)
    .await?;

    let (mut promotions, mut ads) = (candidates.promotions.into_iter(), candidates.ads.into_iter());
    for &after_post_id in post_ids {
        let item_count = plan.progress.add_item();
        if item_count % ITEMS_PER_AD == PROMOTION_OFFSET
            && let Some((promotion_id, post_id, sort_key)) = promotions.next()
        {
            plan.promotion_slots.push(PromotionSlot { after_post_id, promotion_id, post_id });
            plan.progress.last_promotion_key = Some(sort_key);
            plan.progress.add_item();
        }
        if item_count.is_multiple_of(ITEMS_PER_AD)
            && let Some(record) = ads.next()
        {
            plan.ad_slots.push(AdSlot { after_post_id, record });
        }
    }
    Ok(plan)
}

impl PlacementProgress {
    /// Returns the new count. It wraps, because a client can send any cursor.
    fn add_item(&mut self) -> u32 {
        self.item_count = self.item_count.wrapping_add(1);
        self.item_count
    }
}

impl PlacementPlan {
    pub fn list_promoted_post_ids(&self) -> Vec<Uuid> {
        self.promotion_slots.iter().map(|slot| slot.post_id).collect()
    }

    pub fn into_placements(
        self,
        state: &AppState,
        viewer_id: Uuid,
        promoted_posts: Vec<Post>,
    ) -> Vec<FeedPlacement> {
        let signer = state.create_media_signer();
        let promotions = promoted_posts.into_iter().filter_map(|post| {
            let slot = self.promotion_slots.iter().find(|slot| slot.post_id == post.id)?;
            Some(FeedPlacement::Promotion {
                after_post_id: slot.after_post_id,
                promotion_id: slot.promotion_id,
                post: Box::new(post),
                offer_token: sign_offer(state, viewer_id, slot.promotion_id),
            })
        });
        let ads = self.ad_slots.into_iter().map(|AdSlot { after_post_id, record }| {
            let ad = Box::new(record.into_ad(&signer));
            FeedPlacement::Ad { after_post_id, offer_token: sign_offer(state, viewer_id, ad.id), ad }
        });
        promotions.chain(ads).collect()
    }
}
