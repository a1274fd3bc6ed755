export { findStationDetail } from './stations';
export { getDefaultSlot } from './status';
export { StationSearch } from './components/StationSearch';
