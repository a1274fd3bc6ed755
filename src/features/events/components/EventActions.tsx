import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SiteEvent } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/Stack';
import { showToast } from '../../../shared/components/toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useIsOnline } from '../../../shared/hooks/useSyncState';
import { useCurrentUser } from '../../../shared/session/contexts';
import { useEventTransitions } from '../hooks/useEventTransitions';
import { ConnectionNeededNotice } from './ConnectionNeededNotice';

export function EventActions({ event }: { event: SiteEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const transitions = useEventTransitions(event.id);
  const isOpen = event.status === 'open';

  const acknowledge = useAction(async () => {
    const { acknowledgedByName: name } = await transitions.acknowledge();
    showToast(
      name === user.name ? t('events.acknowledged') : t('events.alreadyAcknowledged', { name }),
    );
  });

  return (
    <>
      <ConnectionNeededNotice />
      <ButtonRow>
        <Button
          variant={isOpen ? 'secondary' : 'primary'}
          grow={1}
          label={t('events.close.action')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CloseEvent', { eventId: event.id })}
        />
        {isOpen && (
          <Button
            grow={1}
            label={t('events.acknowledge')}
            isDisabled={!isOnline}
            isLoading={acknowledge.isPending}
            onPress={acknowledge.run}
          />
        )}
      </ButtonRow>
    </>
  );
}
