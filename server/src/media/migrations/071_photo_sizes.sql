-- What a photo counts against its owner's quota. Existing photos count as a typical size.
ALTER TABLE catch_photos ADD byte_count integer NOT NULL DEFAULT 400000;
ALTER TABLE catch_photos ALTER byte_count DROP DEFAULT;
