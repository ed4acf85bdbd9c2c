ALTER TABLE posts
    -- The trim, template and title text, kept until the video is published.
    ADD COLUMN video_edit jsonb,
    ADD COLUMN becomes_demo_reel boolean NOT NULL DEFAULT false,
    ADD COLUMN failure_code media_failure_code;
