import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAction } from '../../../shared/hooks/useAction';
import { useDevice } from '../../../shared/session/contexts';
import { ProblemScreen } from '../components/ProblemScreen';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { isLabelLink } from '../labelLinks';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const { scanner, systemUi } = useDevice();
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  // The camera reports a code several times a second, faster than the screen can change.
  const hasScanned = useRef(false);
  const openSettings = useAction(() => systemUi.openSettings());

  function handleScan(text: string) {
    if (!isLabelLink(text)) return setHasSeenOtherCode(true);
    if (hasScanned.current) return;
    hasScanned.current = true;
    systemUi.playSelectionHaptic();
    navigation.replace('Label', { link: text });
  }

  if (isGranted === false) {
    const button = <Button label={t('photos.openSettings')} onPress={openSettings.run} />;
    return <ProblemScreen problem="cameraDenied" footer={button} />;
  }
  if (hasFailed) {
    const button = <Button label={t('actions.tryAgain')} onPress={() => setHasFailed(false)} />;
    return <ProblemScreen problem="cameraFailed" footer={button} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('scanner.title')} subtitle={t('scanner.subtitle')} />}
      footer={
        <Button
          variant="secondary"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
          isDisabled={!isGranted}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <Viewfinder>
        {isGranted && isFocused && (
          <scanner.CameraView
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setHasFailed(true)}
          />
        )}
      </Viewfinder>
      {hasSeenOtherCode ? (
        <Banner tone="corrective" icon="qrcode-remove" message={t('scanner.otherCode')} />
      ) : (
        <Banner tone="neutral" icon="qrcode-scan" message={t('scanner.hint')} />
      )}
    </Screen>
  );
}
