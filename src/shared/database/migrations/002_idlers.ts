export const createIdlerTables = `
  create table stations (
    id text primary key not null,
    site_id text not null,
    conveyor_id text not null,
    code text not null,
    chainage real not null,
    position text not null,
    sort_key text not null,
    compact_code text not null,
    short_code text not null
  ) without rowid;
  create index stations_walking_order on stations (conveyor_id, chainage, sort_key, id, position);
  create index stations_search on stations (conveyor_id, sort_key, compact_code, short_code);

  create table rollers (
    id text primary key not null,
    site_id text not null,
    station_id text not null,
    slot text not null,
    part_number text not null,
    diameter_mm integer not null,
    length_mm integer not null,
    bearing text not null,
    rated_life_days integer not null,
    installed_at text,
    has_replacement integer not null
  ) without rowid;
  create index rollers_station on rollers (station_id);

  create table parts (
    id text primary key not null,
    site_id text not null,
    part_number text not null,
    item_number text,
    diameter_mm integer not null,
    length_mm integer not null,
    bearing text not null,
    rated_life_days integer not null
  );
  create index parts_site on parts (site_id, part_number);

  create table roller_logs (
    id text primary key not null,
    site_id text not null,
    roller_id text not null,
    revision integer,
    received_at text,
    is_open_fault integer not null,
    log text not null,
    source_draft text
  );
  create index roller_logs_roller on roller_logs (roller_id);
  create index roller_logs_revision on roller_logs (site_id, revision);
  create index roller_logs_open on roller_logs (site_id, is_open_fault, received_at);

  create table log_drafts (
    id text primary key not null,
    site_id text not null,
    kind text not null,
    roller_id text not null,
    fault_id text,
    snapshot text not null,
    form text,
    lat real,
    lng real
  );

  -- The stored bundles lack idlers, so the next refresh must be a full one.
  update site_bundles set revision = 0
`;
