import { mdiAccessPoint, mdiAccessPointOff } from '@mdi/js';

import { useWorkspace } from '../session/workspace';
import { Pill } from './Pill';

export function LivePill() {
  const { isLive } = useWorkspace();
  if (isLive) return <Pill tone="ok" icon={mdiAccessPoint} label="Live" />;
  return <Pill tone="neutral" icon={mdiAccessPointOff} label="Connecting…" />;
}
