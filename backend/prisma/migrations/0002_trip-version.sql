-- Replies are cached by a trip's version, so no writer may forget to change it.
CREATE FUNCTION new_trip_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := gen_random_uuid();
  RETURN NEW;
END $$;

CREATE TRIGGER new_version BEFORE UPDATE ON "Trip"
FOR EACH ROW EXECUTE FUNCTION new_trip_version();
