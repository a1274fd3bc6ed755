import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useSession } from '../session/contexts';
import { colors } from '../theme';

export function useRefreshControl() {
  const session = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await session.refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
