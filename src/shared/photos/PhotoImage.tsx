import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getAuthorizationHeaders } from '../api/ApiClient';
import { useIsOnline } from '../hooks/useSyncState';
import { getPhotoUrl, type PhotoSize } from '../services/photoApi';
import { useSession } from '../session/contexts';
import { LOCAL_KEY } from '../session/queryCache';

/** The copy on this phone if there is one, otherwise the server's. Null while that is unknown. */
function usePhotoSource(photoId: string, size: PhotoSize): ImageSource | null {
  const { api, photoStore } = useSession();
  const accessToken = useStore(api.tokens, (tokens) => tokens?.accessToken);
  const { data: localUri } = useQuery({
    queryKey: [LOCAL_KEY, 'photoUri', photoId],
    queryFn: () => photoStore.getLocalUri(photoId),
  });
  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (localUri === undefined || accessToken === undefined) return null;
    const uri = getPhotoUrl(api, photoId, size);
    return { uri, cacheKey: uri, headers: getAuthorizationHeaders(accessToken) };
  }, [accessToken, api, localUri, photoId, size]);
}

interface PhotoImageProps {
  photoId: string;
  size: PhotoSize;
  /** Shown until the photo has loaded, and when it cannot be. */
  renderPlaceholder: (hasFailed: boolean) => ReactNode;
}

/** Fills its parent. A failed photo is tried again with a new token or a new connection. */
export function PhotoImage({ photoId, size, renderPlaceholder }: PhotoImageProps) {
  const source = usePhotoSource(photoId, size);
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ source: ImageSource; isLoaded: boolean } | null>(null);
  const isLoaded = result?.source === source && result.isLoaded;
  const isRemote = source?.headers !== undefined;
  const hasFailed = result?.source === source && !result.isLoaded;

  return (
    <>
      {!isLoaded && renderPlaceholder(hasFailed || (isRemote && !isOnline))}
      {source && (
        <Image
          key={String(isOnline)}
          source={source}
          recyclingKey={photoId}
          contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
          onLoad={() => setResult({ source, isLoaded: true })}
          onError={() => setResult({ source, isLoaded: false })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
