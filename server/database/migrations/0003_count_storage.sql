-- Written by hand: drizzle-kit generates no triggers. See server/storage/schema.ts.

-- A query for what each row of a table takes: its text, and 100 bytes for header and indexes.
CREATE FUNCTION row_sizes(source text, sign int, owner_column text, photo_bytes text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT format(
    'SELECT %I AS owner_id, %s * (100 + octet_length(r::text)) AS data, %s * (%s) AS photos FROM %I r',
    owner_column, sign, sign, photo_bytes, source)
$$;
--> statement-breakpoint
-- A statement that books such sizes to their owners. The maker's rows, and a purged user's, have none.
CREATE FUNCTION usage_insert(sizes text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT format(
    'INSERT INTO storage_usage (owner_id, data_bytes, photo_bytes)
     SELECT * FROM (SELECT owner_id, sum(data) AS data, sum(photos) AS photos FROM (%s) sizes GROUP BY owner_id) sums
     WHERE (data <> 0 OR photos <> 0) AND (SELECT true FROM users WHERE id = owner_id)',
    sizes)
$$;
--> statement-breakpoint
CREATE FUNCTION record_usage() RETURNS trigger
LANGUAGE plpgsql SET timezone = 'UTC' AS $$
BEGIN
  EXECUTE usage_insert(concat_ws(' UNION ALL ',
    CASE WHEN tg_op <> 'DELETE' THEN row_sizes('new_rows', 1, tg_argv[0], tg_argv[1]) END,
    CASE WHEN tg_op <> 'INSERT' THEN row_sizes('old_rows', -1, tg_argv[0], tg_argv[1]) END));
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- Makes a table count towards its owners' quotas, with the rows that it already holds.
CREATE PROCEDURE count_storage(name text, owner_column text, photo_bytes text DEFAULT '0')
LANGUAGE plpgsql SET timezone = 'UTC' AS $$
DECLARE
  event text;
  transition text;
BEGIN
  FOR event, transition IN VALUES
    ('insert', 'NEW TABLE new_rows'),
    ('update', 'NEW TABLE new_rows OLD TABLE old_rows'),
    ('delete', 'OLD TABLE old_rows')
  LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s EXECUTE FUNCTION record_usage(%L, %L)',
      'usage_on_' || event, event, name, transition, owner_column, photo_bytes);
  END LOOP;
  EXECUTE usage_insert(row_sizes(name, 1, owner_column, photo_bytes));
END
$$;
--> statement-breakpoint
CALL count_storage('records', 'owner_id');--> statement-breakpoint
CALL count_storage('dive_samples', 'owner_id');--> statement-breakpoint
CALL count_storage('media', 'owner_id', 'CASE WHEN trashed THEN 0 ELSE coalesce(bytes, 0) END');--> statement-breakpoint
CALL count_storage('posts', 'author_id');--> statement-breakpoint
CALL count_storage('comments', 'author_id');--> statement-breakpoint
CALL count_storage('spots', 'created_by');--> statement-breakpoint
CALL count_storage('tickets', 'owner_id');
