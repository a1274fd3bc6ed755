export const REGISTER_LINK = { label: 'Idler register', path: '/register' };
export const IMPORT_PATH = '/register/import';

export const getStationPath = (stationId: string) => `/register/stations/${stationId}`;
