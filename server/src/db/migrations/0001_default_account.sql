INSERT INTO "accounts" ("id", "name", "is_default")
VALUES ('00000000-0000-4000-8000-000000000001', 'Berthbook Community', true);
