import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../ui/controls/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/controls/DoubleTapGuard';
import { Dialog } from '../../ui/feedback/Dialog';

/** Calls `onReset` only after confirmation. */
export function ResetButton({ onReset }: { onReset: () => void }): ReactElement {
  const [dialogState, setDialogState] = useState<'closed' | 'requested' | 'open'>('closed');

  // The dialog's Reset button can appear under the finger, where a double tap would confirm it.
  useEffect(() => {
    if (dialogState !== 'requested') {
      return undefined;
    }
    const timeoutId = setTimeout(() => setDialogState('open'), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [dialogState]);

  function confirmReset(): void {
    setDialogState('closed');
    onReset();
  }

  return (
    <>
      <Button
        label="Reset all data"
        variant="dangerLink"
        onPress={() => setDialogState('requested')}
      />
      {dialogState === 'open' && (
        <Dialog
          title="Reset all data?"
          message="This erases all lesson progress, challenge scores and runs saved on this device, and cannot be undone. The lessons and the glossary stay."
          confirmLabel="Reset"
          onConfirm={confirmReset}
          onCancel={() => setDialogState('closed')}
        />
      )}
    </>
  );
}
