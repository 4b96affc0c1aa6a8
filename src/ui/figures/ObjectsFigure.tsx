import { sum } from 'd3-array';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/dimensions';
import { FigureObject, type ObjectDefinition } from './FigureObject';

const MAX_OBJECT_WIDTH = 56;
const MAX_STACKED_OBJECT_WIDTH = 44;
const MIN_SIDE_BY_SIDE_OBJECT_WIDTH = 32;
const OBJECT_GAP = SPACING.xs;
const GROUP_GAP = SPACING.md;

export interface ObjectGroup {
  caption: string;
  objects: readonly ObjectDefinition[];
}

/** Captioned rows of dice, coins, balls or cards: side by side if they fit, otherwise stacked. */
export function ObjectsFigure({ groups }: { groups: readonly ObjectGroup[] }): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const objectCounts = groups.map(group => group.objects.length);
  const dividersWidth = (groups.length - 1) * 2 * GROUP_GAP;
  const sideBySideWidth = (width - dividersWidth) / sum(objectCounts) - OBJECT_GAP;
  const stackedWidth = width / Math.max(...objectCounts) - OBJECT_GAP;
  const isSideBySide = sideBySideWidth >= MIN_SIDE_BY_SIDE_OBJECT_WIDTH;
  const objectWidth = isSideBySide
    ? Math.min(sideBySideWidth, MAX_OBJECT_WIDTH)
    : Math.min(stackedWidth, MAX_STACKED_OBJECT_WIDTH);

  return (
    <View style={[styles.groups, isSideBySide && styles.sideBySide]} onLayout={onLayout}>
      {groups.map(({ caption, objects }, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && <View style={styles.divider} />}
          <View style={[styles.group, isSideBySide && { flex: objects.length }]}>
            <View style={styles.objects}>
              {objects.map((object, index) => (
                <FigureObject key={index} object={object} width={objectWidth} />
              ))}
            </View>
            <AppText preset="label" align="center">
              {caption}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  groups: { gap: GROUP_GAP, paddingTop: SPACING.xs },
  sideBySide: { flexDirection: 'row' },
  group: { gap: SPACING.sm },
  objects: { flexDirection: 'row', justifyContent: 'center', gap: OBJECT_GAP },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
}));
