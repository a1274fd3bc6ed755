import { Modal, type ModalProps } from '@mantine/core';
import { useEffect } from 'react';

/** Render it to open it. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  // Mantine returns the focus when `opened` turns false, but this dialog closes by unmounting.
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    return () => opener?.focus();
  }, []);
  return <Modal opened {...props} />;
}
