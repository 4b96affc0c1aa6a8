import { range, sum } from 'd3-array';
import { createRatio } from '../../../../probability/ratio';
import { analyzeSequence, calculateLongerRunProbability } from './flipSequence';

function parseFlips(text) {
  return [...text].map(letter => (letter === 'H' ? 'heads' : 'tails'));
}

/** The number of ways to write `total` as an ordered sum of parts up to `maxPart`. */
function countCompositions(total, maxPart) {
  const counts = [1];
  while (counts.length <= total) {
    counts.push(sum(counts.slice(-maxPart)));
  }
  return counts[total];
}

test.each([
  { text: 'HHHH', startIndex: 0, length: 4, switchCount: 0 },
  { text: 'HTHT', startIndex: 0, length: 1, switchCount: 3 },
  { text: 'HHTTT', startIndex: 2, length: 3, switchCount: 1 },
  { text: 'THHTT', startIndex: 1, length: 2, switchCount: 2 },
])('analyzes the runs of $text', ({ text, switchCount, ...longestRun }) => {
  expect(analyzeSequence(parseFlips(text))).toEqual({ longestRun, switchCount });
});

test.each(range(1, 31))('matches the exact count of sequences with a run above %i', runLength => {
  const expected = createRatio(2 ** 29 - countCompositions(30, runLength), 2 ** 29);

  expect(calculateLongerRunProbability(runLength)).toEqual(expected);
});
