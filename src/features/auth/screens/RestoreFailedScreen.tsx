import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useSessionManager } from '../../../shared/session/contexts';
import { colors } from '../../../shared/theme';
import { AuthLayout } from '../components/AuthLayout';

export function RestoreFailedScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <AuthLayout>
      <Text variant="subheading" role="heading">
        {t('auth.restoreFailedTitle')}
      </Text>
      <Text color={colors.textSecondary}>{t('auth.restoreFailedMessage')}</Text>
      <Button
        label={t('actions.tryAgain')}
        icon="refresh"
        onPress={() => void sessionManager.restoreSession()}
      />
    </AuthLayout>
  );
}
