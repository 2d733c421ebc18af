-- The first trigger argument names the column that holds the document's id.
CREATE FUNCTION "clear_document_checks"() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	changed_document_id uuid := coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0];
BEGIN
	DELETE FROM "document_checks" WHERE "document_id" = changed_document_id;
	RETURN NULL;
END;
$$;--> statement-breakpoint
CREATE TRIGGER "clear_document_checks" AFTER UPDATE ON "documents"
	FOR EACH ROW WHEN (OLD."updated_at" <> NEW."updated_at") EXECUTE FUNCTION "clear_document_checks"('id');--> statement-breakpoint
CREATE TRIGGER "clear_document_checks" AFTER INSERT OR DELETE ON "document_pages"
	FOR EACH ROW EXECUTE FUNCTION "clear_document_checks"('document_id');--> statement-breakpoint
CREATE TRIGGER "clear_document_checks_on_update" AFTER UPDATE ON "document_pages"
	FOR EACH ROW WHEN (OLD.* IS DISTINCT FROM NEW.*) EXECUTE FUNCTION "clear_document_checks"('document_id');
