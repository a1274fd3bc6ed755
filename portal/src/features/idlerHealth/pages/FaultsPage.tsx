import { FaultRows } from '../../../shared/dashboards';
import { idlerHealthSection } from '..';

export function FaultsPage() {
  return <FaultRows parent={idlerHealthSection} />;
}
