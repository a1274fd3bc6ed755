import { FaultRows } from '../../../shared/dashboards';
import { overviewSection } from '..';

export function FaultsPage() {
  return <FaultRows parent={overviewSection} />;
}
