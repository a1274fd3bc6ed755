import { ReplacementRows } from '../../../shared/dashboards';
import { idlerHealthSection } from '..';

export function ReplacementsPage() {
  return <ReplacementRows parent={idlerHealthSection} />;
}
