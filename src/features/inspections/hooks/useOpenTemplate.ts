import { useNavigation } from '@react-navigation/native';

import type { Conveyor } from '../../../shared/api/types';
import { useAction } from '../../../shared/hooks/useAction';
import { useSession } from '../../../shared/session/contexts';
import { getIsoTime } from '../../../shared/utils/clock';
import type { TemplateRowData } from '../conveyorGroups';
import { openDraft } from '../drafts';

/** Resumes a row's draft, or starts one. */
export function useOpenTemplate() {
  const navigation = useNavigation();
  const { database, clock } = useSession();
  return useAction(async (conveyor: Conveyor, { template, draft }: TemplateRowData) => {
    const inspectionId =
      draft?.id ??
      (await database.write((queries) =>
        openDraft(queries, conveyor, template, getIsoTime(clock)),
      ));
    navigation.navigate('InspectionStep', { inspectionId });
  });
}
