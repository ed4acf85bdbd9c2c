-- Words are found through the first index. The second finds text inside a word, and scripts written without spaces.
CREATE INDEX posts_caption_keywords ON posts USING gin (build_keyword_vector(ARRAY[caption]))
    WHERE status = 'published' AND kind <> 'story' AND caption <> '';
CREATE INDEX posts_caption_text ON posts USING gin (normalize_search_text(caption) gin_trgm_ops)
    WHERE status = 'published' AND kind <> 'story' AND caption <> '';
