import { Circle, Ellipse, Path } from 'react-native-svg';

import { LIGHT_COLORS, OBJECT_COLORS } from '../theme/colors';

const { amber, darkIndigo, indigo, ink } = OBJECT_COLORS;

export const STATUS_DRAWINGS = {
  databaseAlert: (
    <>
      <Path d="M8 13v35a21 8 0 0 0 42 0V13z" fill={indigo} />
      <Path
        d="M8 25a21 8 0 0 0 42 0M8 37a21 8 0 0 0 42 0"
        fill="none"
        stroke={darkIndigo}
        strokeWidth={2}
      />
      <Ellipse cx={29} cy={13} rx={21} ry={8} fill={LIGHT_COLORS.primaryMuted} />
      <Circle cx={48} cy={46} r={13} fill={amber} />
      <Path d="M48 39.5v7" stroke={ink} strokeWidth={3.5} strokeLinecap="round" />
      <Circle cx={48} cy={52.5} r={2} fill={ink} />
    </>
  ),
};
