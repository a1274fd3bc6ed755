import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SiteEvent } from '../../../shared/api/types';
import { RowCard } from '../../../shared/components/Card';
import { InfoRow } from '../../../shared/components/InfoRow';
import { tones } from '../../../shared/theme';
import { formatCoordinates } from '../../../shared/utils/text';
import { describeAlert } from '../alertStatus';
import { describeRoller, describeStation } from '../eventSource';

export function EventFacts({ event }: { event: SiteEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inspection, station, fault, alert } = event;
  const alertText = describeAlert(alert);
  const isAlerted = alert.state === 'sent';
  return (
    <RowCard>
      {station && (
        <InfoRow
          icon="map-marker-distance"
          label={t('events.station')}
          value={describeStation(station)}
        />
      )}
      {station && fault && (
        <InfoRow
          icon="circle-double"
          label={t('events.roller')}
          value={describeRoller(fault)}
          onPress={() =>
            navigation.navigate('RollerDetail', { stationId: station.id, slot: fault.slot })
          }
        />
      )}
      {inspection && (
        <InfoRow
          icon="comment-question-outline"
          label={inspection.questionText}
          value={inspection.choiceLabel}
        />
      )}
      {inspection && (
        <InfoRow
          icon="clipboard-check-outline"
          label={t('events.inspection')}
          value={inspection.templateName}
          onPress={() => navigation.navigate('InspectionDetail', { inspectionId: inspection.id })}
        />
      )}
      <InfoRow
        icon="map-marker-outline"
        label={t('location.label')}
        value={formatCoordinates(event) ?? t('location.missing')}
      />
      {alertText !== null && (
        <InfoRow
          icon={isAlerted ? 'bell-check-outline' : 'bell-alert-outline'}
          label={t('events.alerts.label')}
          value={alertText}
          valueColor={isAlerted ? undefined : tones.critical.text}
        />
      )}
    </RowCard>
  );
}
