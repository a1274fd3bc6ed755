import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { LiveRegion } from '../../../shared/components/LiveRegion';
import { NotSavedNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { LogDraft } from '../../../shared/database/schema';
import { useAction } from '../../../shared/hooks/useAction';
import { useTapCooldown } from '../../../shared/hooks/useTapCooldown';
import { useIsAttachingPhotos, useRecordPhotos } from '../../../shared/photos/usePhotos';
import { useSession } from '../../../shared/session/contexts';
import { discardRecord } from '../../../shared/sync/recordActions';
import { confirmDeletion } from '../../../shared/utils/confirmDeletion';
import { describeDraftRoller } from '../drafts';
import type { useLogEditor } from '../hooks/useLogEditor';

interface LogFormLayoutProps extends PropsWithChildren {
  draft: LogDraft;
  editor: Pick<ReturnType<typeof useLogEditor>, 'isEdited' | 'autosave'>;
  saveLabel: string;
  /** What the user must do before saving; null when the form is valid. */
  blocker: string | null;
  onSave: () => Promise<void>;
}

/** The header, footer and notices that the three log forms share. */
export function LogFormLayout(props: LogFormLayoutProps) {
  const { draft, editor, blocker } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { data: photos = [] } = useRecordPhotos(draft.id);
  const isAttachingPhotos = useIsAttachingPhotos();
  // Save lies where the previous screen's buttons did.
  const { isCoolingDown } = useTapCooldown(true);
  const save = useAction(props.onSave);
  const discard = useAction(async () => {
    const text = {
      title: t('idlers.drafts.discardTitle'),
      message: t('idlers.drafts.discardMessage'),
    };
    if (!(await confirmDeletion(text))) return;
    await discardRecord(session, draft.kind, draft.id);
    navigation.goBack();
  });
  const discardAction = {
    icon: 'trash-can-outline',
    label: t('idlers.drafts.discard'),
    onPress: discard.run,
  } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`idlers.${draft.kind}.title`)}
          subtitle={describeDraftRoller(draft)}
          action={editor.isEdited || photos.length > 0 ? discardAction : undefined}
        />
      }
      footer={
        <Stack gap="sm">
          {editor.autosave.hasFailed && <NotSavedNotice onRetry={editor.autosave.save} />}
          {blocker !== null && (
            <LiveRegion message={blocker}>
              <Text variant="caption" align="center">
                {blocker}
              </Text>
            </LiveRegion>
          )}
          <Button
            label={props.saveLabel}
            isDisabled={blocker !== null}
            isLoading={save.isPending || isAttachingPhotos}
            isCoolingDown={isCoolingDown}
            onPress={save.run}
          />
        </Stack>
      }
    >
      {props.children}
    </Screen>
  );
}
