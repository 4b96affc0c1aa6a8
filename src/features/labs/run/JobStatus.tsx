import { useSelector } from '@xstate/react';
import { type ReactElement, useEffect, useState } from 'react';
import type { LabType } from '../../../experiments/labSetup';
import { formatInteger } from '../../../format/formatNumber';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { ProgressBar } from '../../../ui/feedback/ProgressBar';
import { Sheet } from '../../../ui/feedback/Sheet';
import { announceMessage } from '../../../ui/feedback/useAnnouncement';
import { Illustration } from '../../../ui/illustrations/Illustration';
import { LAB_APPEARANCES } from '../../../ui/illustrations/labAppearances';
import { AppText } from '../../../ui/text/AppText';
import type { RunActor } from './useJobRunner';

const SHEET_DELAY_MS = 200;
/** Bounds the number of progress renders, however many time slices a run takes. */
const PROGRESS_STEP_COUNT = 25;

const PROGRESS_TITLES: Record<LabType, string> = {
  binary: 'Running trials…',
  die: 'Rolling the die…',
  twoDice: 'Rolling the dice…',
  cards: 'Drawing cards…',
  ballBag: 'Drawing balls…',
  weighted: 'Spinning…',
  roulette: 'Generating spins…',
};

interface JobStatusProps<Result> {
  runActor: RunActor<Result>;
  labType: LabType;
}

/** The progress sheet of a long job, or the banner of a failed one. It belongs in a Screen's footer. */
export function JobStatus<Result>(props: JobStatusProps<Result>): ReactElement | null {
  const state = useSelector(props.runActor, snapshot => snapshot.value);
  if (state === 'error') {
    return <Banner tone="danger" message="The trials could not be run. Try again." />;
  }
  return state === 'running' ? <ProgressSheet {...props} /> : null;
}

function ProgressSheet<Result>({ runActor, labType }: JobStatusProps<Result>): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    // A job that is half done by then would end before its sheet could be read.
    const timer = setTimeout(
      () => setIsVisible(getProgress(runActor.getSnapshot().context) < 0.5),
      SHEET_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [runActor]);

  function cancelJob(): void {
    runActor.send({ type: 'cancel' });
    announceMessage('Run cancelled');
  }

  return isVisible ? (
    <Sheet
      title={PROGRESS_TITLES[labType]}
      leading={<Illustration name={LAB_APPEARANCES[labType].illustration} size={48} />}
      isDismissible={false}
      onClose={cancelJob}
    >
      <TrialProgress runActor={runActor} />
      <Button label="Cancel" variant="secondary" onPress={cancelJob} />
    </Sheet>
  ) : null;
}

function TrialProgress<Result>({ runActor }: { runActor: RunActor<Result> }): ReactElement {
  const context = useSelector(
    runActor,
    snapshot => snapshot.context,
    (shown, latest) => getProgress(latest) - getProgress(shown) < 1 / PROGRESS_STEP_COUNT,
  );
  return (
    <>
      <ProgressBar label="Trials run" progress={getProgress(context)} />
      <AppText preset="label" color="textMuted">
        {formatInteger(context.completedTrialCount)} of {formatInteger(context.totalTrialCount)}{' '}
        trials
      </AppText>
    </>
  );
}

function getProgress(context: { completedTrialCount: number; totalTrialCount: number }): number {
  return context.completedTrialCount / context.totalTrialCount;
}
