mod paging;
mod scale;
mod sources;
