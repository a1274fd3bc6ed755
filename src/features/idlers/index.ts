export { findStationDetail } from './stations';
export { getDefaultSlot } from './status';
