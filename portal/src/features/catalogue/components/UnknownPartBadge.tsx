import { VisuallyHidden } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { Pill } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { getUnknownPartsQuery } from '../catalogueApi';

export function UnknownPartBadge() {
  const { data: parts = [] } = useQuery(getUnknownPartsQuery(useSite().id));
  if (parts.length === 0) return null;
  const label = (
    <>
      {parts.length}
      <VisuallyHidden> to review</VisuallyHidden>
    </>
  );
  return <Pill tone="corrective" label={label} />;
}
