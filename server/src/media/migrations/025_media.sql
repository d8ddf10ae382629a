-- Which photo each catch's files hold. There is no foreign key: a row must outlive its catch and
-- its account until the files are removed, so that an interrupted removal is found again.
CREATE TABLE catch_photos (
  user_id uuid NOT NULL,
  catch_id uuid NOT NULL,
  photo_id text NOT NULL,
  PRIMARY KEY (user_id, catch_id)
);
