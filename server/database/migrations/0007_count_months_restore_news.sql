-- Written by hand: drizzle-kit generates no triggers. See server/people/totals.ts.

CREATE FUNCTION mark_stale_months() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF new.privacy <> 'private' THEN
    INSERT INTO month_totals (owner_id, month, privacy)
    VALUES (new.owner_id, left(new.start_at, 7), 'public'), (new.owner_id, left(new.start_at, 7), 'followers')
    ON CONFLICT DO NOTHING;
  END IF;
  IF new.privacy <> 'private' OR old.privacy <> 'private' THEN
    -- A second entry of the same dive may lie in the month before or after.
    UPDATE month_totals SET stale = true
    WHERE owner_id = coalesce(new.owner_id, old.owner_id) AND NOT stale AND month = ANY (ARRAY (
      SELECT to_char(to_date(left(start_at, 10), 'YYYY-MM-DD') + days, 'YYYY-MM')
      FROM unnest(ARRAY[old.start_at, new.start_at]) start_at, unnest(ARRAY[-3, 3]) days));
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER mark_stale_months AFTER INSERT OR UPDATE OR DELETE ON dives
FOR EACH ROW EXECUTE FUNCTION mark_stale_months();
--> statement-breakpoint
INSERT INTO month_totals (owner_id, month, privacy)
SELECT DISTINCT owner_id, left(start_at, 7), audience
FROM dives, unnest(ARRAY['public', 'followers']) audience
WHERE privacy <> 'private';
--> statement-breakpoint
-- News can no longer be reported, so what reports have hidden comes back.
UPDATE posts SET hidden = false WHERE kind = 'news' AND hidden;
