export * from './bundle';
export * from './idlers';
export * from './inspections';
export * from './keyValues';
export * from './photos';
export * from './rollerLogs';
export * from './suggestions';
export * from './syncQueue';
