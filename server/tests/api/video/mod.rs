mod encoding;
mod publishing;
mod recovery;
mod slideshows;
pub mod support;
mod templates;
mod transcoding;
mod validation;
