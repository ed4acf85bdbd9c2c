//! Prometheus metrics. This file counts events as they happen; `endpoint` samples the rest for each scrape.

mod endpoint;

use std::time::Instant;

use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
pub use endpoint::{MetricSources, create_metrics_server};
use prometheus_client::{
    encoding::EncodeLabelSet,
    metrics::{counter::Counter, family::Family, histogram::Histogram},
    registry::{Registry, Unit},
};

use crate::http::get_app_state;

/// A client can send any method and any path, and the memory of a label value is never freed.
const LABELED_METHODS: [&str; 5] = ["GET", "POST", "PUT", "PATCH", "DELETE"];
const OTHER_LABEL: &str = "other";
const DURATION_BUCKETS_SECONDS: [f64; 11] = [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 5.0, 30.0];

type Label = (&'static str, &'static str);

#[derive(Clone, Debug, Hash, PartialEq, Eq, EncodeLabelSet)]
struct RouteLabels {
    method: &'static str,
    route: String,
}

#[derive(Clone, Debug, Hash, PartialEq, Eq, EncodeLabelSet)]
struct StatusLabel {
    status: u16,
}

pub struct Metrics {
    requests: Family<(RouteLabels, StatusLabel), Counter>,
    request_durations: Family<RouteLabels, Histogram>,
    job_attempts: Family<[Label; 2], Counter>,
    timer_runs: Family<[Label; 2], Counter>,
}

impl Default for Metrics {
    fn default() -> Self {
        Self {
            requests: Family::default(),
            request_durations: Family::<_, Histogram>::new_with_constructor(|| {
                Histogram::new(DURATION_BUCKETS_SECONDS)
            }),
            job_attempts: Family::default(),
            timer_runs: Family::default(),
        }
    }
}

impl Metrics {
    pub fn record_job_attempt(&self, queue_name: &'static str, result: &anyhow::Result<()>) {
        self.job_attempts.get_or_create(&[("queue", queue_name), build_result_label(result)]).inc();
    }

    pub fn record_timer_run(&self, timer_name: &'static str, result: &anyhow::Result<()>) {
        self.timer_runs.get_or_create(&[("timer", timer_name), build_result_label(result)]).inc();
    }

    fn register_all(&self, registry: &mut Registry) {
        registry.register("http_requests", "API responses", self.requests.clone());
        registry.register_with_unit(
            "http_request_duration",
            "Time from an API request to its response's headers",
            Unit::Seconds,
            self.request_durations.clone(),
        );
        registry.register("job_attempts", "Finished attempts of background jobs", self.job_attempts.clone());
        registry.register("timer_runs", "Finished runs of timers", self.timer_runs.clone());
    }
}

pub async fn record_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let start_time = Instant::now();
    let response = next.call(request).await?;
    let request = response.request();
    let labels = RouteLabels {
        method: LABELED_METHODS
            .into_iter()
            .find(|method| *method == request.method().as_str())
            .unwrap_or(OTHER_LABEL),
        route: request.match_pattern().unwrap_or_else(|| OTHER_LABEL.to_owned()),
    };
    let metrics = &get_app_state(request).metrics;
    metrics.request_durations.get_or_create(&labels).observe(start_time.elapsed().as_secs_f64());
    metrics.requests.get_or_create(&(labels, StatusLabel { status: response.status().as_u16() })).inc();
    Ok(response)
}

fn build_result_label(result: &anyhow::Result<()>) -> Label {
    ("result", if result.is_ok() { "success" } else { "failure" })
}
