import { mdiArchiveArrowUpOutline, mdiArchiveOutline, mdiContentCopy } from '@mdi/js';

import { confirmAction, type MenuAction } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { restoreTemplate, retireTemplate, type TemplateSummary } from '../templateApi';

/** The actions that the list and the builder share. */
export function useTemplateActions(template: TemplateSummary, onCopy: () => void): MenuAction[] {
  const { id, name, retiredAt } = template;
  const restoration = useAction({
    run: () => restoreTemplate(id),
    successMessage: `${name} restored`,
    failureTitle: 'Not restored',
  });
  const confirmRetirement = () =>
    confirmAction({
      title: `Retire ${name}?`,
      message:
        'Phones stop offering it, and its inspections that have not uploaded yet are rejected, so their findings alert nobody. They stay on the phone, and Retry works once you restore the template.',
      confirmLabel: 'Retire',
      isDestructive: true,
      run: () => retireTemplate(id),
      successMessage: `${name} retired`,
    });
  return [
    { label: 'Copy to other conveyors', icon: mdiContentCopy, onClick: onCopy },
    retiredAt
      ? { label: 'Restore', icon: mdiArchiveArrowUpOutline, onClick: () => restoration.mutate() }
      : {
          label: 'Retire',
          icon: mdiArchiveOutline,
          onClick: confirmRetirement,
          isHidden: template.currentVersion === 0,
        },
  ];
}
