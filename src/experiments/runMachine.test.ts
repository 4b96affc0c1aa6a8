import { createActor } from 'xstate';

import { logger } from '../logging/logger';
import { createRunMachine } from './runMachine';

let currentTimeMs = 0;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['performance'] });
  jest.spyOn(performance, 'now').mockImplementation(() => currentTimeMs);
  jest.spyOn(logger, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** By default a chunk takes a whole time slice, so the job needs three slices. */
function createTestJob({ result = 'result', chunkDurationMs = 10 } = {}) {
  return {
    totalTrialCount: 250,
    chunkSize: 100,
    advance: jest.fn(() => (currentTimeMs += chunkDurationMs)),
    getResult: () => result,
  };
}

function throwError() {
  throw new Error('Test failure');
}

function startRun(createJob = createTestJob) {
  const actor = createActor(createRunMachine()).start();
  const finishedResults = [];
  actor.on('finished', ({ result }) => finishedResults.push(result));
  actor.send({ type: 'start', createJob });
  return { actor, finishedResults };
}

function startSecondRun(actor) {
  actor.send({ type: 'start', createJob: () => createTestJob({ result: 'second result' }) });
}

test('starts idle', () => {
  expect(createActor(createRunMachine()).start().getSnapshot().value).toBe('idle');
});

test("ends in done with the job's result", () => {
  const { actor } = startRun();

  jest.runAllTimers();

  expect(actor.getSnapshot()).toMatchObject({
    value: 'done',
    context: { completedTrialCount: 250, result: 'result' },
  });
});

test('advances by chunkSize, then by the remainder', () => {
  const job = createTestJob();
  startRun(() => job);

  jest.runAllTimers();

  expect(job.advance.mock.calls).toEqual([[100], [100], [50]]);
});

test('finishes a job that fits one time slice without a timer', () => {
  const { finishedResults } = startRun(() => createTestJob({ chunkDurationMs: 1 }));

  expect(finishedResults).toEqual(['result']);
});

test('reports progress after a time slice', () => {
  const { actor } = startRun();

  expect(actor.getSnapshot()).toMatchObject({
    value: 'running',
    context: { completedTrialCount: 100, totalTrialCount: 250 },
  });
});

test('runs several short chunks in one time slice', () => {
  const { actor } = startRun(() => createTestJob({ chunkDurationMs: 5 }));

  expect(actor.getSnapshot().context.completedTrialCount).toBe(200);
});

test('cancel discards the partial run', () => {
  const { actor } = startRun();

  actor.send({ type: 'cancel' });
  jest.runAllTimers();

  expect(actor.getSnapshot()).toMatchObject({ value: 'cancelled', context: { result: null } });
});

test.each([
  ['cancel', actor => actor.send({ type: 'cancel' })],
  ['stopping the actor', actor => actor.stop()],
])('%s mid-run simulates no further chunk', (_description, interruptRun) => {
  const job = createTestJob();
  const { actor } = startRun(() => job);

  interruptRun(actor);
  jest.runAllTimers();

  expect(job.advance).toHaveBeenCalledTimes(1);
});

test('a cancel sent from a progress update simulates no further chunk', () => {
  const job = createTestJob();
  const { actor } = startRun(() => job);
  const subscription = actor.subscribe(() => {
    subscription.unsubscribe();
    actor.send({ type: 'cancel' });
  });

  jest.runAllTimers();

  expect(job.advance).toHaveBeenCalledTimes(2);
});

test('cancel followed at once by start finishes only the second run', () => {
  const { actor, finishedResults } = startRun();

  actor.send({ type: 'cancel' });
  startSecondRun(actor);
  jest.runAllTimers();

  expect(finishedResults).toEqual(['second result']);
});

test('a second start while running is ignored', () => {
  const { actor, finishedResults } = startRun();

  startSecondRun(actor);
  jest.runAllTimers();

  expect(finishedResults).toEqual(['result']);
});

test('a start after done clears the previous progress and result', () => {
  const { actor } = startRun();
  jest.runAllTimers();

  startSecondRun(actor);

  expect(actor.getSnapshot().context).toMatchObject({ completedTrialCount: 100, result: null });
});

test('a cancel after done keeps the result', () => {
  const { actor } = startRun();
  jest.runAllTimers();

  actor.send({ type: 'cancel' });

  expect(actor.getSnapshot()).toMatchObject({ value: 'done', context: { result: 'result' } });
});

test.each([
  ['createJob', throwError],
  ['advance', () => ({ ...createTestJob(), advance: throwError })],
  ['getResult', () => ({ ...createTestJob(), getResult: throwError })],
])('ends in error when %s throws', (_name, createJob) => {
  const { actor } = startRun(createJob);

  jest.runAllTimers();

  expect(actor.getSnapshot().value).toBe('error');
});

test('logs the error of a failed run', () => {
  startRun(throwError);

  expect(logger.error).toHaveBeenCalledWith('Simulation failed', new Error('Test failure'));
});

test('runs again after an error', () => {
  const { actor, finishedResults } = startRun(throwError);

  startSecondRun(actor);
  jest.runAllTimers();

  expect(finishedResults).toEqual(['second result']);
});
