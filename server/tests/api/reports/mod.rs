mod creation;
mod decisions;
mod snapshots;
