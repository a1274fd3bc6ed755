export { findStationDetail } from './stations';
export { getDefaultSlot } from './status';
export { CheckboxField, FieldButton } from './components/fields';
export { StationSearch } from './components/StationSearch';
