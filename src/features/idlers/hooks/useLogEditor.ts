import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/toast';
import type { Queries } from '../../../shared/database/Database';
import { updateLogDraft } from '../../../shared/database/repositories/logDraftRepository';
import type { LogForms, LogKind } from '../../../shared/database/schema';
import { useAutosave } from '../../../shared/hooks/useAutosave';
import { useCurrentUser, useSession } from '../../../shared/session/contexts';
import { getIsoTime } from '../../../shared/utils/clock';
import type { LogAuthorship } from '../drafts';

/** Holds a draft's form in memory, so that a tap is drawn before it is written. */
export function useLogEditor<Form extends LogForms[LogKind]>(
  draft: { id: string; form: Form | null },
  blankForm: Form,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { database, clock, connection } = useSession();
  const [editedForm, setEditedForm] = useState(draft.form);
  const autosave = useAutosave(editedForm, (queries, form) =>
    updateLogDraft(queries, draft.id, { form }),
  );

  return {
    form: editedForm ?? blankForm,
    isEdited: editedForm !== null,
    autosave,

    changeForm(change: Partial<Form>): void {
      setEditedForm((current) => ({ ...(current ?? blankForm), ...change }));
    },

    /** Queues the draft's logs through `write`, and leaves the screen with `message`. */
    async submit(
      write: (queries: Queries, authorship: LogAuthorship) => Promise<void>,
      message: string,
    ): Promise<void> {
      if (!(await autosave.save())) return;
      const authorship = {
        loggedBy: user.id,
        loggedByName: user.name,
        loggedAt: getIsoTime(clock),
      };
      await database.write((queries) => write(queries, authorship));
      navigation.goBack();
      showToast(connection.isOnline ? message : t('idlers.drafts.savedOffline'));
    },
  };
}
