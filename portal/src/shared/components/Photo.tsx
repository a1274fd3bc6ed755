import { Skeleton, Stack, Text } from '@mantine/core';
import { mdiImageBrokenVariant } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../api/types';
import { getPhotoQuery } from '../services/photoApi';
import { Icon } from './Icon';

interface Props {
  photoId: string;
  size: Schemas['PhotoSize'];
  alt: string;
}

/** Fetches the photo itself, because an image element cannot send the bearer token. */
export function Photo({ photoId, size, alt }: Props) {
  const { data: blob, isError } = useQuery(getPhotoQuery(photoId, size));
  const showBlob = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob!);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  if (blob) return <img ref={showBlob} alt={alt} />;
  if (!isError) return <Skeleton h="100%" />;
  return (
    <Stack h="100%" align="center" justify="center" gap={2} c="dimmed">
      <Icon path={mdiImageBrokenVariant} size={24} />
      <Text size="xs">Photo not loaded</Text>
    </Stack>
  );
}
