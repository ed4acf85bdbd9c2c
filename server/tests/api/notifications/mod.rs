mod emails;
mod fixtures;
mod inbox;
