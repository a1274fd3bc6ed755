import {
  type NavigationProp,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { HomeTabParamList } from '../../../navigation/routes';
import { StatusBarBackground } from '../../../shared/components/HeaderFrame';
import { TabChromeContext } from '../../../shared/components/TabList';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { HomeHeader } from './HomeHeader';
import { HomeNotices } from './HomeNotices';
import type { TabName, TopTabBarProps } from './TopTabBar';

/** The navigator's tab bar. With large text, each tab's list shows the header instead. */
export function FixedHomeHeader({ tabs }: { tabs: TopTabBarProps }) {
  return useTextLayout().isHeaderFixed ? <HomeHeader tabs={tabs} /> : <StatusBarBackground />;
}

function ScrollingHomeHeader() {
  const navigation = useNavigation<NavigationProp<HomeTabParamList>>();
  const names = useNavigationState((state) => state.routeNames) as TabName[];
  const route = useRoute();
  const onSelect = (name: TabName) => navigation.navigate(name);
  return <HomeHeader tabs={{ names, selectedName: route.name, onSelect }} />;
}

/** Gives a tab's `TabList` what every tab shows above its own content. */
export function HomeTabLayout({ children }: PropsWithChildren) {
  const { isHeaderFixed } = useTextLayout();
  const chrome = {
    scrollingHeader: !isHeaderFixed && <ScrollingHomeHeader />,
    notices: <HomeNotices />,
  };
  return <TabChromeContext value={chrome}>{children}</TabChromeContext>;
}
