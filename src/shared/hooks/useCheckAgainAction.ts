import { useTranslation } from 'react-i18next';

import { useSession } from '../session/contexts';
import { useAction } from './useAction';

/** The button of an empty state that an administrator's change would fill. */
export function useCheckAgainAction() {
  const { t } = useTranslation();
  const session = useSession();
  const { isPending, run } = useAction(() => session.refresh());
  return { label: t('actions.checkAgain'), isLoading: isPending, onPress: run };
}
