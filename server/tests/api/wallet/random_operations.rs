//! Applies seeded random operations, and checks the ledger after each. A feature that moves money adds a
//! variant to `Operation`, its weight to a list of operations and its arm to `apply_operation`.

use chrono::{Days, TimeDelta};
use rand::{prelude::*, rngs::StdRng};
use serde_json::{Value, json};
use setfolk::wallet::get_available_balance;

use super::fixtures::spawn_bank_transfer_market;
use crate::{
    listings::fixtures::TestMarket,
    support::{ApiResponse, TestUser},
};

const SEED: u64 = 1;

#[derive(Clone, Copy, Debug)]
enum Operation {
    TopUp,
    Withdraw,
    DecideTransfer,
    PlaceOrder,
    TakeOfferedAction,
    TryAnyAction,
    DecideDispute,
    PromotePost,
    ViewFeed,
    EndPromotion,
    AdvanceClock,
    AdvanceClockWithoutTimers,
}

const OPERATIONS: [(Operation, u32); 9] = [
    (Operation::TopUp, 3),
    (Operation::Withdraw, 2),
    (Operation::DecideTransfer, 5),
    (Operation::PlaceOrder, 7),
    (Operation::TakeOfferedAction, 14),
    (Operation::TryAnyAction, 3),
    (Operation::DecideDispute, 2),
    (Operation::AdvanceClock, 1),
    (Operation::AdvanceClockWithoutTimers, 1),
];
const PROMOTION_OPERATIONS: [(Operation, u32); 3] =
    [(Operation::PromotePost, 8), (Operation::ViewFeed, 8), (Operation::EndPromotion, 4)];
const ACTIONS: [&str; 7] =
    ["accept", "decline", "pay", "dispatch", "confirm_receipt", "cancel", "open_dispute"];

/// An active promotion's budget is held. An ended one's spend pays for its impressions, and with the refund it
/// equals the budget.
const UNBALANCED_PROMOTIONS_QUERY: &str = "
    SELECT id::text FROM promotions, LATERAL (
        SELECT coalesce(sum(amount_minor) FILTER (WHERE account = 'promotion_budgets'), 0) AS held_minor,
               coalesce(sum(amount_minor) FILTER (WHERE account = 'platform'), 0) AS spent_minor,
               coalesce(sum(amount_minor) FILTER (WHERE account = 'wallet' AND amount_minor > 0), 0) AS refunded_minor
        FROM ledger_entries WHERE subject_id = promotions.id
    ) totals
    WHERE NOT CASE status WHEN 'active' THEN held_minor = budget_minor
              ELSE spent_minor + refunded_minor = budget_minor AND spent_minor = impression_count * impression_price_minor END";

struct Simulation {
    market: TestMarket,
    users: Vec<TestUser>,
    listings: Vec<Value>,
    random: StdRng,
}

impl Simulation {
    async fn start(seed: u64) -> Self {
        let market = spawn_bank_transfer_market().await;
        let users =
            vec![market.seller.clone(), market.buyer.clone(), market.server.create_test_user("third").await];
        let mut listings = Vec::new();
        for user in &users[..2] {
            for terms in [
                json!({ "mode": "sale", "priceMinor": 1010, "quantity": 20 }),
                json!({ "mode": "rent", "ratePerDayMinor": 333 }),
                json!({ "mode": "service", "priceMinor": 9, "ratePerDayMinor": null, "deliveryDays": 2 }),
            ] {
                let listing = user.post_listing(terms).await.expect_success();
                market.moderator.decide_item(&listing, true, "").await.expect_success();
                listings.push(listing);
            }
        }
        Self { market, users, listings, random: StdRng::seed_from_u64(seed) }
    }

    /// Returns `None` when the operation sends no request that may fail.
    async fn apply_operation(&mut self, operation: Operation) -> Option<ApiResponse> {
        let user = self.users.choose(&mut self.random)?.clone();
        let moderator = self.market.moderator.clone();
        let amount_minor = self.random.random_range(1..6000);
        let duration = TimeDelta::hours(self.random.random_range(1..60));
        match operation {
            Operation::TopUp => Some(user.post_top_up(amount_minor).await),
            Operation::Withdraw => Some(user.post_withdrawal(amount_minor).await),
            Operation::DecideTransfer => {
                let transfer = self.choose_item(&moderator, "/admin/transfers").await?;
                Some(moderator.decide_transfer(&transfer, self.random.random_bool(0.8)).await)
            }
            Operation::PlaceOrder => self.place_order(&user).await,
            Operation::TakeOfferedAction => {
                let order = self.choose_item(&user, "/orders?limit=5").await?;
                // The first action leads towards completion.
                let offered_count = if self.random.random_bool(0.5) { 1 } else { ACTIONS.len() };
                let is_offered =
                    |action: &&str| order["actions"].as_array().unwrap().contains(&json!(action));
                let actions: Vec<&str> = ACTIONS.into_iter().filter(is_offered).take(offered_count).collect();
                let response = send_action(&user, &order, actions.choose(&mut self.random)?).await;
                assert_ne!(response.body["code"], "order_action_unavailable", "{order}");
                Some(response)
            }
            Operation::TryAnyAction => {
                let order = self.choose_item(&user, "/orders").await?;
                Some(send_action(&user, &order, ACTIONS.choose(&mut self.random)?).await)
            }
            Operation::DecideDispute => {
                let dispute = self.choose_item(&moderator, "/admin/disputes").await?;
                Some(moderator.decide_dispute(&dispute, ["buyer", "seller"].choose(&mut self.random)?).await)
            }
            Operation::PromotePost => {
                let terms = json!({ "budgetMinor": self.random.random_range(7..200), "days": self.random.random_range(1..=7) });
                Some(user.post_promotion(&user.create_text_post("Hire me").await, terms).await)
            }
            Operation::ViewFeed => {
                user.view_placements().await;
                None
            }
            Operation::EndPromotion => {
                let promotion = self.choose_item(&user, "/promotions?limit=1").await?;
                match promotion["post"]["id"].as_str().filter(|_| self.random.random_bool(0.5)) {
                    Some(post_id) => Some(user.delete(&format!("/posts/{post_id}")).await),
                    None => Some(user.stop_promotion(&promotion).await),
                }
            }
            Operation::AdvanceClock => {
                self.market.server.advance_clock(duration).await;
                None
            }
            Operation::AdvanceClockWithoutTimers => {
                self.market.server.clock.advance(duration);
                None
            }
        }
    }

    async fn choose_item(&mut self, user: &TestUser, list_path: &str) -> Option<Value> {
        user.get(list_path).await.expect_success()["items"].as_array()?.choose(&mut self.random).cloned()
    }

    async fn place_order(&mut self, buyer: &TestUser) -> Option<ApiResponse> {
        let listing = self.listings.choose(&mut self.random)?;
        let mut fields = json!({ "totalMinor": listing["unitQuote"]["totalMinor"] });
        if listing["mode"] == "rent" {
            let date =
                self.market.server.state.clock.now().date_naive() + Days::new(self.random.random_range(0..4));
            (fields["startDate"], fields["endDate"]) = (json!(date), json!(date));
        }
        Some(buyer.post_order(listing, fields).await)
    }

    async fn check_invariants(&self, context: &str) {
        let server = &self.market.server;
        assert_eq!(server.list_ledger_problems().await, [""; 0], "{context}");
        let ledger_sum =
            sqlx::query_scalar("SELECT coalesce(sum(amount_minor), 0)::bigint FROM ledger_entries");
        let ledger_sum: i64 = ledger_sum.fetch_one(&server.pool).await.unwrap();
        assert_eq!(ledger_sum, 0, "{context}");
        let unbalanced_ids: Vec<String> =
            sqlx::query_scalar(UNBALANCED_PROMOTIONS_QUERY).fetch_all(&server.pool).await.unwrap();
        assert_eq!(unbalanced_ids, [""; 0], "{context}");
        for user in &self.users {
            let available_minor = get_available_balance(&server.pool, user.id, server.state.clock.now());
            assert!(available_minor.await.unwrap() >= 0, "{context}");
        }
    }
}

async fn send_action(user: &TestUser, order: &Value, action: &str) -> ApiResponse {
    match action {
        "pay" => user.pay_order(order).await,
        "open_dispute" => user.open_dispute(order).await,
        _ => user.post_order_action(order, action).await,
    }
}

async fn run_simulation(operations: &[(Operation, u32)], operation_count: usize) -> Simulation {
    let mut simulation = Simulation::start(SEED).await;
    for index in 0..operation_count {
        let (operation, _) =
            *operations.choose_weighted(&mut simulation.random, |(_, weight)| *weight).unwrap();
        let context = format!("seed {SEED}, operation {index}: {operation:?}");
        if let Some(response) = simulation.apply_operation(operation).await {
            assert!(matches!(response.status, 200 | 204 | 403 | 409), "{context}: {response:?}");
        }
        simulation.check_invariants(&context).await;
    }
    simulation
}

#[actix_web::test]
async fn random_operations_keep_the_ledger_sound() {
    let simulation = run_simulation(&OPERATIONS, 1200).await;

    let txn_types = sqlx::query_scalar("SELECT DISTINCT txn_type::text FROM ledger_entries ORDER BY 1");
    let txn_types: Vec<String> = txn_types.fetch_all(&simulation.market.server.pool).await.unwrap();
    assert_eq!(txn_types, ["payment", "payout_hold", "refund", "release", "topup", "withdraw"]);
}

#[actix_web::test]
async fn spend_plus_refund_equals_the_budget_of_each_random_promotion() {
    let simulation = run_simulation(&[&OPERATIONS[..], &PROMOTION_OPERATIONS].concat(), 600).await;

    let reasons = sqlx::query_scalar(
        "SELECT DISTINCT end_reason::text FROM promotions WHERE status = 'ended' ORDER BY 1",
    );
    let reasons: Vec<String> = reasons.fetch_all(&simulation.market.server.pool).await.unwrap();
    assert_eq!(reasons, ["completed", "post_unavailable", "stopped"]);
}
