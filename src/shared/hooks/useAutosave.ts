import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showDialog } from '../../store/useDialogStore';
import type { Queries } from '../database/Database';
import { useSession } from '../session/contexts';

/**
 * Writes a form's whole state each time `value` changes, so one successful write makes up for any
 * that failed. While the last write has failed, leaving the screen asks first.
 */
export function useAutosave<Value>(
  value: Value,
  write: (queries: Queries, value: Value) => Promise<void>,
) {
  const { t } = useTranslation();
  const { database } = useSession();
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);

  /** Resolves to whether the write succeeded. */
  function save(): Promise<boolean> {
    return database
      .write((queries) => write(queries, value))
      .then(
        () => true,
        () => false,
      )
      .then((isSaved) => {
        setHasFailed(!isSaved);
        return isSaved;
      });
  }

  async function confirmLeaving(action: NavigationAction) {
    const shouldLeave = await showDialog({
      icon: 'content-save-alert-outline',
      tone: 'critical',
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      actions: [{ label: t('unsaved.leave'), variant: 'danger', value: true }],
      cancelLabel: t('unsaved.stay'),
    });
    if (shouldLeave) navigation.dispatch(action);
  }

  const saveChange = useEffectEvent(save);
  useEffect(() => void saveChange(), [value]);
  usePreventRemove(hasFailed, ({ data }) => void confirmLeaving(data.action));

  return { hasFailed, save };
}
