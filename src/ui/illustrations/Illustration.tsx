import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { OBJECT_DRAWINGS } from './objectDrawings';
import { STATUS_DRAWINGS } from './statusDrawings';
import { TOPIC_DRAWINGS } from './topicDrawings';

const DRAWINGS = { ...OBJECT_DRAWINGS, ...STATUS_DRAWINGS, ...TOPIC_DRAWINGS };

export type IllustrationName = keyof typeof DRAWINGS;

export interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** A decorative drawing, hidden from screen readers. */
export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {DRAWINGS[name]}
    </Svg>
  );
}
