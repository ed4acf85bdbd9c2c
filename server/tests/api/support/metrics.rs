use std::net::SocketAddr;

use reqwest::Method;

use super::{ApiClient, ServerProcess, TestServer};

/// One response of the metrics endpoint.
pub struct MetricsPage(String);

impl MetricsPage {
    async fn scrape(address: SocketAddr) -> Self {
        let client = ApiClient { base_url: format!("http://{address}"), access_token: None };
        let response = client.build_request(Method::GET, "/metrics").send().await.unwrap();
        Self(response.error_for_status().unwrap().text().await.unwrap())
    }

    /// `series` is a name with its labels, such as `setfolk_jobs{queue="email-code",state="waiting"}`.
    pub fn get_value(&self, series: &str) -> Option<i64> {
        self.0.lines().find_map(|line| line.strip_prefix(series)?.strip_prefix(' ')?.parse().ok())
    }
}

impl ServerProcess {
    pub async fn scrape_metrics(&self) -> MetricsPage {
        MetricsPage::scrape(self.addresses.metrics.unwrap()).await
    }
}

impl TestServer {
    pub async fn scrape_metrics(&self) -> MetricsPage {
        MetricsPage::scrape(self.listeners.metrics.as_ref().unwrap().local_addr().unwrap()).await
    }
}
