mod overview;
mod posts;
