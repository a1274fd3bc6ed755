import { Button, Group, Modal, UnstyledButton } from '@mantine/core';
import { getHotkeyHandler, useToggle } from '@mantine/hooks';
import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { useState } from 'react';

import { Icon } from './Icon';
import { Photo } from './Photo';
import classes from './Photo.module.css';

/** Thumbnails that open a viewer. */
export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isZoomed, toggleZoom] = useToggle();
  const photoId = photoIds[photoIndex];
  if (!photoId) return null;

  const getTitle = (index: number) => `Photo ${index + 1} of ${photoIds.length}`;
  const moveIndex = (step: number) =>
    setPhotoIndex((photoIndex + step + photoIds.length) % photoIds.length);

  return (
    <Group gap={8}>
      {photoIds.map((id, index) => (
        <UnstyledButton
          key={id}
          className={classes.thumbnail}
          aria-label={`Open ${getTitle(index).toLowerCase()}`}
          onClick={() => {
            setPhotoIndex(index);
            setIsOpen(true);
          }}
        >
          <Photo photoId={id} size="thumbnail" alt="" />
        </UnstyledButton>
      ))}
      <Modal
        opened={isOpen}
        title={getTitle(photoIndex)}
        size={1100}
        onClose={() => setIsOpen(false)}
        onKeyDown={getHotkeyHandler(
          isZoomed
            ? []
            : [
                ['ArrowLeft', () => moveIndex(-1)],
                ['ArrowRight', () => moveIndex(1)],
              ],
        )}
      >
        <div className={classes.viewer} data-zoomed={isZoomed || undefined} tabIndex={0}>
          <Photo photoId={photoId} size="full" alt={getTitle(photoIndex)} />
        </div>
        <Group gap={10} mt="md">
          <Button
            variant="default"
            mr="auto"
            leftSection={<Icon path={isZoomed ? mdiMagnifyMinusOutline : mdiMagnifyPlusOutline} />}
            onClick={() => toggleZoom()}
          >
            {isZoomed ? 'Fit to window' : 'Full size'}
          </Button>
          {photoIds.length > 1 && (
            <>
              <Button variant="default" onClick={() => moveIndex(-1)}>
                Previous
              </Button>
              <Button variant="default" onClick={() => moveIndex(1)}>
                Next
              </Button>
            </>
          )}
        </Group>
      </Modal>
    </Group>
  );
}
