-- Keeps accounts.used_bytes equal to the sum of byte_count, so a quota check reads one row.
CREATE FUNCTION update_used_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts
  SET used_bytes = used_bytes + coalesce(NEW.byte_count, 0) - coalesce(OLD.byte_count, 0)
  WHERE id = coalesce(NEW.account_id, OLD.account_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER spaces_update_used_bytes AFTER INSERT OR DELETE OR UPDATE OF byte_count ON spaces
FOR EACH ROW EXECUTE FUNCTION update_used_bytes();
--> statement-breakpoint
CREATE TRIGGER files_update_used_bytes AFTER INSERT OR DELETE OR UPDATE OF byte_count ON files
FOR EACH ROW EXECUTE FUNCTION update_used_bytes();
--> statement-breakpoint
-- Images and PDFs are already compressed.
ALTER TABLE file_chunks ALTER COLUMN data SET STORAGE EXTERNAL;
