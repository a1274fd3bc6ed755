import { ReplacementRows } from '../../../shared/dashboards';
import { partLifeSection } from '..';

export function ReplacementsPage() {
  return <ReplacementRows parent={partLifeSection} />;
}
