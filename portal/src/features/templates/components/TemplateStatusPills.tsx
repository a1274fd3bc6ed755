import { mdiArchiveOutline, mdiCheck, mdiPencilOutline } from '@mdi/js';

import { Pill } from '../../../shared/components';
import type { TemplateSummary } from '../templateApi';

export function TemplateStatusPills({ template }: { template: TemplateSummary }) {
  const { currentVersion, hasDraft, retiredAt, isConveyorArchived } = template;
  if (retiredAt || isConveyorArchived) {
    const label = retiredAt ? 'Retired' : 'Conveyor archived';
    return <Pill tone="neutral" icon={mdiArchiveOutline} label={label} />;
  }
  return (
    <>
      {currentVersion > 0 && (
        <Pill tone="ok" icon={mdiCheck} label={`Version ${currentVersion} published`} />
      )}
      {hasDraft && <Pill tone="info" icon={mdiPencilOutline} label="Draft" />}
    </>
  );
}
