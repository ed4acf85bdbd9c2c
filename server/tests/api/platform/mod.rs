mod configuration;
mod input;
mod mail_delivery;
mod metrics;
mod production;
mod replicas;
mod upgrade;
