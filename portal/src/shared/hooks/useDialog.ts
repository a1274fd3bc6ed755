import { useState } from 'react';

/** The state of a dialog that opens on a subject, or on none to create one. */
export function useDialog<Subject = never>() {
  const [state, setState] = useState<{ subject?: Subject } | null>(null);
  return {
    isOpen: state !== null,
    subject: state?.subject,
    open: (subject?: Subject) => setState({ subject }),
    close: () => setState(null),
  };
}
