import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { OtherUsersNotice } from '../../../shared/components/notices';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme';
import { AuthLayout } from '../components/AuthLayout';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen({ expiredUserId }: { expiredUserId: string | null }) {
  const { t } = useTranslation();
  const { isPending, errorMessage, signIn } = useSignIn();
  const hasFailed = errorMessage !== null;
  return (
    <AuthLayout>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t('auth.welcome')}
        </Text>
        <Text color={colors.textSecondary}>{t('auth.introduction')}</Text>
      </Stack>
      {expiredUserId !== null && (
        <Banner tone="info" icon="lock-clock" message={t('auth.expired')} />
      )}
      <OtherUsersNotice currentUserId={expiredUserId} />
      {hasFailed && <Banner tone="critical" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        label={t(hasFailed ? 'actions.tryAgain' : 'auth.signIn')}
        icon={hasFailed ? 'refresh' : 'domain'}
        isLoading={isPending}
        onPress={() => void signIn()}
      />
    </AuthLayout>
  );
}
