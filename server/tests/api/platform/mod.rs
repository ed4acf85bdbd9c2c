mod configuration;
mod input;
mod mail_delivery;
mod upgrade;
