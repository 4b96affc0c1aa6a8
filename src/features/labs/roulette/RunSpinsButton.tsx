import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import { Button } from '../../../ui/controls/Button';
import { AppText } from '../../../ui/text/AppText';

interface RunSpinsButtonProps {
  /** Null while its field is invalid. */
  sampleSize: number | null;
  areOtherFieldsValid: boolean;
  unit: 'trials' | 'spins';
  onRun: (sampleSize: number) => void;
}

export function RunSpinsButton({
  sampleSize,
  areOtherFieldsValid,
  unit,
  onRun,
}: RunSpinsButtonProps): ReactElement {
  const canRun = areOtherFieldsValid && sampleSize !== null;
  return (
    <>
      {!canRun && (
        <AppText preset="caption" color="textMuted" align="center">
          Fix the marked field to run
        </AppText>
      )}
      <Button
        label={sampleSize === null ? `Run ${unit}` : `Run ${formatInteger(sampleSize)} ${unit}`}
        icon={Play}
        isDisabled={!canRun}
        onPress={() => canRun && onRun(sampleSize)}
      />
    </>
  );
}
