import type { ComponentProps, ReactElement } from 'react';
import { getEventPockets, type RouletteParams } from '../../../experiments/labs/roulette';
import { getPocketColor, WHEEL_ORDER } from '../../../experiments/labs/rouletteWheel';
import { RouletteWheel } from '../../../ui/diagrams/RouletteWheel';

interface EventWheelProps extends Omit<ComponentProps<typeof RouletteWheel>, 'pockets'> {
  params: RouletteParams;
}

/** The European wheel with the event's pockets marked. */
export function EventWheel({ params, ...wheelProps }: EventWheelProps): ReactElement {
  const eventPockets = getEventPockets(params);
  const pockets = WHEEL_ORDER.map(number => ({
    number,
    color: getPocketColor(number),
    isInEvent: eventPockets.includes(number),
  }));
  return <RouletteWheel pockets={pockets} {...wheelProps} />;
}
