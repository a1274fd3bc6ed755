import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { showToast } from '../../../shared/components/toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useSelectedSite } from '../../../shared/hooks/useSites';
import { useCurrentUser, useSession } from '../../../shared/session/contexts';
import { selectConveyor, selectSite } from '../../../store/useSettingsStore';
import { ProblemScreen } from '../components/ProblemScreen';
import { useLabelResolution } from '../hooks/useLabelResolution';
import type { LabelDestination } from '../resolveLabel';

/** Gives way to the station or conveyor that a label names, or says why it cannot. */
export function LabelScreen({ route, navigation }: ScreenProps<'Label'>) {
  const { t } = useTranslation();
  const { sites } = useCurrentUser();
  const selectedSite = useSelectedSite();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useLabelResolution(route.params.link);
  const { connection } = useSession();
  const retry = useAction(async () => {
    await connection.probe();
    await refetch();
  });

  const openDestination = useEffectEvent(({ siteId, conveyorId, station }: LabelDestination) => {
    if (siteId !== selectedSite?.id) {
      selectSite(siteId);
      showToast(t('scanner.siteChanged', { name: sites.find(({ id }) => id === siteId)?.name }));
    }
    selectConveyor(conveyorId);
    if (station) navigation.replace('RollerDetail', station);
    else navigation.replace('Conveyor', { siteId, conveyorId });
  });
  useEffect(() => {
    if (data?.destination && isFocused) openDestination(data.destination);
  }, [data, isFocused]);

  if (!data?.problem) {
    return <LoadingScreen title={t('scanner.opening')} error={error} onRetry={refetch} />;
  }
  const retryAction = {
    label: t('actions.tryAgain'),
    isLoading: retry.isPending,
    onPress: retry.run,
  };
  return (
    <ProblemScreen
      problem={data.problem}
      action={data.problem === 'notDownloaded' ? retryAction : undefined}
      footer={
        <Button
          icon="qrcode-scan"
          label={t('scanner.scanAnother')}
          onPress={() => navigation.replace('Scanner')}
        />
      }
    />
  );
}
