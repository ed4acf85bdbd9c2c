use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::{
    record::{OrderFulfillment, OrderKind, OrderRecord, OrderRole, OrderStatus},
    state_machine::OrderEvent,
    transitions::Transition,
};
use crate::{
    error::ApiResult,
    notifications::{NewNotification, NotificationKind, notify_users},
    subject::SubjectType,
};

/// Tells the other party about a party's event, and both about the platform's. `order` has its status from
/// before the event.
pub async fn notify_parties(
    transaction: &mut PgConnection,
    order: &OrderRecord,
    transition: Transition<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let kind = match transition.event {
        OrderEvent::OpenDispute | OrderEvent::ResolveForBuyer | OrderEvent::ResolveForSeller => {
            NotificationKind::Dispute
        }
        _ => NotificationKind::Order,
    };
    order
        .notify_parties(transaction, kind, transition.actor, &describe_event(order, transition.event), now)
        .await
}

impl OrderRecord {
    /// Notifies the parties other than `actor`. With an actor, `text` continues their name.
    pub async fn notify_parties(
        &self,
        transaction: &mut PgConnection,
        kind: NotificationKind,
        actor: Option<OrderRole>,
        text: &str,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let notification = NewNotification {
            kind,
            actor_id: actor.map(|role| self.get_party_id(role)),
            subject_type: SubjectType::Order,
            subject_id: self.id,
            text,
        };
        notify_users(transaction, &[self.buyer_id, self.seller_id], notification, now).await
    }
}

fn describe_event(order: &OrderRecord, event: OrderEvent) -> String {
    let title = format!("“{}”", order.title);
    match event {
        OrderEvent::Request if order.kind == OrderKind::Rental => format!("asked to rent {title}."),
        OrderEvent::Request => format!("asked to book {title}."),
        OrderEvent::Accept => format!("accepted your request for {title}. Pay to confirm it."),
        OrderEvent::Decline => format!("declined your request for {title}."),
        OrderEvent::DeclineOverlap => {
            format!("The request for {title} was declined because its dates are taken.")
        }
        OrderEvent::Cancel if order.was_paid => {
            format!("cancelled the order for {title}. It was refunded in full.")
        }
        OrderEvent::Cancel => format!("cancelled the request for {title}."),
        OrderEvent::Void => format!("The request for {title} was cancelled. Nothing was charged."),
        OrderEvent::Expire => match order.status {
            OrderStatus::Requested => format!("The request for {title} expired without an answer."),
            OrderStatus::Accepted => {
                format!("The request for {title} was cancelled because it wasn't paid in time.")
            }
            _ => format!("The order for {title} wasn't delivered in time, so it was refunded in full."),
        },
        OrderEvent::Pay if order.kind == OrderKind::Sale => format!("bought {title}."),
        OrderEvent::Pay => format!("paid for {title}."),
        OrderEvent::Start => format!("The booking of {title} has started."),
        OrderEvent::Dispatch => match order.fulfillment {
            Some(OrderFulfillment::Delivery) => format!("dispatched {title}."),
            Some(OrderFulfillment::Pickup) => format!("marked {title} as handed over."),
            None => format!("marked {title} as delivered."),
        },
        OrderEvent::ConfirmReceipt => {
            format!("confirmed the order for {title}. The payment is in your wallet.")
        }
        OrderEvent::AutoComplete => format!("The order for {title} is complete. You can leave a review."),
        OrderEvent::OpenDispute => format!("opened a dispute about {title}. Add your response."),
        OrderEvent::ResolveForBuyer => {
            format!("The dispute about {title} was decided: the buyer is refunded.")
        }
        OrderEvent::ResolveForSeller => format!("The dispute about {title} was decided: the seller is paid."),
    }
}
