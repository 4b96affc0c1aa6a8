import { solveBasic } from './basic';

test.each([
  ['6', '36', ['= 6/36', '= 1/6']],
  ['1', '6', ['= 1/6']],
  ['0', '6', ['= 0/6', '= 0']],
])('shows %s of %s as counts before the reduced form', (favourable, total, steps) => {
  expect(solveBasic({ favourable, total }).result.answer.workingLines.slice(1)).toEqual(steps);
});

test.each([
  ['7', '6', { favourable: 'Cannot be more than the total, 6' }],
  ['0', '0', { total: 'Enter 1 to 1,000,000,000,000' }],
  ['1.5', '', { favourable: 'Enter a whole number', total: 'Enter a number' }],
])('rejects favourable %j with total %j', (favourable, total, messages) => {
  expect(solveBasic({ favourable, total })).toEqual({ messages, result: null });
});
