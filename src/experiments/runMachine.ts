import {
  assertEvent,
  assign,
  emit,
  enqueueActions,
  fromCallback,
  setup,
  type AnyActorRef,
  type AnyEventObject,
  type MetaObject,
  type NonReducibleUnknown,
  type ProvidedActor,
  type StateMachine,
  type StateSchema,
} from 'xstate';

import { logger } from '../logging/logger';
import type { ChunkedJob } from './chunkedJob';
import { scheduleJob } from './scheduleJob';

interface RunContext<Result> {
  completedTrialCount: number;
  totalTrialCount: number;
  result: Result | null;
}

type RunEvent<Result> =
  /** `createJob` validates the run's input, and throws if it is invalid. */
  | { type: 'start'; createJob: () => ChunkedJob<Result> }
  | { type: 'cancel' }
  | { type: 'job.validated'; job: ChunkedJob<Result> }
  | { type: 'job.progressed'; completedTrialCount: number }
  | { type: 'job.completed'; result: Result }
  | { type: 'job.failed'; error: unknown };

interface FinishedEvent<Result> {
  type: 'finished';
  result: Result;
}

type RunState = 'idle' | 'validating' | 'running' | 'done' | 'cancelled' | 'error';

type RunMachine<Result> = StateMachine<
  RunContext<Result>,
  RunEvent<Result>,
  Record<string, AnyActorRef | undefined>,
  ProvidedActor,
  never,
  never,
  never,
  RunState,
  string,
  NonReducibleUnknown,
  NonReducibleUnknown,
  FinishedEvent<Result>,
  MetaObject,
  StateSchema
>;

const INITIAL_CONTEXT = { completedTrialCount: 0, totalTrialCount: 0, result: null };

/** Runs one ChunkedJob at a time, and emits "finished" once for each job that completes. */
export function createRunMachine<Result>(): RunMachine<Result> {
  return setup({
    types: {
      context: {} as RunContext<Result>,
      events: {} as RunEvent<Result>,
      emitted: {} as FinishedEvent<Result>,
    },
    actors: {
      runJob: fromCallback<AnyEventObject, ChunkedJob<Result>>(({ input: job, sendBack }) =>
        scheduleJob(job, {
          onProgress: completedTrialCount =>
            sendBack({ type: 'job.progressed', completedTrialCount }),
          onComplete: result => sendBack({ type: 'job.completed', result }),
          onError: error => sendBack({ type: 'job.failed', error }),
        }),
      ),
    },
  }).createMachine({
    id: 'run',
    initial: 'idle',
    context: INITIAL_CONTEXT,
    on: {
      'job.failed': {
        target: '.error',
        actions: ({ event }) => logger.error('Simulation failed', event.error),
      },
    },
    states: {
      idle: { on: { start: 'validating' } },
      validating: {
        entry: enqueueActions(({ event, enqueue }) => {
          assertEvent(event, 'start');
          enqueue.assign(INITIAL_CONTEXT);
          try {
            enqueue.raise({ type: 'job.validated', job: event.createJob() });
          } catch (error) {
            enqueue.raise({ type: 'job.failed', error });
          }
        }),
        on: {
          'job.validated': {
            target: 'running',
            actions: assign({ totalTrialCount: ({ event }) => event.job.totalTrialCount }),
          },
        },
      },
      // "start" is not handled here, so a double tap starts one run.
      running: {
        invoke: {
          src: 'runJob',
          input: ({ event }) => {
            assertEvent(event, 'job.validated');
            return event.job;
          },
        },
        on: {
          cancel: 'cancelled',
          'job.progressed': {
            actions: assign({ completedTrialCount: ({ event }) => event.completedTrialCount }),
          },
          'job.completed': {
            target: 'done',
            actions: [
              assign(({ context, event }) => ({
                completedTrialCount: context.totalTrialCount,
                result: event.result,
              })),
              emit(({ event }) => ({ type: 'finished', result: event.result })),
            ],
          },
        },
      },
      done: { on: { start: 'validating' } },
      cancelled: { on: { start: 'validating' } },
      error: { on: { start: 'validating' } },
    },
  });
}
