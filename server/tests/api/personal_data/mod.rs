mod coverage;
mod deletion;
mod erasure;
mod export;
mod fixtures;
mod footprint;
