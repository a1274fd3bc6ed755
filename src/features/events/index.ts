export { OwnEventList } from './components/OwnEventList';
export { describeStation } from './eventSource';
