mod encoding;
mod publishing;
mod recovery;
mod slideshows;
mod support;
mod templates;
mod transcoding;
mod validation;
