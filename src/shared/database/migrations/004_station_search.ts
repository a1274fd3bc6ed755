export const createStationSearchIndexes = `
  create index stations_compact_code on stations (conveyor_id, compact_code, sort_key);
  create index stations_short_code on stations (conveyor_id, short_code, sort_key);
  create index stations_number
    on stations (conveyor_id, ltrim(short_code, 'abcdefghijklmnopqrstuvwxyz'), sort_key)
`;
