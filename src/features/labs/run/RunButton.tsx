import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import { Button } from '../../../ui/controls/Button';
import { AppText } from '../../../ui/text/AppText';

interface RunButtonProps {
  /** Null while its field is invalid. */
  sampleSize: number | null;
  areOtherFieldsValid: boolean;
  /** Disables the button although no field is marked as invalid. */
  isAwaitingEstimate?: boolean;
  unit: 'trials' | 'spins';
  onRun: (sampleSize: number) => void;
}

export function RunButton({
  sampleSize,
  areOtherFieldsValid,
  isAwaitingEstimate = false,
  unit,
  onRun,
}: RunButtonProps): ReactElement {
  const areFieldsValid = areOtherFieldsValid && sampleSize !== null;
  return (
    <>
      {!areFieldsValid && (
        <AppText preset="caption" color="textMuted" align="center">
          Fix the marked field to run
        </AppText>
      )}
      <Button
        label={sampleSize === null ? `Run ${unit}` : `Run ${formatInteger(sampleSize)} ${unit}`}
        icon={Play}
        isDisabled={!areFieldsValid || isAwaitingEstimate}
        onPress={() => areFieldsValid && onRun(sampleSize)}
      />
    </>
  );
}
