pub mod fixtures;
mod management;
