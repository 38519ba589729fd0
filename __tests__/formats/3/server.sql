SET check_function_bodies = false;
CREATE SCHEMA drizzle;
CREATE PROCEDURE public.count_storage(IN name text, IN owner_column text, IN photo_bytes text DEFAULT '0'::text)
    LANGUAGE plpgsql
    SET "TimeZone" TO 'UTC'
    AS $$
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
CREATE FUNCTION public.mark_stale_months() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.record_usage() RETURNS trigger
    LANGUAGE plpgsql
    SET "TimeZone" TO 'UTC'
    AS $$
BEGIN
  EXECUTE usage_insert(concat_ws(' UNION ALL ',
    CASE WHEN tg_op <> 'DELETE' THEN row_sizes('new_rows', 1, tg_argv[0], tg_argv[1]) END,
    CASE WHEN tg_op <> 'INSERT' THEN row_sizes('old_rows', -1, tg_argv[0], tg_argv[1]) END));
  RETURN NULL;
END
$$;
CREATE FUNCTION public.row_sizes(source text, sign integer, owner_column text, photo_bytes text) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$
  SELECT format(
    'SELECT %I AS owner_id, %s * (100 + octet_length(r::text)) AS data, %s * (%s) AS photos FROM %I r',
    owner_column, sign, sign, photo_bytes, source)
$$;
CREATE FUNCTION public.usage_insert(sizes text) RETURNS text
    LANGUAGE sql IMMUTABLE
    AS $$
  SELECT format(
    'INSERT INTO storage_usage (owner_id, data_bytes, photo_bytes)
     SELECT * FROM (SELECT owner_id, sum(data) AS data, sum(photos) AS photos FROM (%s) sizes GROUP BY owner_id) sums
     WHERE (data <> 0 OR photos <> 0) AND (SELECT true FROM users WHERE id = owner_id)',
    sizes)
$$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.account_reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    reporter_id uuid NOT NULL,
    account_id uuid NOT NULL,
    comment_id uuid,
    reason text NOT NULL
);
CREATE SEQUENCE public.account_reports_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.account_reports_seq_seq OWNED BY public.account_reports.seq;
CREATE TABLE public.apple_identities (
    user_id uuid NOT NULL,
    subject text,
    refresh_token text NOT NULL
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    seq bigint NOT NULL
);
CREATE SEQUENCE public.blocks_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.blocks_seq_seq OWNED BY public.blocks.seq;
CREATE TABLE public.challenges (
    value text NOT NULL,
    purpose text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.comments (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    post_id uuid NOT NULL,
    author_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.comments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.comments_seq_seq OWNED BY public.comments.seq;
CREATE TABLE public.dive_samples (
    owner_id uuid NOT NULL,
    dive_id uuid NOT NULL,
    samples json NOT NULL
);
CREATE TABLE public.dives (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    privacy text NOT NULL,
    source text NOT NULL,
    site_id uuid,
    shop_id uuid,
    start_at text NOT NULL,
    duration_sec bigint NOT NULL,
    max_depth_m double precision NOT NULL,
    sample_count integer NOT NULL,
    record jsonb NOT NULL
);
CREATE TABLE public.follows (
    follower_id uuid NOT NULL,
    followee_id uuid NOT NULL
);
CREATE TABLE public.likes (
    post_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.media (
    key uuid NOT NULL,
    owner_id uuid NOT NULL,
    stored boolean DEFAULT false NOT NULL,
    dive_id uuid,
    touched_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    trashed boolean DEFAULT false NOT NULL,
    bytes integer
);
CREATE TABLE public.month_totals (
    owner_id uuid NOT NULL,
    privacy text NOT NULL,
    month text NOT NULL,
    stale boolean DEFAULT true NOT NULL,
    dives integer DEFAULT 0 NOT NULL,
    bottom_sec double precision DEFAULT 0 NOT NULL,
    deepest_m double precision DEFAULT 0 NOT NULL
);
CREATE TABLE public.offers (
    id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    valid_until date NOT NULL,
    device_models text[] NOT NULL
);
CREATE TABLE public.passkeys (
    id text NOT NULL,
    user_id uuid NOT NULL,
    public_key text NOT NULL,
    counter bigint NOT NULL,
    created_at timestamp(3) with time zone,
    last_used_at timestamp(3) with time zone
);
CREATE TABLE public.past_heads (
    owner_id uuid NOT NULL,
    seq bigint NOT NULL
);
CREATE TABLE public.photo_uses (
    key uuid NOT NULL,
    holder text NOT NULL,
    holder_id uuid NOT NULL
);
CREATE TABLE public.posts (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    author_id uuid,
    kind text NOT NULL,
    text text NOT NULL,
    photo_keys uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    dive_id uuid,
    spot_id uuid,
    achievement text,
    like_count integer DEFAULT 0 NOT NULL,
    comment_count integer DEFAULT 0 NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.posts_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.posts_seq_seq OWNED BY public.posts.seq;
CREATE TABLE public.purged_accounts (
    id_hash text NOT NULL
);
CREATE TABLE public.records (
    owner_id uuid NOT NULL,
    kind text NOT NULL,
    id uuid NOT NULL,
    seq bigint NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    record jsonb,
    stamps jsonb
);
CREATE TABLE public.registrations (
    model text NOT NULL,
    serial text NOT NULL,
    owner_id uuid,
    device_id uuid NOT NULL,
    registered_at timestamp(3) with time zone NOT NULL,
    warranty_end date NOT NULL,
    extended_warranty boolean DEFAULT false NOT NULL
);
CREATE TABLE public.releases (
    model text NOT NULL,
    serial text NOT NULL,
    owner_id uuid NOT NULL
);
CREATE TABLE public.reports (
    post_id uuid NOT NULL,
    reporter_id uuid NOT NULL,
    reason text NOT NULL,
    overruled boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    id uuid
);
CREATE TABLE public.shops (
    user_id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    services text[] NOT NULL,
    website text
);
CREATE TABLE public.spots (
    id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    depth_min_m double precision NOT NULL,
    depth_max_m double precision NOT NULL,
    description text NOT NULL,
    created_by uuid
);
CREATE TABLE public.storage_usage (
    owner_id uuid NOT NULL,
    data_bytes bigint NOT NULL,
    photo_bytes bigint NOT NULL
);
CREATE TABLE public.tickets (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    model text NOT NULL,
    serial text NOT NULL,
    owner_id uuid NOT NULL,
    device_id uuid NOT NULL,
    subject text NOT NULL,
    message text NOT NULL,
    photo_keys uuid[] NOT NULL,
    priority boolean NOT NULL,
    status text DEFAULT 'open'::text NOT NULL,
    answer text,
    created_at timestamp(3) with time zone NOT NULL,
    thread jsonb DEFAULT '[]'::jsonb NOT NULL
);
CREATE SEQUENCE public.tickets_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.tickets_seq_seq OWNED BY public.tickets.seq;
CREATE TABLE public.tip_feedback (
    user_id uuid NOT NULL,
    tip_id text NOT NULL,
    helpful boolean,
    dismissed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.tips (
    id text NOT NULL,
    "position" integer DEFAULT 0 NOT NULL,
    level text NOT NULL,
    tags text[] NOT NULL,
    text text
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    onboarded boolean DEFAULT false NOT NULL,
    display_name text DEFAULT ''::text NOT NULL,
    account_type text DEFAULT 'diver'::text NOT NULL,
    experience_level text DEFAULT 'beginner'::text NOT NULL,
    cert_count integer DEFAULT 0 NOT NULL,
    units text DEFAULT 'metric'::text NOT NULL,
    language text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    deleted_at timestamp(3) with time zone,
    change_seq bigint DEFAULT 0 NOT NULL,
    suspended boolean DEFAULT false NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.account_reports ALTER COLUMN seq SET DEFAULT nextval('public.account_reports_seq_seq'::regclass);
ALTER TABLE ONLY public.blocks ALTER COLUMN seq SET DEFAULT nextval('public.blocks_seq_seq'::regclass);
ALTER TABLE ONLY public.comments ALTER COLUMN seq SET DEFAULT nextval('public.comments_seq_seq'::regclass);
ALTER TABLE ONLY public.posts ALTER COLUMN seq SET DEFAULT nextval('public.posts_seq_seq'::regclass);
ALTER TABLE ONLY public.tickets ALTER COLUMN seq SET DEFAULT nextval('public.tickets_seq_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (1, 'e11933fa30d778f8c63f41e94a525a80b4c25dc138bcb9b56d9f7b2f601c5ba2', 1799217091289);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (2, '7bd26479106f249ddfa57f3b510002e0ecae3326e162da7d34c57edc4461bbec', 1799231473452);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (3, 'bd976026a06636dbff88c3e420fec372abae3f6fbdcdef67f2a9600232e56e42', 1799231692367);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (4, '6eaed95382ee0f5b9d762d26efd981da6cfbefb5f00f135d2c49b42aca7e7977', 1799231693582);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (5, '155b9d113f6e2b32db5b3fb8a9f5ce0066170a5377209d75fc84654a28911b52', 1799231814175);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (6, 'f7ade51524e6aeb16f252cbe1d4a72e3bed51547da061aded7fd676a377806be', 1799236685365);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (7, 'e992b234711e983dd57358ed8af36e7de8d404f6fd65355912b7121ad22b753d', 1799259480430);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (8, '1840097fcea1a18fc382b9db916746766fbe54d60e21ac33caa68f9f679f5b28', 1799259481228);
INSERT INTO public.apple_identities (user_id, subject, refresh_token) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', 'sample', 'sample');
INSERT INTO public.comments (id, seq, post_id, author_id, text, created_at) VALUES ('c32cf85e-bca8-4757-bb82-f304598fdbb8', 1, '14710bf0-dc55-41a5-957d-1a6a91f7ed13', '916c1832-5cd6-4f01-947d-c96a9418231d', 'Come again', '2027-01-06 06:52:47.799+00');
INSERT INTO public.dive_samples (owner_id, dive_id, samples) VALUES ('11111111-1111-4111-8111-111111111111', '058e63a5-7b7b-5480-ae5c-b050913d788c', '[[0,0,21.5,null],[30,4.7,21.5,null],[60,9.48,21.5,null],[90,14.33,21.5,null],[120,14.43,21.5,null],[150,14.53,21.5,null],[180,14.62,21.5,null],[210,14.7,21.5,null],[240,14.78,21.5,null],[270,9.89,21.5,null],[300,4.97,21.5,null],[330,0,21.5,null]]');
INSERT INTO public.dive_samples (owner_id, dive_id, samples) VALUES ('11111111-1111-4111-8111-111111111111', '0cbfaf76-3f9d-5252-8065-1a441ef32ad3', '[[0,0,21.5,null],[30,5.04,21.5,null],[60,10.15,21.5,null],[90,15.33,21.5,null],[120,15.43,21.5,null],[150,15.53,21.5,null],[180,15.62,21.5,null],[210,15.7,21.5,null],[240,15.78,21.5,null],[270,10.56,21.5,null],[300,5.3,21.5,null],[330,0,21.5,null]]');
INSERT INTO public.dive_samples (owner_id, dive_id, samples) VALUES ('11111111-1111-4111-8111-111111111111', 'e8692b8b-5502-4eaf-8a7f-e512ca8fff35', '[[0,0,21.5,null],[10,13,21.5,null],[20,23.5,21.5,null],[30,29.2,21.5,null],[40,29.2,21.5,null],[50,23.5,21.5,null],[60,13,21.5,null]]');
INSERT INTO public.dive_samples (owner_id, dive_id, samples) VALUES ('11111111-1111-4111-8111-111111111111', '76ddf098-7028-4e44-92ec-c7748ad767df', '[[0,0,21.5,null],[10,13,21.5,null],[20,23.5,21.5,null],[30,29.2,21.5,null],[40,29.2,21.5,null],[50,23.5,21.5,null],[60,13,21.5,null]]');
INSERT INTO public.dives (owner_id, id, privacy, source, site_id, shop_id, start_at, duration_sec, max_depth_m, sample_count, record) VALUES ('11111111-1111-4111-8111-111111111111', '75c53bd0-01ad-491c-9dab-d69dce92f820', 'private', 'manual', NULL, NULL, '2026-05-23T09:30:00', 2700, 18, 0, '{"id": "75c53bd0-01ad-491c-9dab-d69dce92f820", "gases": [], "notes": "", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.579Z", "durationSec": 2700, "sampleCount": 0, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": null}');
INSERT INTO public.dives (owner_id, id, privacy, source, site_id, shop_id, start_at, duration_sec, max_depth_m, sample_count, record) VALUES ('11111111-1111-4111-8111-111111111111', '058e63a5-7b7b-5480-ae5c-b050913d788c', 'public', 'computer', '14dd9eef-937c-441e-9598-a620e624f61e', '916c1832-5cd6-4f01-947d-c96a9418231d', '2020-01-01T09:30:00', 330, 14.78, 12, '{"id": "058e63a5-7b7b-5480-ae5c-b050913d788c", "gases": [{"he": 0, "o2": 21, "role": "bottom"}], "notes": "Tortue à 12 m 🐢", "shopId": "916c1832-5cd6-4f01-947d-c96a9418231d", "siteId": "14dd9eef-937c-441e-9598-a620e624f61e", "source": "computer", "buddies": [], "metrics": {"gfEnd": 9.16, "cnsPct": 0.33, "decoSec": 0, "ppo2Max": 0.5232, "ppo2Min": 0.2128, "maxAscentMpm": 9.94}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "public", "startAt": "2020-01-01T09:30:00", "deviceId": "2a2fae95-067d-52ca-b731-17fd3ffe4660", "minTempC": 21.5, "outlineM": [0, 1.7, 3.3, 5, 6.7, 8.4, 10.1, 11.8, 13.5, 14.3, 14.4, 14.4, 14.5, 14.5, 14.5, 14.6, 14.6, 14.6, 14.7, 14.7, 14.7, 14.7, 14.8, 14, 12.3, 10.5, 8.8, 7, 5.3, 3.5, 1.8, 0], "siteName": "North wall", "avgDepthM": 10.585, "maxDepthM": 14.78, "photoKeys": ["d73f4438-ddd3-49ea-bffa-e02d3dd4a4df"], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.577Z", "durationSec": 330, "sampleCount": 12, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": 0}');
INSERT INTO public.dives (owner_id, id, privacy, source, site_id, shop_id, start_at, duration_sec, max_depth_m, sample_count, record) VALUES ('11111111-1111-4111-8111-111111111111', '0cbfaf76-3f9d-5252-8065-1a441ef32ad3', 'private', 'computer', NULL, NULL, '2020-01-01T14:30:00', 330, 15.78, 12, '{"id": "0cbfaf76-3f9d-5252-8065-1a441ef32ad3", "gases": [{"he": 0, "o2": 21, "role": "bottom"}], "notes": "Typed on the boat", "shopId": null, "siteId": null, "source": "computer", "buddies": [], "metrics": {"gfEnd": 10.7, "cnsPct": 0.37, "decoSec": 0, "ppo2Max": 0.5443, "ppo2Min": 0.2128, "maxAscentMpm": 10.6}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2020-01-01T14:30:00", "deviceId": "2a2fae95-067d-52ca-b731-17fd3ffe4660", "minTempC": 21.5, "outlineM": [0, 1.8, 3.6, 5.4, 7.2, 9, 10.8, 12.7, 14.5, 15.3, 15.4, 15.4, 15.5, 15.5, 15.5, 15.6, 15.6, 15.6, 15.7, 15.7, 15.7, 15.7, 15.8, 14.9, 13.1, 11.2, 9.4, 7.5, 5.6, 3.8, 1.9, 0], "siteName": "", "avgDepthM": 11.313, "maxDepthM": 15.78, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.854Z", "durationSec": 330, "sampleCount": 12, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": 1}');
INSERT INTO public.dives (owner_id, id, privacy, source, site_id, shop_id, start_at, duration_sec, max_depth_m, sample_count, record) VALUES ('11111111-1111-4111-8111-111111111111', 'e8692b8b-5502-4eaf-8a7f-e512ca8fff35', 'private', 'manual', NULL, NULL, '2026-05-23T09:30:00', 2700, 18, 7, '{"id": "e8692b8b-5502-4eaf-8a7f-e512ca8fff35", "gases": [], "notes": "Unsent", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T11:58:48.397Z", "durationSec": 2700, "sampleCount": 7, "visibilityM": null, "sitePosition": null, "samplesDigest": "-794ecf8a", "deviceDiveIndex": null}');
INSERT INTO public.dives (owner_id, id, privacy, source, site_id, shop_id, start_at, duration_sec, max_depth_m, sample_count, record) VALUES ('11111111-1111-4111-8111-111111111111', '76ddf098-7028-4e44-92ec-c7748ad767df', 'public', 'manual', NULL, NULL, '2026-05-23T09:30:00', 2700, 18, 7, '{"id": "76ddf098-7028-4e44-92ec-c7748ad767df", "gases": [], "notes": "", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "public", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T20:02:40.461Z", "waterType": "fresh", "surfaceBar": 0.8, "durationSec": 2700, "sampleCount": 7, "visibilityM": null, "sitePosition": null, "samplesDigest": "-794ecf8a", "deviceDiveIndex": null}');
INSERT INTO public.follows (follower_id, followee_id) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', '11111111-1111-4111-8111-111111111111');
INSERT INTO public.likes (post_id, user_id) VALUES ('14710bf0-dc55-41a5-957d-1a6a91f7ed13', '916c1832-5cd6-4f01-947d-c96a9418231d');
INSERT INTO public.media (key, owner_id, stored, dive_id, touched_at, trashed, bytes) VALUES ('d73f4438-ddd3-49ea-bffa-e02d3dd4a4df', '11111111-1111-4111-8111-111111111111', true, '058e63a5-7b7b-5480-ae5c-b050913d788c', '2027-01-06 06:52:47.681+00', false, NULL);
INSERT INTO public.month_totals (owner_id, privacy, month, stale, dives, bottom_sec, deepest_m) VALUES ('11111111-1111-4111-8111-111111111111', 'public', '2026-05', true, 0, 0, 0);
INSERT INTO public.month_totals (owner_id, privacy, month, stale, dives, bottom_sec, deepest_m) VALUES ('11111111-1111-4111-8111-111111111111', 'followers', '2020-01', true, 0, 0, 0);
INSERT INTO public.month_totals (owner_id, privacy, month, stale, dives, bottom_sec, deepest_m) VALUES ('11111111-1111-4111-8111-111111111111', 'public', '2020-01', true, 0, 0, 0);
INSERT INTO public.month_totals (owner_id, privacy, month, stale, dives, bottom_sec, deepest_m) VALUES ('11111111-1111-4111-8111-111111111111', 'followers', '2026-05', true, 0, 0, 0);
INSERT INTO public.offers (id, title, body, valid_until, device_models) VALUES ('c51147f4-546c-4e13-8a86-d74d7a5d295a', 'Sample offer', 'A spare strap', '2099-12-31', '{handset}');
INSERT INTO public.passkeys (id, user_id, public_key, counter, created_at, last_used_at) VALUES ('c2FtcGxl', '11111111-1111-4111-8111-111111111111', 'c2FtcGxl', 0, NULL, NULL);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799218367702001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799236728237001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799236728294001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799236728337001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799265760341001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799265760381001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799265760419001);
INSERT INTO public.past_heads (owner_id, seq) VALUES ('11111111-1111-4111-8111-111111111111', 1799265760489001);
INSERT INTO public.photo_uses (key, holder, holder_id) VALUES ('d73f4438-ddd3-49ea-bffa-e02d3dd4a4df', 'dive', '058e63a5-7b7b-5480-ae5c-b050913d788c');
INSERT INTO public.photo_uses (key, holder, holder_id) VALUES ('d73f4438-ddd3-49ea-bffa-e02d3dd4a4df', 'post', '14710bf0-dc55-41a5-957d-1a6a91f7ed13');
INSERT INTO public.posts (id, seq, author_id, kind, text, photo_keys, dive_id, spot_id, achievement, like_count, comment_count, hidden, created_at) VALUES ('14710bf0-dc55-41a5-957d-1a6a91f7ed13', 1, '11111111-1111-4111-8111-111111111111', 'story', 'A calm dive', '{d73f4438-ddd3-49ea-bffa-e02d3dd4a4df}', '058e63a5-7b7b-5480-ae5c-b050913d788c', '14dd9eef-937c-441e-9598-a620e624f61e', NULL, 1, 1, false, '2027-01-06 06:52:47.772+00');
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', '569e90ea-af21-5229-8839-eca4774dadb7', 1799218367653001, '2027-01-06 06:52:47.578+00', NULL, NULL);
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', '75c53bd0-01ad-491c-9dab-d69dce92f820', 1799218367653002, '2027-01-06 06:52:47.579+00', '{"id": "75c53bd0-01ad-491c-9dab-d69dce92f820", "gases": [], "notes": "", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.579Z", "durationSec": 2700, "sampleCount": 0, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": null}', NULL);
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', '058e63a5-7b7b-5480-ae5c-b050913d788c', 1799218367678001, '2027-01-06 06:52:47.577+00', '{"id": "058e63a5-7b7b-5480-ae5c-b050913d788c", "gases": [{"he": 0, "o2": 21, "role": "bottom"}], "notes": "Tortue à 12 m 🐢", "shopId": "916c1832-5cd6-4f01-947d-c96a9418231d", "siteId": "14dd9eef-937c-441e-9598-a620e624f61e", "source": "computer", "buddies": [], "metrics": {"gfEnd": 9.16, "cnsPct": 0.33, "decoSec": 0, "ppo2Max": 0.5232, "ppo2Min": 0.2128, "maxAscentMpm": 9.94}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "public", "startAt": "2020-01-01T09:30:00", "deviceId": "2a2fae95-067d-52ca-b731-17fd3ffe4660", "minTempC": 21.5, "outlineM": [0, 1.7, 3.3, 5, 6.7, 8.4, 10.1, 11.8, 13.5, 14.3, 14.4, 14.4, 14.5, 14.5, 14.5, 14.6, 14.6, 14.6, 14.7, 14.7, 14.7, 14.7, 14.8, 14, 12.3, 10.5, 8.8, 7, 5.3, 3.5, 1.8, 0], "siteName": "North wall", "avgDepthM": 10.585, "maxDepthM": 14.78, "photoKeys": ["d73f4438-ddd3-49ea-bffa-e02d3dd4a4df"], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.577Z", "durationSec": 330, "sampleCount": 12, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": 0}', NULL);
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'device', '2a2fae95-067d-52ca-b731-17fd3ffe4660', 1799218367702001, '2027-01-06 06:52:47.507+00', '{"id": "2a2fae95-067d-52ca-b731-17fd3ffe4660", "logId": "log-1", "model": "handset", "paired": true, "serial": "H-2041", "ownerId": "11111111-1111-4111-8111-111111111111", "firmware": "3.2.1", "updatedAt": "2027-01-06T06:52:47.507Z", "lastSyncAt": "2027-01-06T06:52:47.536Z", "lastDiveIndex": 2}', NULL);
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', '0cbfaf76-3f9d-5252-8065-1a441ef32ad3', 1799236728237001, '2027-01-06 06:52:47.854+00', '{"id": "0cbfaf76-3f9d-5252-8065-1a441ef32ad3", "gases": [{"he": 0, "o2": 21, "role": "bottom"}], "notes": "Typed on the boat", "shopId": null, "siteId": null, "source": "computer", "buddies": [], "metrics": {"gfEnd": 10.7, "cnsPct": 0.37, "decoSec": 0, "ppo2Max": 0.5443, "ppo2Min": 0.2128, "maxAscentMpm": 10.6}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2020-01-01T14:30:00", "deviceId": "2a2fae95-067d-52ca-b731-17fd3ffe4660", "minTempC": 21.5, "outlineM": [0, 1.8, 3.6, 5.4, 7.2, 9, 10.8, 12.7, 14.5, 15.3, 15.4, 15.4, 15.5, 15.5, 15.5, 15.6, 15.6, 15.6, 15.7, 15.7, 15.7, 15.7, 15.8, 14.9, 13.1, 11.2, 9.4, 7.5, 5.6, 3.8, 1.9, 0], "siteName": "", "avgDepthM": 11.313, "maxDepthM": 15.78, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T06:52:47.854Z", "durationSec": 330, "sampleCount": 12, "visibilityM": null, "sitePosition": null, "deviceDiveIndex": 1}', '{}');
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'profile', '9fb0fd47-d65c-4c40-8be0-a384b2281027', 1799265760381001, '2027-01-06 11:58:48.397+00', '{"id": "9fb0fd47-d65c-4c40-8be0-a384b2281027", "name": "Trimix", "gases": [{"he": 45, "o2": 18, "role": "bottom"}, {"he": 0, "o2": 50, "role": "deco"}, {"he": 0, "o2": 100, "role": "deco"}], "values": {"gfLow": 35, "ppo2Max": 1.4, "diveMode": "oc", "ppo2MaxDeco": 1.6}, "ownerId": "11111111-1111-4111-8111-111111111111", "accepted": [], "updatedAt": "2027-01-06T11:58:48.397Z", "lastPushedAt": "2027-01-06T06:52:47.564Z", "plannedDepthM": 60}', '{"values.gfLow": 1799236728397}');
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', 'e8692b8b-5502-4eaf-8a7f-e512ca8fff35', 1799265760419001, '2027-01-06 11:58:48.397+00', '{"id": "e8692b8b-5502-4eaf-8a7f-e512ca8fff35", "gases": [], "notes": "Unsent", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "private", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T11:58:48.397Z", "durationSec": 2700, "sampleCount": 7, "visibilityM": null, "sitePosition": null, "samplesDigest": "-794ecf8a", "deviceDiveIndex": null}', '{"notes": 1799236728395, "privacy": 1799236728395, "samples": 2}');
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'gear', '3832da23-6b47-4656-af92-9248bd8d1d73', 1799265760489001, '2027-01-06 20:02:40.457+00', '{"id": "3832da23-6b47-4656-af92-9248bd8d1d73", "type": "regulator", "brand": "Sample", "model": "R2", "notes": "", "serial": "", "ownerId": "11111111-1111-4111-8111-111111111111", "updatedAt": "2027-01-06T20:02:40.457Z", "purchasedAt": "2025-03-01", "lastServiceAt": "2026-12-03", "serviceIntervalMonths": 12}', '{"lastServiceAt": 1799265760457}');
INSERT INTO public.records (owner_id, kind, id, seq, updated_at, record, stamps) VALUES ('11111111-1111-4111-8111-111111111111', 'dive', '76ddf098-7028-4e44-92ec-c7748ad767df', 1799265760529001, '2027-01-06 20:02:40.461+00', '{"id": "76ddf098-7028-4e44-92ec-c7748ad767df", "gases": [], "notes": "", "shopId": null, "siteId": null, "source": "manual", "buddies": [], "metrics": {"gfEnd": null, "cnsPct": null, "decoSec": null, "ppo2Max": null, "ppo2Min": null, "maxAscentMpm": null}, "ownerId": "11111111-1111-4111-8111-111111111111", "privacy": "public", "startAt": "2026-05-23T09:30:00", "deviceId": null, "minTempC": null, "outlineM": [], "siteName": "House reef", "avgDepthM": null, "maxDepthM": 18, "photoKeys": [], "photoTags": {}, "updatedAt": "2027-01-06T20:02:40.461Z", "waterType": "fresh", "surfaceBar": 0.8, "durationSec": 2700, "sampleCount": 7, "visibilityM": null, "sitePosition": null, "samplesDigest": "-794ecf8a", "deviceDiveIndex": null}', '{"samples": 1}');
INSERT INTO public.registrations (model, serial, owner_id, device_id, registered_at, warranty_end, extended_warranty) VALUES ('handset', 'H-2041', '11111111-1111-4111-8111-111111111111', '2a2fae95-067d-52ca-b731-17fd3ffe4660', '2027-01-06 06:52:47.708+00', '2029-01-06', false);
INSERT INTO public.reports (post_id, reporter_id, reason, overruled) VALUES ('14710bf0-dc55-41a5-957d-1a6a91f7ed13', '916c1832-5cd6-4f01-947d-c96a9418231d', 'spam', false);
INSERT INTO public.sessions (token_hash, user_id, expires_at, id) VALUES ('21b02270602998e19c756a2337978b2e49ecf384bcbce5690eb6b52e1c10ef6c', '11111111-1111-4111-8111-111111111111', '2028-01-06 11:58:48.145+00', '765c468d-edc0-5461-8f42-2d3da380bc0a');
INSERT INTO public.shops (user_id, name, lat, lng, services, website) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', 'Sample shop', 35.9, 14.4, '{"Nitrox fills"}', 'https://example.com/dive');
INSERT INTO public.spots (id, name, lat, lng, depth_min_m, depth_max_m, description, created_by) VALUES ('14dd9eef-937c-441e-9598-a620e624f61e', 'North wall', 27.2, 34.1, 5, 40, 'Steep, with a current', '916c1832-5cd6-4f01-947d-c96a9418231d');
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 5612, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 850, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 246, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 346, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', 256, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', 227, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 325, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 23, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 46, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 1018, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 311, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 29, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 51, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 32, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 1065, 0);
INSERT INTO public.storage_usage (owner_id, data_bytes, photo_bytes) VALUES ('11111111-1111-4111-8111-111111111111', 311, 0);
INSERT INTO public.tickets (id, seq, model, serial, owner_id, device_id, subject, message, photo_keys, priority, status, answer, created_at, thread) VALUES ('8914bfa1-8bf8-4a8c-947a-097f29004208', 1, 'handset', 'H-2041', '11111111-1111-4111-8111-111111111111', '2a2fae95-067d-52ca-b731-17fd3ffe4660', 'A button sticks', 'The left one, after a dive in sand.', '{}', true, 'open', NULL, '2027-01-06 06:52:47.838+00', '[]');
INSERT INTO public.tip_feedback (user_id, tip_id, helpful, dismissed) VALUES ('11111111-1111-4111-8111-111111111111', 'flying', NULL, true);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('keepBreathing', 1, 'beginner', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('equaliseEarly', 2, 'beginner', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('buddyCheck', 3, 'beginner', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('weightCheck', 4, 'beginner', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('slowAscent', 5, 'beginner', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('withinTraining', 6, 'beginner', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('shivering', 7, 'beginner', '{cold}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('buoyancyFirst', 8, 'beginner', '{photo}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('analyseNitrox', 9, 'intermediate', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('flying', 10, 'intermediate', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('markerBuoy', 11, 'intermediate', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('ownComputer', 12, 'intermediate', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('gasAtDepth', 13, 'intermediate', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('freeFlow', 14, 'intermediate', '{cold}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('getClose', 15, 'intermediate', '{photo}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('symptoms', 16, 'advanced', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('reserveForTwo', 17, 'advanced', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('narcosis', 18, 'advanced', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('hardWork', 19, 'advanced', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('drysuitDrills', 20, 'advanced', '{cold}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('warmStops', 21, 'advanced', '{cold}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('strobes', 22, 'advanced', '{photo}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('cameraAlarms', 23, 'advanced', '{photo,deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('gasSwitch', 24, 'technical', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('lostGas', 25, 'technical', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('prebreathe', 26, 'technical', '{}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('gasDensity', 27, 'technical', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('hypoxicMix', 28, 'technical', '{deep}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('coldScrubber', 29, 'technical', '{cold}', NULL);
INSERT INTO public.tips (id, "position", level, tags, text) VALUES ('stowCamera', 30, 'technical', '{photo}', NULL);
INSERT INTO public.users (id, onboarded, display_name, account_type, experience_level, cert_count, units, language, created_at, deleted_at, change_seq, suspended) VALUES ('916c1832-5cd6-4f01-947d-c96a9418231d', true, 'Sample shop', 'shop', 'beginner', 0, 'metric', NULL, '2027-01-06 06:52:47.398+00', NULL, 0, false);
INSERT INTO public.users (id, onboarded, display_name, account_type, experience_level, cert_count, units, language, created_at, deleted_at, change_seq, suspended) VALUES ('11111111-1111-4111-8111-111111111111', true, 'Sample diver', 'diver', 'technical', 6, 'imperial', NULL, '2027-01-06 06:52:47.388+00', NULL, 1799265760529001, false);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 8, true);
SELECT pg_catalog.setval('public.account_reports_seq_seq', 1, false);
SELECT pg_catalog.setval('public.blocks_seq_seq', 1, false);
SELECT pg_catalog.setval('public.comments_seq_seq', 1, true);
SELECT pg_catalog.setval('public.posts_seq_seq', 1, true);
SELECT pg_catalog.setval('public.tickets_seq_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.account_reports
    ADD CONSTRAINT account_reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.account_reports
    ADD CONSTRAINT account_reports_seq_unique UNIQUE (seq);
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT apple_identities_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT apple_identities_subject_unique UNIQUE (subject);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_blocked_id_pk PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.challenges
    ADD CONSTRAINT challenges_pkey PRIMARY KEY (value);
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.dive_samples
    ADD CONSTRAINT dive_samples_owner_id_dive_id_pk PRIMARY KEY (owner_id, dive_id);
ALTER TABLE ONLY public.dives
    ADD CONSTRAINT dives_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_follower_id_followee_id_pk PRIMARY KEY (follower_id, followee_id);
ALTER TABLE ONLY public.likes
    ADD CONSTRAINT likes_post_id_user_id_pk PRIMARY KEY (post_id, user_id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.month_totals
    ADD CONSTRAINT month_totals_owner_id_month_privacy_pk PRIMARY KEY (owner_id, month, privacy);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.past_heads
    ADD CONSTRAINT past_heads_owner_id_seq_pk PRIMARY KEY (owner_id, seq);
ALTER TABLE ONLY public.photo_uses
    ADD CONSTRAINT photo_uses_key_holder_holder_id_pk PRIMARY KEY (key, holder, holder_id);
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_seq_unique UNIQUE (seq);
ALTER TABLE ONLY public.purged_accounts
    ADD CONSTRAINT purged_accounts_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_owner_id_kind_id_pk PRIMARY KEY (owner_id, kind, id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT registrations_model_serial_pk PRIMARY KEY (model, serial);
ALTER TABLE ONLY public.releases
    ADD CONSTRAINT releases_owner_id_model_serial_pk PRIMARY KEY (owner_id, model, serial);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_post_id_reporter_id_pk PRIMARY KEY (post_id, reporter_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_id_unique UNIQUE (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.shops
    ADD CONSTRAINT shops_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.spots
    ADD CONSTRAINT spots_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tip_feedback
    ADD CONSTRAINT tip_feedback_user_id_tip_id_pk PRIMARY KEY (user_id, tip_id);
ALTER TABLE ONLY public.tips
    ADD CONSTRAINT tips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX account_reports_account_id_index ON public.account_reports USING btree (account_id);
CREATE UNIQUE INDEX account_reports_account_id_reporter_id_index ON public.account_reports USING btree (account_id, reporter_id) WHERE (comment_id IS NULL);
CREATE UNIQUE INDEX account_reports_comment_id_reporter_id_index ON public.account_reports USING btree (comment_id, reporter_id);
CREATE INDEX account_reports_reporter_id_index ON public.account_reports USING btree (reporter_id);
CREATE INDEX blocks_blocked_id_index ON public.blocks USING btree (blocked_id);
CREATE INDEX comments_author_id_index ON public.comments USING btree (author_id);
CREATE INDEX comments_post_id_seq_index ON public.comments USING btree (post_id, seq);
CREATE INDEX dives_owner_id_start_at_index ON public.dives USING btree (owner_id, start_at);
CREATE INDEX dives_privacy_start_at_index ON public.dives USING btree (privacy, start_at);
CREATE INDEX dives_shop_id_start_at_index ON public.dives USING btree (shop_id, start_at);
CREATE INDEX dives_site_id_start_at_index ON public.dives USING btree (site_id, start_at);
CREATE INDEX follows_followee_id_index ON public.follows USING btree (followee_id);
CREATE INDEX likes_user_id_index ON public.likes USING btree (user_id);
CREATE INDEX media_awaited ON public.media USING btree (owner_id) WHERE (NOT stored);
CREATE INDEX media_key_index ON public.media USING btree (key) WHERE trashed;
CREATE INDEX media_owner_id_dive_id_index ON public.media USING btree (owner_id, dive_id);
CREATE INDEX media_unmeasured ON public.media USING btree (key) WHERE (stored AND (bytes IS NULL));
CREATE INDEX month_totals_stale ON public.month_totals USING btree (owner_id) WHERE stale;
CREATE INDEX passkeys_user_id_index ON public.passkeys USING btree (user_id);
CREATE INDEX photo_uses_holder_id_index ON public.photo_uses USING btree (holder_id);
CREATE INDEX posts_at_spots ON public.posts USING btree (seq) WHERE (spot_id IS NOT NULL);
CREATE INDEX posts_author_id_hidden_seq_index ON public.posts USING btree (author_id, hidden, seq);
CREATE INDEX posts_dive_id_index ON public.posts USING btree (dive_id) WHERE (dive_id IS NOT NULL);
CREATE INDEX posts_hidden ON public.posts USING btree (seq) WHERE hidden;
CREATE INDEX posts_of_news ON public.posts USING btree (seq) WHERE (kind = 'news'::text);
CREATE INDEX posts_spot_id_kind_seq_index ON public.posts USING btree (spot_id, kind, seq) WHERE (spot_id IS NOT NULL);
CREATE INDEX records_owner_id_seq_index ON public.records USING btree (owner_id, seq);
CREATE INDEX registrations_owner_id_index ON public.registrations USING btree (owner_id);
CREATE INDEX reports_reporter_id_index ON public.reports USING btree (reporter_id);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX spots_created_by_index ON public.spots USING btree (created_by);
CREATE INDEX spots_lat_index ON public.spots USING btree (lat);
CREATE INDEX storage_usage_owner_id_index ON public.storage_usage USING btree (owner_id);
CREATE INDEX tickets_owner_id_seq_index ON public.tickets USING btree (owner_id, seq);
CREATE INDEX tickets_status_seq_index ON public.tickets USING btree (status, seq);
CREATE INDEX users_suspended ON public.users USING btree (id) WHERE suspended;
CREATE TRIGGER mark_stale_months AFTER INSERT OR DELETE OR UPDATE ON public.dives FOR EACH ROW EXECUTE FUNCTION public.mark_stale_months();
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.comments REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.dive_samples REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.media REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', 'CASE WHEN trashed THEN 0 ELSE coalesce(bytes, 0) END');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.posts REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.records REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.spots REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('created_by', '0');
CREATE TRIGGER usage_on_delete AFTER DELETE ON public.tickets REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.comments REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.dive_samples REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.media REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', 'CASE WHEN trashed THEN 0 ELSE coalesce(bytes, 0) END');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.posts REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.records REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.spots REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('created_by', '0');
CREATE TRIGGER usage_on_insert AFTER INSERT ON public.tickets REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.comments REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.dive_samples REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.media REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', 'CASE WHEN trashed THEN 0 ELSE coalesce(bytes, 0) END');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.posts REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('author_id', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.records REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.spots REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('created_by', '0');
CREATE TRIGGER usage_on_update AFTER UPDATE ON public.tickets REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_usage('owner_id', '0');
ALTER TABLE ONLY public.account_reports
    ADD CONSTRAINT account_reports_account_id_users_id_fk FOREIGN KEY (account_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.account_reports
    ADD CONSTRAINT account_reports_comment_id_comments_id_fk FOREIGN KEY (comment_id) REFERENCES public.comments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.account_reports
    ADD CONSTRAINT account_reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.apple_identities
    ADD CONSTRAINT apple_identities_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_users_id_fk FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_users_id_fk FOREIGN KEY (blocker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_post_id_posts_id_fk FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dive_samples
    ADD CONSTRAINT dive_samples_owner_id_dive_id_dives_owner_id_id_fk FOREIGN KEY (owner_id, dive_id) REFERENCES public.dives(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dives
    ADD CONSTRAINT dives_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_followee_id_users_id_fk FOREIGN KEY (followee_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.follows
    ADD CONSTRAINT follows_follower_id_users_id_fk FOREIGN KEY (follower_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.likes
    ADD CONSTRAINT likes_post_id_posts_id_fk FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.likes
    ADD CONSTRAINT likes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.month_totals
    ADD CONSTRAINT month_totals_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.passkeys
    ADD CONSTRAINT passkeys_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.past_heads
    ADD CONSTRAINT past_heads_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photo_uses
    ADD CONSTRAINT photo_uses_key_media_key_fk FOREIGN KEY (key) REFERENCES public.media(key) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_spot_id_spots_id_fk FOREIGN KEY (spot_id) REFERENCES public.spots(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT registrations_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.releases
    ADD CONSTRAINT releases_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_post_id_posts_id_fk FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shops
    ADD CONSTRAINT shops_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.spots
    ADD CONSTRAINT spots_created_by_users_id_fk FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.storage_usage
    ADD CONSTRAINT storage_usage_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tip_feedback
    ADD CONSTRAINT tip_feedback_tip_id_tips_id_fk FOREIGN KEY (tip_id) REFERENCES public.tips(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tip_feedback
    ADD CONSTRAINT tip_feedback_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
