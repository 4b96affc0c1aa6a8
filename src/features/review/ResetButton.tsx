import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/controls/Button';
import { Dialog } from '../../ui/feedback/Dialog';

/** Calls `onReset` only after confirmation. */
export function ResetButton({ onReset }: { onReset: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    onReset();
  }

  return (
    <>
      <Button label="Reset all data" variant="dangerLink" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Reset all data?"
          message="This erases all lesson progress, challenge scores and runs saved on this device, and cannot be undone. The lessons and the glossary stay."
          confirmLabel="Reset"
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
