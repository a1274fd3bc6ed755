import { mdiAlertOctagon } from '@mdi/js';

import { Pill } from '../../../shared/components';
import type { PartLife } from '../../../shared/dashboards';

export function LifePill({ part }: { part: PartLife }) {
  if (part.status !== 'fitted') return <Pill tone="neutral" label="Too little data" />;
  return part.isShortLived && <Pill tone="critical" icon={mdiAlertOctagon} label="Fails early" />;
}
