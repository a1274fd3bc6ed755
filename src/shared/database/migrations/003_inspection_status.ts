export const createInspectionStatusTables = `
  create table inspection_statuses (
    site_id text primary key not null,
    status text not null
  );

  create table pending_inspections (
    inspection_id text primary key not null
  );
  insert into pending_inspections select record_id from sync_queue where kind = 'inspection';
`;
