import { VisuallyHidden } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { Pill } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { getEventCountsQuery } from '../eventApi';

export function CriticalCountBadge() {
  const { data: counts } = useQuery(getEventCountsQuery(useSite().id));
  if (!counts?.critical) return null;
  const label = (
    <>
      {counts.critical}
      <VisuallyHidden> critical</VisuallyHidden>
    </>
  );
  return <Pill tone="critical" label={label} />;
}
