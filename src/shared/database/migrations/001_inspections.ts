export const createInspectionTables = `
  create table site_bundles (
    site_id text primary key not null,
    revision integer not null
  );

  create table conveyors (
    id text primary key not null,
    site_id text not null,
    code text not null,
    name text not null
  );
  create index conveyors_site on conveyors (site_id);

  create table templates (
    id text primary key not null,
    site_id text not null,
    conveyor_id text not null,
    name text not null,
    version integer not null,
    questions text not null
  );
  create index templates_site on templates (site_id);

  create table inspections (
    id text primary key not null,
    site_id text not null,
    conveyor text not null,
    template text not null,
    answers text not null,
    question_index integer not null,
    started_at text not null,
    submitted_at text,
    lat real,
    lng real
  );
  create index inspections_submitted on inspections (submitted_at);

  create table photos (
    id text primary key not null,
    record_id text not null,
    field_key text not null,
    local_path text,
    remote_key text,
    taken_at text not null,
    record_synced_at text
  );
  create index photos_record on photos (record_id);

  create table sync_queue (
    sequence integer primary key autoincrement not null,
    record_id text not null unique,
    kind text not null,
    site_id text not null,
    title text not null,
    is_critical integer not null,
    ordering_key text,
    waits_for_earlier integer not null,
    state text not null,
    attempt_count integer not null,
    failure text
  );

  create table suggestions (
    kind text not null,
    text text not null,
    last_used_at text not null,
    primary key (kind, text)
  );

  create table key_values (
    key text primary key not null,
    value text not null
  );
`;
