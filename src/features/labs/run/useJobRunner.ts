import { useNavigation } from '@react-navigation/native';
import { useActorRef } from '@xstate/react';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ActorRefFrom } from 'xstate';
import type { ChunkedJob } from '../../../experiments/chunkedJob';
import { createRunMachine } from '../../../experiments/runMachine';
import { logger } from '../../../logging/logger';

export type RunActor<Result> = ActorRefFrom<ReturnType<typeof createRunMachine<Result>>>;

interface JobRunner<Result> {
  /** Pass it to JobStatus. Its progress does not render the calling screen again. */
  runActor: RunActor<Result>;
  /** Keeps its identity. Does nothing while a job is running or the screen is not focused. */
  startJob(createJob: () => ChunkedJob<Result>): void;
}

/** Runs one job at a time, and cancels it when the screen loses focus or unmounts. */
export function useJobRunner<Result>(onFinished: (result: Result) => void): JobRunner<Result> {
  const navigation = useNavigation();
  const [runMachine] = useState(createRunMachine<Result>);
  const runActor = useActorRef(runMachine);
  const startTimeRef = useRef(0);

  useEffect(() => {
    const subscription = runActor.on('finished', ({ result }) => {
      const { totalTrialCount } = runActor.getSnapshot().context;
      logger.info(`Simulated ${totalTrialCount} trials in ${Date.now() - startTimeRef.current} ms`);
      onFinished(result);
    });
    return () => subscription.unsubscribe();
  }, [runActor, onFinished]);

  useEffect(
    () => navigation.addListener('blur', () => runActor.send({ type: 'cancel' })),
    [navigation, runActor],
  );

  const startJob = useCallback(
    (createJob: () => ChunkedJob<Result>) => {
      // After a short run, the second tap of a double tap reaches a screen that is being covered.
      if (navigation.isFocused() && !runActor.getSnapshot().matches('running')) {
        Keyboard.dismiss();
        startTimeRef.current = Date.now();
        runActor.send({ type: 'start', createJob });
      }
    },
    [navigation, runActor],
  );

  return { runActor, startJob };
}
