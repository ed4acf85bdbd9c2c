mod paging;
mod placements;
mod scale;
mod sources;
