import { DEFAULT_BALL_BAG_PARAMS } from '../../../../experiments/labs/ballBag';
import { createBallBagDraft, validateBallBagDraft } from './ballBagDraft';

const DEFAULT_DRAFT = createBallBagDraft(DEFAULT_BALL_BAG_PARAMS);

function createRedGroups(countText) {
  return [{ color: 'red', countText }];
}

test.each([DEFAULT_BALL_BAG_PARAMS.event, { type: 'sameColor' }])(
  'a draft with a $type event validates to the params it was created from',
  event => {
    const params = { ...DEFAULT_BALL_BAG_PARAMS, event };

    const { lab } = validateBallBagDraft(createBallBagDraft(params));

    expect(lab.setup.params).toEqual(params);
  },
);

test.each([
  [{ groups: createRedGroups('51') }, 'balls.0.count', 'Enter 0 to 50'],
  [{ groups: createRedGroups('2.5') }, 'balls.0.count', 'Enter a whole number'],
  [{ groups: createRedGroups('0') }, 'balls', 'Put at least one ball in the bag'],
  [{ drawCountText: '' }, 'drawCount', 'Enter a whole number, 1 to 5'],
  [{ drawCountText: '0' }, 'drawCount', 'Draw at least one ball'],
  [
    { drawCountText: '51', withReplacement: true },
    'drawCount',
    'Draw up to 50 balls with replacement',
  ],
  [{ targetCountText: 'x' }, 'event.count', 'Enter a whole number, 0 to 2'],
  [{ targetCountText: '3' }, 'event', 'You draw only 2 balls'],
  [{ targetColor: 'green' }, 'event', 'Pick a colour that is in the bag'],
])('%j gives %s the error "%s"', (changes, path, message) => {
  const { errors } = validateBallBagDraft({ ...DEFAULT_DRAFT, ...changes });

  expect(errors[path]).toBe(message);
});

test('a sameColor event ignores the hidden targetCountText', () => {
  const draft = { ...DEFAULT_DRAFT, eventType: 'sameColor', targetCountText: '' };

  expect(validateBallBagDraft(draft).errors).toEqual({});
});
