import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Links } from '../../../shared/device/DeviceServices';
import { logError } from '../../../shared/utils/logError';
import { isLabelLink } from '../labelLinks';

// React Navigation's own linking would miss a link that arrives while Sign-in is showing.
const usePendingLinkStore = create<{ link: string | null }>(() => ({ link: null }));

/** Holds the newest label link from the OS until someone is signed in. Call once, in `App`. */
export function useIncomingLinks(links: Links): void {
  useEffect(() => {
    function receiveUrl(url: string | null) {
      if (url !== null && isLabelLink(url)) usePendingLinkStore.setState({ link: url });
    }
    links.getInitialUrl().then(receiveUrl).catch(logError);
    return links.subscribe(receiveUrl);
  }, [links]);
}

/** Call once, from the first screen of a session. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const link = usePendingLinkStore((state) => state.link);
  useEffect(() => {
    if (link === null) return;
    usePendingLinkStore.setState({ link: null });
    // Closes the screens above Home. A form left open there holds its draft in memory, and a
    // second form on the same draft would overwrite it.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Label', params: { link } }],
      }),
    );
  }, [link, navigation]);
}
