export { ScheduleCard } from './components/ScheduleCard';
