import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showDialog } from '../../store/useDialogStore';
import { showErrorToast, showToast } from '../components/toast';
import { listRecordPhotos } from '../database/repositories/photoRepository';
import { photos } from '../database/schema';
import type { PhotoSource } from '../device/DeviceServices';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useSession } from '../session/contexts';
import { capturePhotos, recoverCapture } from './photoCapture';
import type { PhotoTarget } from './PhotoStore';

const ATTACH_MUTATION_KEY = ['attachPhotos'];

function useAttachMutation() {
  const { t } = useTranslation();
  return useMutation({
    mutationKey: ATTACH_MUTATION_KEY,
    mutationFn: (attach: () => Promise<void>) => attach(),
    onError: () => showToast(t('photos.notSaved'), 'error'),
  });
}

export function useRecordPhotos(recordId: string) {
  return useLocalQuery({
    key: ['recordPhotos', recordId],
    tables: [photos],
    read: (queries) => listRecordPhotos(queries, recordId),
  });
}

/** A form must not be submitted while this is true, or it would leave without the photo. */
export function useIsAttachingPhotos(): boolean {
  return useIsMutating({ mutationKey: ATTACH_MUTATION_KEY }) > 0;
}

/** Returns the handler of a photo button: choose a source, check its permission, attach. */
export function useAddPhotos(target: PhotoTarget, maxCount: number): () => void {
  const { t } = useTranslation();
  const session = useSession();
  const { name, params } = useRoute();
  const { mutate } = useAttachMutation();

  async function explainDeniedPermission(source: PhotoSource) {
    const shouldOpenSettings = await showDialog({
      icon: source === 'camera' ? 'camera-off-outline' : 'image-off-outline',
      tone: 'corrective',
      title: t(`photos.deniedTitle.${source}`),
      message: t(`photos.deniedMessage.${source}`),
      actions: [{ label: t('photos.openSettings'), value: true }],
      cancelLabel: t('photos.continueWithout'),
    });
    if (shouldOpenSettings) await session.device.systemUi.openSettings();
  }

  async function addPhotos() {
    const source = await showDialog<PhotoSource>({
      icon: 'camera-plus-outline',
      tone: 'ok',
      title: t('photos.sourceTitle'),
      actions: [
        { label: t('photos.camera'), icon: 'camera-outline', value: 'camera' },
        {
          label: t('photos.library'),
          icon: 'image-outline',
          variant: 'secondary',
          value: 'library',
        },
      ],
      cancelLabel: t('actions.cancel'),
    });
    if (source === null) return;
    if (await session.device.photoPicker.requestPermission(source)) {
      mutate(() => capturePhotos(session, source, { target, maxCount, route: { name, params } }));
    } else {
      await explainDeniedPermission(source);
    }
  }

  return () => void addPhotos().catch(showErrorToast);
}

/** Call once, from the first screen of a session. */
export function useCaptureRecovery(): void {
  const session = useSession();
  const navigation = useNavigation();
  const { mutate } = useAttachMutation();
  useEffect(() => {
    mutate(() =>
      recoverCapture(session, ({ name, params }) =>
        navigation.dispatch(CommonActions.navigate(name, params)),
      ),
    );
  }, [mutate, navigation, session]);
}
