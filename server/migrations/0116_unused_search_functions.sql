-- The search tiers replaced these. Only the first release calls them, and it cannot run on this schema.
DROP FUNCTION match_location_scene, match_catalog_items, rank_search_match, matches_search_name;
