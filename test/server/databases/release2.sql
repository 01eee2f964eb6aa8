-- A dump of a database as migrations 1 to 13 leave it, without the job queue. Never edit it.
CREATE TYPE public.presence AS ENUM (
    'live',
    'deleted',
    'erased'
);
CREATE FUNCTION public.iso_instant(instant timestamp with time zone) RETURNS text
    LANGUAGE sql STABLE PARALLEL SAFE
    AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;
CREATE FUNCTION public.note_retype() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  IF NEW.retypes <> coalesce(OLD.retypes, '[]') THEN
    NEW.retyped_at = NEW.updated_at;
    NEW.converted_version = 0;
  END IF;
  RETURN NEW;
END $$;
CREATE FUNCTION public.notify_account() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  PERFORM pg_notify('account_changed', to_jsonb(OLD) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;
CREATE FUNCTION public.value_bytes(property_values jsonb) RETURNS integer
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    AS $$
  SELECT coalesce(sum(
    CASE jsonb_typeof(value) WHEN 'string' THEN octet_length(value #>> '{}') WHEN 'number' THEN 8 END
  ), 0)::integer FROM jsonb_each(property_values)
$$;
CREATE TABLE public.classes (
    owner_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    presence public.presence NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    change_id text NOT NULL,
    checksum_share integer NOT NULL,
    name text NOT NULL,
    icon text NOT NULL,
    color text NOT NULL,
    import_plans jsonb NOT NULL,
    changed_at jsonb,
    answer jsonb
);
CREATE TABLE public.deletion_marks (
    hash bytea NOT NULL
);
CREATE TABLE public.feeds (
    owner_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    presence public.presence NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    change_id text NOT NULL,
    checksum_share integer NOT NULL,
    class_id text NOT NULL COLLATE pg_catalog."C",
    url text NOT NULL,
    interval_sec integer NOT NULL,
    format text NOT NULL,
    mode text NOT NULL,
    state text NOT NULL,
    last_run_at timestamp with time zone,
    last_message text NOT NULL,
    options jsonb NOT NULL,
    changed_at jsonb
);
CREATE TABLE public.identities (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    sealed_token text
);
CREATE TABLE public.media_assets (
    owner_id uuid NOT NULL,
    key text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    kind text NOT NULL,
    source_url text,
    byte_size integer DEFAULT 0 NOT NULL,
    content_type text,
    status text DEFAULT 'pending'::text NOT NULL,
    failure text,
    unused_since timestamp with time zone,
    "position" bigint NOT NULL,
    host text,
    has_job boolean DEFAULT false NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    CONSTRAINT media_assets_kind_check CHECK ((kind = ANY (ARRAY['picture'::text, 'movie'::text]))),
    CONSTRAINT media_assets_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'stored'::text, 'failed'::text])))
);
ALTER TABLE public.media_assets ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.media_assets_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.media_hosts (
    host text NOT NULL,
    booked_until timestamp with time zone NOT NULL
);
CREATE TABLE public.media_sweeps (
    owner_id uuid NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.objects (
    owner_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    presence public.presence NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    change_id text NOT NULL,
    checksum_share integer NOT NULL,
    class_id text NOT NULL COLLATE pg_catalog."C",
    feed_id text,
    property_values jsonb NOT NULL,
    written_as jsonb NOT NULL,
    byte_size integer NOT NULL,
    origin text,
    value_bytes integer DEFAULT 0 NOT NULL,
    previous_version bigint,
    last_patch text
);
ALTER TABLE ONLY public.objects ALTER COLUMN property_values SET COMPRESSION lz4;
CREATE TABLE public.properties (
    owner_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    presence public.presence NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    change_id text NOT NULL,
    checksum_share integer NOT NULL,
    class_id text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL,
    type text NOT NULL,
    "position" integer NOT NULL,
    retypes jsonb NOT NULL,
    retyped_at timestamp with time zone,
    converted_version bigint DEFAULT 0 NOT NULL,
    changed_at jsonb,
    format jsonb,
    default_value jsonb,
    required boolean,
    formula text,
    is_title boolean,
    CONSTRAINT properties_type_check CHECK ((type = ANY (ARRAY['integer'::text, 'double'::text, 'string'::text, 'date'::text, 'text'::text, 'picture'::text, 'movie'::text])))
);
CREATE TABLE public.purchases (
    store text NOT NULL,
    id text NOT NULL,
    user_id uuid NOT NULL,
    reference text NOT NULL,
    tier text NOT NULL,
    expires_at timestamp with time zone,
    will_renew boolean NOT NULL,
    checked_at timestamp with time zone NOT NULL,
    next_check_at timestamp with time zone,
    CONSTRAINT purchases_store_check CHECK ((store = ANY (ARRAY['appStore'::text, 'googlePlay'::text, 'operator'::text])))
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.sessions (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    used_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_steps (
    key_hash bytea NOT NULL,
    step text NOT NULL,
    details jsonb NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.transfer_parts (
    owner_id uuid NOT NULL,
    transfer_id text NOT NULL,
    "position" integer NOT NULL,
    batches json NOT NULL
);
CREATE TABLE public.transfers (
    owner_id uuid NOT NULL,
    id text NOT NULL,
    received integer DEFAULT 0 NOT NULL,
    byte_size bigint DEFAULT 0 NOT NULL,
    answer json,
    touched_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    tier text DEFAULT 'none'::text NOT NULL,
    subscription_expires_at timestamp with time zone,
    will_renew boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
    forgotten_version bigint DEFAULT 0 NOT NULL,
    tier_change jsonb,
    CONSTRAINT users_tier_check CHECK ((tier = ANY (ARRAY['none'::text, 't99'::text, 't999'::text, 't9999'::text])))
);
CREATE TABLE public.views (
    owner_id uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    presence public.presence NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    change_id text NOT NULL,
    checksum_share integer NOT NULL,
    class_id text NOT NULL COLLATE pg_catalog."C",
    "position" smallint NOT NULL,
    name text NOT NULL,
    slots jsonb NOT NULL,
    display_mode text NOT NULL,
    chart_kind text NOT NULL,
    sector_mode text NOT NULL,
    sector_slot smallint,
    plots_extra_slots boolean NOT NULL,
    rulers jsonb NOT NULL,
    changed_at jsonb,
    layout text,
    filters jsonb,
    row_order jsonb,
    group_order jsonb,
    table_columns jsonb,
    CONSTRAINT views_position_check CHECK ((("position" >= 0) AND ("position" <= 2)))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.classes VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'clients', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1004176709, 'Clients', 'people', '#7C3AED', '[]', NULL, NULL);
INSERT INTO public.classes VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'work', 1799617174770, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:07:00+00', 'lnxeR1pO', 1280175289, 'Work', 'home', '#2563EB', '[{"layout": {"format": "csv", "leavesOut": [], "separator": ",", "headerLine": 1, "tableCount": 1}, "columns": [{"format": null, "header": "Task", "isDeclined": false, "propertyId": "task"}, {"format": null, "header": "Client", "isDeclined": false, "propertyId": "client"}, {"format": "mdy", "header": "Day", "isDeclined": false, "propertyId": "day"}, {"format": ".", "header": "Fee", "isDeclined": false, "propertyId": "fee"}, {"format": ".", "header": "Discount", "isDeclined": false, "propertyId": "discount"}], "keyPropertyId": null}]', '{"answer": "2027-01-10T09:07:00.000Z", "importPlans": "2027-01-10T09:05:00.000Z"}', '{"period": "year", "measure": "sum", "viewIndex": 0, "propertyId": "due", "datePropertyId": "day"}');
INSERT INTO public.classes VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'ideas', 1799617176375, 'deleted', '2027-01-10 09:01:00+00', '2027-01-10 09:15:00+00', 'BknQlgra', 1650275912, 'Ideas', 'grid', '#2563EB', '[]', '{"presence": "2027-01-10T09:15:00.000Z"}', NULL);
INSERT INTO public.feeds VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'clients-feed', 1799617174770, 'live', '2027-01-10 09:08:00+00', '2027-01-10 09:08:00+00', 'oqM8qqPt', 1471437559, 'clients', 'https://example.com/clients.json', 600, 'json', 'append', 'stopped', NULL, '', '{"runId": null, "mapping": null, "keepNewest": null, "replacesAll": false, "keyPropertyId": null, "fetchTimePropertyId": null}', NULL);
INSERT INTO public.media_assets OVERRIDING SYSTEM VALUE VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'file-0123456789abcdef', 1799617170529, 'movie', NULL, 1272, 'video/webm', 'stored', NULL, NULL, 1, NULL, false, 0);
INSERT INTO public.media_assets OVERRIDING SYSTEM VALUE VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'url-e8565914599280f60ef72331', 1799617172712, 'picture', 'http://127.0.0.1:43367/logo.png', 0, NULL, 'failed', 'notFound', NULL, 2, '127.0.0.1', false, 1);
INSERT INTO public.media_hosts VALUES ('127.0.0.1', '2027-01-10 21:39:32.291242+00');
INSERT INTO public.migrations VALUES (1, '001_accounts', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (2, '002_records', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (3, '003_media', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (4, '004_retypes', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (5, '005_object_origins', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (6, '006_account_notices', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (7, '007_patches', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (8, '008_field_times', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (9, '009_property_settings', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (10, '010_deletion_marks', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (11, '011_view_layouts', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (12, '012_class_answers', '2027-01-10 21:39:27.50796');
INSERT INTO public.migrations VALUES (13, '013_plan_terms', '2027-01-10 21:39:27.50796');
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'acme', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 247834489, 'clients', NULL, '{"code": "007", "logo": "url-e8565914599280f60ef72331", "mail": "ann@acme.example", "name": "Acme", "site": "acme.example", "phone": "+44 113 496 0000"}', '{}', 141, NULL, 79, NULL, NULL);
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'porch', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1685231058, 'work', NULL, '{"day": "2026-12-01", "fee": 1200, "joy": 8, "old": "gone", "film": "file-0123456789abcdef", "paid": 1, "task": "Porch", "time": 91800, "notes": "Oak, \"oiled\"\nCafé 😀", "stage": "Finished", "client": "acme", "trades": "Wood, Paint", "travel": 12.5, "visits": "3", "discount": 0.15}', '{}', 261, NULL, 135, NULL, NULL);
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'shed', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 615869857, 'ideas', NULL, '{"idea": "Shed"}', '{}', 15, NULL, 4, NULL, NULL);
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'g6Z1W43WzTiQ0000', 1799617174770, 'live', '2027-01-10 09:05:00+00', '2027-01-10 09:05:00+00', 'V57sxFbf', 951990370, 'work', NULL, '{"day": "2027-01-08", "fee": 80, "joy": null, "old": null, "film": null, "paid": null, "task": "Stairs", "time": null, "notes": null, "stage": null, "client": "acme", "trades": null, "travel": null, "visits": null, "discount": 0.25}', '{}', 236, '1LV-5_mKr_6_XHqxjuV1OtpwDAarHljBj_tf', 36, NULL, NULL);
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'bolt', 1799617174770, 'deleted', '2027-01-10 09:01:00+00', '2027-01-10 09:10:00+00', 'v2p4IDJF', 2033245810, 'clients', NULL, '{"code": "008", "logo": null, "mail": null, "name": "Bolt", "site": null, "phone": null}', '{}', 77, NULL, 7, 1799617172311, '{"id":"bolt","basedOn":{"updatedAt":"2027-01-10T09:01:00.000Z","changeId":"tnAcsb95"},"updatedAt":"2027-01-10T09:10:00.000Z","changeId":"v2p4IDJF","classId":"clients","presence":"deleted","feedId":null}');
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'typo', 1799617175920, 'erased', '2027-01-10 09:01:00+00', '2027-01-10 09:11:00+00', 'MOY0a2Ev', 0, 'work', NULL, '{}', '{}', 5, NULL, 0, NULL, NULL);
INSERT INTO public.objects VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'gate', 1799617176375, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:14:00+00', '5d6VXx9N', 39832065, 'work', NULL, '{"day": "2027-01-04", "fee": 340.5, "joy": null, "old": null, "film": null, "paid": 0, "task": "Gate", "time": null, "notes": null, "stage": "Quoted", "client": "bolt", "trades": null, "travel": 4, "visits": null, "discount": 0}', '{}', 254, NULL, 56, 1799617172311, '{"id":"gate","basedOn":{"updatedAt":"2027-01-10T09:01:00.000Z","changeId":"tnAcsb95"},"updatedAt":"2027-01-10T09:14:00.000Z","changeId":"5d6VXx9N","classId":"work","presence":"live","feedId":null,"values":{"travel":4},"writtenAs":{}}');
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'code', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 2135148622, 'clients', 'Code', 'string', 0, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'name', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1948563617, 'clients', 'Name', 'string', 1, '[]', NULL, 0, NULL, NULL, NULL, true, NULL, true);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'site', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1697769869, 'clients', 'Site', 'string', 2, '[]', NULL, 0, NULL, '{"kind": "web"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'phone', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1808398201, 'clients', 'Phone', 'string', 3, '[]', NULL, 0, NULL, '{"kind": "phone"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'mail', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 358636893, 'clients', 'Mail', 'string', 4, '[]', NULL, 0, NULL, '{"kind": "email"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'logo', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 616034747, 'clients', 'Logo', 'picture', 5, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'task', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1104856626, 'work', 'Task', 'string', 0, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'client', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1067755717, 'work', 'Client', 'string', 1, '[]', NULL, 0, NULL, '{"kind": "link", "classId": "clients"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'day', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 438970214, 'work', 'Day', 'date', 2, '[]', NULL, 0, NULL, NULL, '{"kind": "today"}', NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'stage', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1292224398, 'work', 'Stage', 'string', 3, '[]', NULL, 0, NULL, '{"kind": "choice", "options": [{"color": "#7C3AED", "label": "Quoted"}, {"label": "Finished"}]}', '{"kind": "value", "value": "Quoted"}', NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'fee', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1727862067, 'work', 'Fee', 'double', 4, '[]', NULL, 0, NULL, '{"kind": "money", "currency": "EUR"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'discount', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1555239141, 'work', 'Discount', 'double', 5, '[]', NULL, 0, NULL, '{"kind": "percent"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'travel', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1709275396, 'work', 'Travel', 'double', 6, '[]', NULL, 0, NULL, '{"kind": "unit", "unit": "km"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'time', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1649269398, 'work', 'Time', 'double', 7, '[]', NULL, 0, NULL, '{"kind": "duration"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'trades', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1082593477, 'work', 'Trades', 'string', 9, '[]', NULL, 0, NULL, '{"kind": "tags", "options": [{"label": "Wood"}, {"label": "Paint"}]}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'joy', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1542072934, 'work', 'Joy', 'integer', 10, '[]', NULL, 0, NULL, '{"max": 10, "kind": "rating"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'paid', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1674413741, 'work', 'Paid', 'integer', 11, '[]', NULL, 0, NULL, '{"kind": "yesNo"}', '{"kind": "last"}', NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'notes', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 2093475779, 'work', 'Notes', 'text', 12, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'film', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 1453579671, 'work', 'Film', 'movie', 13, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'idea', 1799617172311, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:01:00+00', 'tnAcsb95', 2146528955, 'ideas', 'Idea', 'string', 0, '[]', NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'due', 1799617174770, 'live', '2027-01-10 09:02:00+00', '2027-01-10 09:02:00+00', 'wnt6eRYf', 905649395, 'work', 'Due', 'double', 15, '[]', NULL, 0, NULL, '{"kind": "money", "currency": "EUR"}', NULL, NULL, '{fee:number} * (1 - {discount:percent})', NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'earned', 1799617174770, 'live', '2027-01-10 09:03:00+00', '2027-01-10 09:03:00+00', 'LniXQc4v', 1093333838, 'clients', 'Earned', 'double', 6, '[]', NULL, 0, NULL, '{"kind": "money", "currency": "EUR"}', NULL, NULL, 'SUM({work:class}.{due:number})', NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'visits', 1799617174770, 'live', '2027-01-10 09:01:00+00', '2027-01-10 09:04:00+00', 'cRBln2L1', 1840097037, 'work', 'Visits', 'integer', 8, '[{"id": "zEdzFafr", "from": "string", "version": 2, "notation": {"offsets": [], "dateOrder": "ymd", "decimalMark": "."}, "toFormat": {"kind": "count"}, "fromFormat": null}]', '2027-01-10 09:04:00+00', 0, '{"type": "2027-01-10T09:04:00.000Z", "format": "2027-01-10T09:04:00.000Z", "retypes": "2027-01-10T09:04:00.000Z"}', '{"kind": "count"}', NULL, NULL, NULL, NULL);
INSERT INTO public.properties VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'old', 1799617174770, 'deleted', '2027-01-10 09:01:00+00', '2027-01-10 09:09:00+00', 'O4en2AeZ', 2043023830, 'work', 'Old', 'string', 14, '[]', NULL, 0, '{"presence": "2027-01-10T09:09:00.000Z"}', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.sessions VALUES ('\x0f35d0ae14518b96bd6d3fec3ca15801fd58c9e048b1ccdea11a71378f2acdc9', '8958c652-9b9e-43b0-a4ed-21ec40d4adcc', '2027-01-10 21:39:28.080828+00');
INSERT INTO public.users VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'joiner@example.com', 't99', '2027-02-09 09:00:00+00', false, '2027-01-10 21:39:28.044004+00', 1799617176641, 0, NULL);
INSERT INTO public.views VALUES ('8958c652-9b9e-43b0-a4ed-21ec40d4adcc', 'work-v0', 1799617174770, 'live', '2027-01-10 09:06:00+00', '2027-01-10 09:06:00+00', 'ff7Y5lzp', 1835773353, 'work', 0, 'Open', '[{"sort": "asc", "color": "#2563EB", "period": "quarter", "filters": [], "precision": 2, "propertyId": "day", "aggregation": null}, {"sort": "asc", "color": "#0F172A", "filters": [], "precision": 2, "propertyId": "task", "aggregation": null}, {"sort": "asc", "color": "#047857", "filters": [{"op": "gt", "operand": "100"}], "precision": 2, "highlights": [{"op": "gte", "color": "#DC2626", "operand": "1000"}], "propertyId": "due", "aggregation": "sum"}, {"sort": "asc", "color": "#475569", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}, {"sort": "asc", "color": "#5B6B82", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}]', 'list', 'groupBar', 'count', NULL, false, '[{"axis": "y", "label": "Goal", "scale": "number", "value": 500}]', NULL, 'table', '[{"op": "anyOf", "operand": "", "operands": ["Quoted", "Finished"], "propertyId": "stage"}]', '{"sort": "desc", "propertyId": "fee"}', '{"slot": 2, "sort": "desc"}', '[{"total": "median", "width": 140, "propertyId": "fee"}, {"isHidden": true, "propertyId": "notes"}]');
SELECT pg_catalog.setval('public.media_assets_position_seq', 3, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 13, true);
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_pkey PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.deletion_marks
    ADD CONSTRAINT deletion_marks_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.feeds
    ADD CONSTRAINT feeds_owner_id_class_id_key UNIQUE (owner_id, class_id);
ALTER TABLE ONLY public.feeds
    ADD CONSTRAINT feeds_pkey PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (provider, subject);
ALTER TABLE ONLY public.media_assets
    ADD CONSTRAINT media_assets_pkey PRIMARY KEY (owner_id, key);
ALTER TABLE ONLY public.media_hosts
    ADD CONSTRAINT media_hosts_pkey PRIMARY KEY (host);
ALTER TABLE ONLY public.media_sweeps
    ADD CONSTRAINT media_sweeps_pkey PRIMARY KEY (owner_id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.objects
    ADD CONSTRAINT objects_pkey PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.properties
    ADD CONSTRAINT properties_pkey PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (store, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.sign_in_steps
    ADD CONSTRAINT sign_in_steps_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.transfer_parts
    ADD CONSTRAINT transfer_parts_pkey PRIMARY KEY (owner_id, transfer_id, "position");
ALTER TABLE ONLY public.transfers
    ADD CONSTRAINT transfers_pkey PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.views
    ADD CONSTRAINT views_owner_id_class_id_position_key UNIQUE (owner_id, class_id, "position");
ALTER TABLE ONLY public.views
    ADD CONSTRAINT views_pkey PRIMARY KEY (owner_id, id);
CREATE INDEX classes_owner_id_version_id_checksum_share_idx ON public.classes USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX feeds_owner_id_version_id_checksum_share_idx ON public.feeds USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX identities_user_id_idx ON public.identities USING btree (user_id);
CREATE INDEX media_assets_owner_id_idx ON public.media_assets USING btree (owner_id) WHERE has_job;
CREATE INDEX media_assets_owner_id_position_idx ON public.media_assets USING btree (owner_id, "position") WHERE (status = 'pending'::text);
CREATE INDEX media_assets_owner_id_unused_since_idx ON public.media_assets USING btree (owner_id, unused_since) WHERE (unused_since IS NOT NULL);
CREATE INDEX media_assets_owner_id_version_idx ON public.media_assets USING btree (owner_id, version);
CREATE INDEX objects_owner_id_class_id_presence_value_bytes_idx ON public.objects USING btree (owner_id, class_id, presence) INCLUDE (value_bytes);
CREATE INDEX objects_owner_id_updated_at_idx ON public.objects USING btree (owner_id, updated_at) WHERE (presence = 'deleted'::public.presence);
CREATE INDEX objects_owner_id_updated_at_idx1 ON public.objects USING btree (owner_id, updated_at) WHERE ((presence = 'erased'::public.presence) AND (feed_id IS NULL));
CREATE INDEX objects_owner_id_version_id_checksum_share_idx ON public.objects USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX objects_updated_at_idx ON public.objects USING btree (updated_at) WHERE ((presence = 'erased'::public.presence) AND (feed_id IS NOT NULL));
CREATE INDEX properties_owner_id_class_id_idx ON public.properties USING btree (owner_id, class_id);
CREATE INDEX properties_owner_id_version_id_checksum_share_idx ON public.properties USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX properties_retyped_at_idx ON public.properties USING btree (retyped_at) WHERE (retyped_at IS NOT NULL);
CREATE INDEX purchases_next_check_at_idx ON public.purchases USING btree (next_check_at);
CREATE INDEX purchases_user_id_idx ON public.purchases USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX views_owner_id_version_id_checksum_share_idx ON public.views USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE TRIGGER note_retype BEFORE INSERT OR UPDATE OF retypes ON public.properties FOR EACH ROW EXECUTE FUNCTION public.note_retype();
CREATE TRIGGER notify_account AFTER DELETE ON public.sessions FOR EACH ROW EXECUTE FUNCTION public.notify_account('user_id');
CREATE TRIGGER notify_account AFTER UPDATE OF version ON public.users FOR EACH ROW EXECUTE FUNCTION public.notify_account('id');
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.feeds
    ADD CONSTRAINT feeds_owner_id_class_id_fkey FOREIGN KEY (owner_id, class_id) REFERENCES public.classes(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media_assets
    ADD CONSTRAINT media_assets_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media_sweeps
    ADD CONSTRAINT media_sweeps_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.objects
    ADD CONSTRAINT objects_owner_id_class_id_fkey FOREIGN KEY (owner_id, class_id) REFERENCES public.classes(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.properties
    ADD CONSTRAINT properties_owner_id_class_id_fkey FOREIGN KEY (owner_id, class_id) REFERENCES public.classes(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.transfer_parts
    ADD CONSTRAINT transfer_parts_owner_id_transfer_id_fkey FOREIGN KEY (owner_id, transfer_id) REFERENCES public.transfers(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.transfers
    ADD CONSTRAINT transfers_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.views
    ADD CONSTRAINT views_owner_id_class_id_fkey FOREIGN KEY (owner_id, class_id) REFERENCES public.classes(owner_id, id) ON DELETE CASCADE;
