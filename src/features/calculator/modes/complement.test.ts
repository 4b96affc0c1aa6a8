import { solveComplement } from './complement';

test.each(['.13', '13%', '0,13', '13/100'])('gives the same answer for %s', probability => {
  expect(solveComplement({ probability }).result.answer).toMatchObject({
    fractionText: '87/100',
    decimalText: '0.87',
    percentText: '87%',
  });
});
