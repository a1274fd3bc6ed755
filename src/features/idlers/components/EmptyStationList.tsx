import { useTranslation } from 'react-i18next';

import type { StationFilter } from '../../../navigation/routes';
import type { Conveyor } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';

interface EmptyStationListProps {
  conveyor: Conveyor;
  filter: StationFilter;
  onReset: () => void;
}

export function EmptyStationList({ conveyor: { code }, filter, onReset }: EmptyStationListProps) {
  const { t } = useTranslation();
  const checkAgain = useCheckAgainAction();
  const action = {
    label: t('idlers.list.showAll'),
    icon: 'format-list-bulleted',
    onPress: onReset,
  } as const;
  if (filter === 'all') {
    return (
      <EmptyState
        icon="circle-double"
        title={t('idlers.list.noStationsTitle', { code })}
        message={t('idlers.list.emptyMessage')}
        action={checkAgain}
      />
    );
  }
  if (filter === 'faulty') {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t('idlers.list.noFaultsTitle')}
        message={t('idlers.list.noFaultsMessage', { code })}
        action={action}
      />
    );
  }
  const position = t(`idlers.positions.${filter}`).toLowerCase();
  return (
    <EmptyState
      icon="filter-outline"
      tone="neutral"
      title={t('idlers.list.noMatchTitle', { position })}
      message={t('idlers.list.noMatchMessage', { code })}
      action={action}
    />
  );
}
