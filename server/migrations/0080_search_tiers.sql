-- The search tiers below replace these functions.
DROP FUNCTION match_location_scene, match_catalog_items, rank_search_match, matches_search_name;

CREATE FUNCTION remove_accents(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN unaccent('unaccent', value);

-- The result is unchanged. unaccent() is slow and leaves ASCII text as it is.
CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(CASE WHEN octet_length(value) = length(value) THEN btrim(value) ELSE remove_accents(btrim(value)) END);

-- The trigram index finds one or two Latin letters only at the start of a word.
CREATE FUNCTION is_short_query(query text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN query ~ '^[A-Za-z]{1,2}$';

-- A trigram index on search_name serves contains_query, resembles_query and is_one_typo_from_query.
CREATE FUNCTION contains_query(search_name text, query text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN is_short_query(query) THEN search_name LIKE lower(query) || '%' OR search_name LIKE '% ' || lower(query) || '%'
    ELSE search_name LIKE '%' || escape_like_pattern(normalize_search_text(query)) || '%'
END;

-- Call it through fetch_tiers, which sets the threshold of <%.
CREATE FUNCTION resembles_query(search_name text, query text) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN NOT is_short_query(query) AND normalize_search_text(query) <% search_name
    -- <% alone accepts a shared word ending. One wrong letter in five scores 1/3 against whole words.
    AND strict_word_similarity(normalize_search_text(query), search_name) >= 0.33;

-- The LIKE patterns for a missing, wrong, extra or swapped letter after the first. Empty unless word is one word.
CREATE FUNCTION build_typo_patterns(word text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    RETURN ARRAY(
        SELECT DISTINCT '%' || variant || '%'
        FROM generate_series(2, length(word)) index, unnest(ARRAY[
            overlay(word PLACING '_' FROM index FOR 0),
            overlay(word PLACING '_' FROM index FOR 1),
            overlay(word PLACING '' FROM index FOR 1),
            overlay(word PLACING reverse(substr(word, index, 2)) FROM index FOR 2)
        ]) variant
        -- The trigram index needs three letters in a row.
        WHERE word ~ '^[[:alnum:]]{4,20}$' AND variant ~ '[^_]{3}'
    );
END $$;

-- resembles_query as a last check. The planner neither inlines it nor counts the same rare match twice in its estimate.
CREATE FUNCTION confirm_resemblance(search_name text, query text) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN resembles_query(search_name, query);
END $$;

CREATE FUNCTION is_one_typo_from_query(search_name text, query text) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN search_name LIKE ANY (build_typo_patterns(normalize_search_text(query))) AND confirm_resemblance(search_name, query);

-- One regular expression for each word of query. A word with one typo keeps its first letter or its ending, so a name
-- that fails one of them lacks that word: "Maria Smith" is no misspelling of "Maria Rouge".
CREATE FUNCTION build_word_patterns(query text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    RETURN ARRAY(
        SELECT '(^|[^[:alnum:]])' || left(word, 1) || '|' || substr(word, 3)
        FROM regexp_split_to_table(normalize_search_text(query), '[^[:alnum:]]+') word WHERE length(word) > 2
    );
END $$;

-- The tiers are 4 for the start of the name, 3 for a part of it, 2 for keywords, 1 for one typo and 0 for a similar
-- name. Each match is in one tier. The tier null holds them all, and every row when query is null too.
CREATE FUNCTION matches_search_tier(search_name text, keywords tsvector, query text, tier integer) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE
    WHEN query IS NULL THEN true
    WHEN tier IS NULL THEN contains_query(search_name, query) OR keywords @@ build_keyword_query(query)
        OR resembles_query(search_name, query)
    WHEN tier = 4 THEN search_name LIKE escape_like_pattern(normalize_search_text(query)) || '%'
    WHEN tier = 3 THEN contains_query(search_name, query) AND NOT starts_with(search_name, normalize_search_text(query))
    ELSE NOT contains_query(search_name, query) AND CASE
        WHEN tier = 2 THEN keywords @@ build_keyword_query(query)
        ELSE NOT coalesce(keywords @@ build_keyword_query(query), false) AND CASE
            WHEN tier = 1 THEN is_one_typo_from_query(search_name, query)
            ELSE resembles_query(search_name, query) AND NOT is_one_typo_from_query(search_name, query)
        END
    END
END;

-- A constant in every tier but the last, so that an index can provide the order.
CREATE FUNCTION rank_search_tier(search_name text, query text, tier integer) RETURNS real
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE tier WHEN 0 THEN word_similarity(normalize_search_text(query), search_name) - 1 ELSE coalesce(tier, 0) END::real;

CREATE INDEX users_search_name_prefix ON users (search_name text_pattern_ops);
-- Not partial, because the planner reads the statistics of an expression only from a complete index.
CREATE INDEX catalog_items_title_vector ON catalog_items USING gin (ts_filter(search_vector, '{a}'));
-- Listings outnumber locations, whose search would otherwise read the listings' matches too.
CREATE INDEX catalog_items_location_text ON catalog_items
    USING gin (search_vector, ts_filter(search_vector, '{a}'), search_title gin_trgm_ops)
    WHERE status = 'live' AND item_type = 'location';
CREATE INDEX posts_searchable ON posts (created_at, id) WHERE status = 'published' AND kind <> 'story' AND caption <> '';
CREATE STATISTICS posts_caption_text ON normalize_search_text(caption) FROM posts;
CREATE STATISTICS posts_caption_keywords ON build_keyword_vector(ARRAY[caption]) FROM posts;
-- With the default of 100 samples, a rare name that happens to be one of them is taken for 1% of all rows.
ALTER TABLE users ALTER search_name SET STATISTICS 300;
ALTER TABLE catalog_items ALTER search_title SET STATISTICS 300;
ANALYZE users, catalog_items, posts;
