import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useRef, useState } from 'react';
import { formatInteger } from '../../../format/formatNumber';
import { logger } from '../../../logging/logger';
import { useServices } from '../../../services/ServicesProvider';
import { useRunSaveStatus, useStorage } from '../../../storage/hooks';
import { MAX_RUN_COUNT } from '../../../storage/runOperations';
import { Button } from '../../../ui/controls/Button';
import { ButtonRow } from '../../../ui/controls/ButtonRow';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../ui/controls/DoubleTapGuard';
import { Banner } from '../../../ui/feedback/Banner';
import { useWindowClass } from '../../../ui/layout/useWindowClass';

const HISTORY_FULL_MESSAGE = `History is full at ${formatInteger(MAX_RUN_COUNT)} runs, so this run is not saved. Delete some in Review to make room.`;

interface ResultFooterProps {
  runId: string;
  /** The text that goes to the share sheet. */
  summary: string;
  /** Leaves out Save and Run again. */
  isReadOnly: boolean;
  onRunAgain: () => void;
}

/** Share summary, Save and Run again, below the banners for a failed share and a full history. */
export function ResultFooter({
  runId,
  summary,
  isReadOnly,
  onRunAgain,
}: ResultFooterProps): ReactElement {
  const { shareText } = useServices();
  const { isNarrow, hasLargeText } = useWindowClass();
  const isHistoryFull = useRunSaveStatus(runId) === 'historyFull';
  const [hasShareFailed, setHasShareFailed] = useState(false);

  async function shareSummary(): Promise<void> {
    setHasShareFailed(false);
    try {
      await shareText(summary);
    } catch (error) {
      logger.error('shareText() rejected', error);
      setHasShareFailed(true);
    }
  }

  const handleSharePress = useSingleTap(shareSummary);
  const handleRunAgainPress = useSingleTap(onRunAgain);

  return (
    <>
      {isHistoryFull && <Banner tone="danger" message={HISTORY_FULL_MESSAGE} />}
      {hasShareFailed && (
        <Banner
          tone="danger"
          message="The summary could not be shared. Try again."
          action={{ label: 'OK', onPress: () => setHasShareFailed(false) }}
        />
      )}
      <ButtonRow>
        <Button
          label={!isReadOnly && (isNarrow || hasLargeText) ? 'Share' : 'Share summary'}
          aria-label="Share summary"
          variant={isReadOnly ? 'primary' : 'secondary'}
          flexGrow={1}
          onPress={handleSharePress}
        />
        {!isReadOnly && (
          <>
            <SaveButton runId={runId} />
            <Button label="Run again" flexGrow={1} onPress={handleRunAgainPress} />
          </>
        )}
      </ButtonRow>
    </>
  );
}

function SaveButton({ runId }: { runId: string }): ReactElement {
  const { retrySaveRun } = useStorage();
  const status = useRunSaveStatus(runId);
  const isSaved = status === 'saved';
  const unsavedLabel = status === 'saving' ? 'Saving…' : 'Save';
  return (
    <Button
      label={isSaved ? 'Saved' : unsavedLabel}
      variant={isSaved ? 'success' : 'secondary'}
      icon={isSaved ? Check : undefined}
      isDisabled={status !== 'failed' && status !== 'historyFull'}
      flexGrow={1}
      onPress={() => retrySaveRun(runId)}
    />
  );
}

/** Drops the second tap of a double tap, for an action that can finish between the two. */
function useSingleTap(onPress: () => void): () => void {
  const lastPressTimeRef = useRef(0);
  return () => {
    // The absolute value keeps the button working after the clock is set back.
    if (Math.abs(Date.now() - lastPressTimeRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTimeRef.current = Date.now();
      onPress();
    }
  };
}
