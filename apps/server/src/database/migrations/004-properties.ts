import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE deal_type AS ENUM ('sale', 'rent');
    CREATE TYPE property_type AS ENUM ('flat', 'house', 'room', 'commercial', 'land');
    CREATE TYPE property_status AS ENUM ('active', 'reserved', 'sold', 'archived');
    CREATE TYPE unit_status AS ENUM ('available', 'reserved', 'sold');
    CREATE TYPE media_kind AS ENUM ('photo', 'plan');

    CREATE TABLE districts (
      id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      name text NOT NULL CHECK (btrim(name) <> ''),
      search_text text NOT NULL UNIQUE GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
      revision integer NOT NULL DEFAULT create_revision()
    );
    CREATE TRIGGER renew_revision BEFORE UPDATE ON districts FOR EACH ROW EXECUTE FUNCTION renew_revision();

    CREATE TABLE developments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL CHECK (btrim(name) <> ''),
      search_text text NOT NULL UNIQUE GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
      address text NOT NULL,
      completion text,
      floors smallint CHECK (floors > 0),
      units_per_floor smallint CHECK (units_per_floor > 0)
    );

    CREATE TABLE properties (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 10001),
      external_id text UNIQUE,
      owner_id uuid NOT NULL REFERENCES staff,
      status property_status NOT NULL DEFAULT 'active',
      deal_type deal_type NOT NULL,
      type property_type NOT NULL,
      development_id uuid REFERENCES developments,
      district_id integer NOT NULL REFERENCES districts,
      address text NOT NULL CHECK (btrim(address) <> ''),
      price bigint NOT NULL CHECK (price BETWEEN 1 AND 999999999999),
      rooms smallint CHECK (rooms >= 0),
      area numeric(10, 2) NOT NULL CHECK (area > 0),
      floor smallint,
      floors_total smallint CHECK (floors_total > 0),
      description text NOT NULL DEFAULT '',
      metro_station text,
      metro_walk_minutes smallint CHECK (metro_walk_minutes >= 0),
      seller_phone text CHECK (seller_phone ~ '^[+][1-9][0-9]{6,14}$'),
      access_notes text NOT NULL DEFAULT '',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      CONSTRAINT properties_floor_within_building CHECK (floor <= floors_total)
    );
    CREATE INDEX ON properties (owner_id, status, number);
    CREATE INDEX ON properties (development_id) WHERE development_id IS NOT NULL;
    CREATE TRIGGER set_updated_at BEFORE UPDATE ON properties FOR EACH ROW EXECUTE FUNCTION set_updated_at();

    -- The main photo is the one with the lowest position.
    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
      kind media_kind NOT NULL,
      object_key text NOT NULL UNIQUE,
      position integer NOT NULL,
      width smallint NOT NULL,
      height smallint NOT NULL,
      thumbhash text NOT NULL,
      source_url text
    );
    CREATE INDEX ON media (property_id, kind, position);

    CREATE TABLE units (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      development_id uuid NOT NULL REFERENCES developments ON DELETE CASCADE,
      floor smallint NOT NULL,
      unit_no smallint NOT NULL CHECK (unit_no > 0),
      rooms smallint CHECK (rooms >= 0),
      property_id uuid UNIQUE REFERENCES properties ON DELETE SET NULL,
      status unit_status NOT NULL DEFAULT 'available',
      UNIQUE (development_id, floor, unit_no)
    );
  `.execute(database);
}
