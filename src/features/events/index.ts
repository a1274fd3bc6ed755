export { OwnEventList } from './components/OwnEventList';
