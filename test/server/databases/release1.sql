-- A dump of a database as release 1.0 leaves it, without the job queue. Never edit it.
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
    import_plans jsonb NOT NULL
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
    options jsonb NOT NULL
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
    byte_size integer NOT NULL
);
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
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    tier text DEFAULT 'none'::text NOT NULL,
    subscription_expires_at timestamp with time zone,
    will_renew boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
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
    CONSTRAINT views_position_check CHECK ((("position" >= 0) AND ("position" <= 2)))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.classes VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'books', 1799462936380, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'a7Aq7pb6', 300451604, 'Books', 'grid', '#2563EB', '[{"layout": {"format": "csv", "encoding": "utf-8", "separator": ";", "headerLine": 1}, "columns": [{"format": ",", "header": "Preis", "isDeclined": false, "propertyId": "price"}], "keyPropertyId": "title"}]');
INSERT INTO public.feeds VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'books-feed', 1799462936931, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'af0CMkrf', 534798851, 'books', 'https://feed.invalid/books', 60, 'csv', 'append', 'stopped', '2027-01-08 12:00:00+00', '1 added', '{"runId": null, "mapping": {"url": "https://feed.invalid/books", "plan": {"layout": {"format": "csv", "encoding": "utf-8", "separator": ";", "headerLine": 1}, "columns": [{"format": ",", "header": "Preis", "isDeclined": false, "propertyId": "price"}], "keyPropertyId": "title"}}, "keepNewest": 10, "replacesAll": false, "keyPropertyId": null, "fetchTimePropertyId": null}');
INSERT INTO public.identities VALUES ('apple', 'reader', '38dcf348-0750-4007-9860-8534aef4b87f', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..dYNZJl4eNWd9Apu3.l8Re1lftb3wJ4aV4-GEzzqyi6cM.xB1AwlSbeeWAGFCLNv9RXw');
INSERT INTO public.media_assets OVERRIDING SYSTEM VALUE VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'file-0123456789abcdef', 1799462936601, 'movie', NULL, 1272, 'video/webm', 'stored', NULL, NULL, 1, NULL, false, 0);
INSERT INTO public.migrations VALUES (1, '001_accounts', '2027-01-09 02:48:54.967442');
INSERT INTO public.migrations VALUES (2, '002_records', '2027-01-09 02:48:54.967442');
INSERT INTO public.migrations VALUES (3, '003_media', '2027-01-09 02:48:54.967442');
INSERT INTO public.objects VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'dune', 1799462936668, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', '0wiOpE5a', 1555075825, 'books', NULL, '{"read": "2024-03-01", "pages": 412, "price": "9,50", "title": "Dune", "trailer": "file-0123456789abcdef"}', '{}', 118);
INSERT INTO public.objects VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'emma', 1799462937040, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'EhteQqIs', 1609077122, 'books', 'books-feed', '{"read": "2024-05-01T13:00:00.000Z", "pages": null, "price": 7.25, "title": "Emma", "trailer": null}', '{"price": {"type": "double", "retypeId": "toDouble"}}', 111);
INSERT INTO public.objects VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'ulysses', 1799462937040, 'deleted', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'EhteQqIs', 1398961332, 'books', NULL, '{"read": null, "pages": null, "price": null, "title": "Ulysses", "trailer": null}', '{}', 78);
INSERT INTO public.objects VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'walden', 1799462937040, 'erased', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'EhteQqIs', 0, 'books', NULL, '{}', '{}', 5);
INSERT INTO public.properties VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'title', 1799462936450, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'zS3jyVSM', 1072048142, 'books', 'Title', 'string', 0, '[]');
INSERT INTO public.properties VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'pages', 1799462936450, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'zS3jyVSM', 87274227, 'books', 'Pages', 'integer', 1, '[]');
INSERT INTO public.properties VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'read', 1799462936450, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'zS3jyVSM', 718111112, 'books', 'Read', 'date', 3, '[]');
INSERT INTO public.properties VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'trailer', 1799462936450, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'zS3jyVSM', 1802120322, 'books', 'Trailer', 'movie', 4, '[]');
INSERT INTO public.properties VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'price', 1799462936751, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00.001+00', '955chIsG', 77791664, 'books', 'Price', 'double', 2, '[{"id": "toDouble", "from": "string", "notation": {"offsets": [[0, 60]], "dateOrder": "dmy", "decimalMark": ","}}]');
INSERT INTO public.purchases VALUES ('operator', '38dcf348-0750-4007-9860-8534aef4b87f', '38dcf348-0750-4007-9860-8534aef4b87f', '', 't99', '2028-01-01 00:00:00+00', false, '2027-01-09 00:00:00+00', '2027-01-10 00:00:00+00');
INSERT INTO public.sessions VALUES ('\x0f35d0ae14518b96bd6d3fec3ca15801fd58c9e048b1ccdea11a71378f2acdc9', '38dcf348-0750-4007-9860-8534aef4b87f', '2027-01-09 00:00:00+00');
INSERT INTO public.users VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'reader@example.com', 't99', '2028-01-01 00:00:00+00', false, '2027-01-09 02:48:56.048821+00', 1799462937040);
INSERT INTO public.views VALUES ('38dcf348-0750-4007-9860-8534aef4b87f', 'books-v0', 1799462936834, 'live', '2027-01-09 00:00:00+00', '2027-01-09 00:00:00+00', 'IUIF1Skm', 1998128575, 'books', 0, 'Shelf', '[{"sort": "asc", "color": "#2563EB", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}, {"sort": "asc", "color": "#0F172A", "filters": [{"op": "gt", "operand": "100"}], "precision": 2, "propertyId": "pages", "aggregation": "median"}, {"sort": "asc", "color": "#047857", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}, {"sort": "asc", "color": "#475569", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}, {"sort": "asc", "color": "#5B6B82", "filters": [], "precision": 2, "propertyId": null, "aggregation": null}]', 'list', 'line', 'count', NULL, false, '[{"axis": "y", "label": "Long", "scale": "number", "value": 200}]');
SELECT pg_catalog.setval('public.media_assets_position_seq', 1, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 3, true);
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_pkey PRIMARY KEY (owner_id, id);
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
CREATE INDEX objects_owner_id_class_id_presence_idx ON public.objects USING btree (owner_id, class_id, presence);
CREATE INDEX objects_owner_id_updated_at_idx ON public.objects USING btree (owner_id, updated_at) WHERE (presence = 'deleted'::public.presence);
CREATE INDEX objects_owner_id_version_id_checksum_share_idx ON public.objects USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX objects_updated_at_idx ON public.objects USING btree (updated_at) WHERE ((presence = 'erased'::public.presence) AND (feed_id IS NOT NULL));
CREATE INDEX properties_owner_id_class_id_idx ON public.properties USING btree (owner_id, class_id);
CREATE INDEX properties_owner_id_version_id_checksum_share_idx ON public.properties USING btree (owner_id, version, id) INCLUDE (checksum_share);
CREATE INDEX purchases_next_check_at_idx ON public.purchases USING btree (next_check_at);
CREATE INDEX purchases_user_id_idx ON public.purchases USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX views_owner_id_version_id_checksum_share_idx ON public.views USING btree (owner_id, version, id) INCLUDE (checksum_share);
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
ALTER TABLE ONLY public.views
    ADD CONSTRAINT views_owner_id_class_id_fkey FOREIGN KEY (owner_id, class_id) REFERENCES public.classes(owner_id, id) ON DELETE CASCADE;
