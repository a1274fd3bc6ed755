export * from './bundle';
export * from './inspections';
export * from './keyValues';
export * from './photos';
export * from './suggestions';
export * from './syncQueue';
