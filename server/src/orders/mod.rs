//! Orders, their state machine and disputes. `docs/money.md` lists every transition.
//!
//! An order changes only under the lock of its item. A transaction locks items first and a wallet last.

mod actions;
mod audit;
mod checkout;
mod deadlines;
mod detail;
mod dispute_queue;
mod disputes;
mod errors;
mod lists;
mod models;
mod notifications;
mod payment;
mod personal_data;
mod placement;
mod queries;
mod record;
mod state_machine;
mod timeline;
mod transitions;
mod unpaid;

pub use actions::OrderAction;
pub use audit::audit_escrow;
pub use deadlines::{get_current_order, run_timers};
pub use detail::{OrderDetail, load_order_detail, load_order_summaries};
pub use errors::{OrderErrorCode, create_unavailable_error};
pub use models::OrderSummary;
pub use payment::pay_accepted_orders;
pub use personal_data::{erase_user_data, export_user_data};
pub use queries::has_funds_in_escrow;
pub use record::{OrderKind, OrderRecord, OrderRole, OrderStatus};
pub use unpaid::{cancel_unpaid_orders_between, cancel_unpaid_orders_of_item, cancel_unpaid_orders_of_user};

use crate::http::RouteRegistry;

pub fn configure_routes(config: &mut impl RouteRegistry) {
    config
        .service(checkout::get_checkout)
        .service(placement::create_order)
        .service(lists::list_orders)
        .service(lists::get_order_counts)
        .service(lists::list_order_calendar)
        .service(detail::get_order)
        .service(payment::pay_order)
        .service(actions::perform_order_action)
        .service(disputes::open_dispute)
        .service(disputes::respond_to_dispute)
        .service(dispute_queue::list_open_disputes)
        .service(dispute_queue::decide_dispute);
}
