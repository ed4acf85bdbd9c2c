mod passwords;
mod sessions;
mod sign_up;
