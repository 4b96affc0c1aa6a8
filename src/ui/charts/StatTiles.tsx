import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { useWindowClass } from '../layout/useWindowClass';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { useFontScale } from '../theme/fontScale';
import { TONES, type Tone } from '../theme/tones';

const CHARACTER_WIDTH_EM = 0.64;
/** The length of "16.67%". Shorter values are not enlarged, so that a live value keeps its size. */
const TYPICAL_VALUE_LENGTH = 6;
const VALUE_FONT_SIZES = { min: 15, stacked: 23, max: 46 };

export interface StatTile {
  label: string;
  value: string;
  caption: string;
  tone: Tone;
  /** Makes the tile a button with this accessible name. */
  action?: { label: string; onPress: () => void };
}

/** A row of large numbers. It becomes a stack when a value would be too small in a row. */
export function StatTiles({ tiles }: { tiles: readonly StatTile[] }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const fontScale = useFontScale();
  const { isNarrow, isWide, hasLargeText } = useWindowClass();
  const displayScale = useDisplayScale();

  const padding = (isNarrow ? SPACING.sm : SPACING.md) * displayScale;
  const valueWidth = (width + SPACING.sm) / tiles.length - SPACING.sm - 2 * padding;
  const valueLength = Math.max(TYPICAL_VALUE_LENGTH, max(tiles, tile => tile.value.length) ?? 0);
  const fittedFontSize = valueWidth / (valueLength * CHARACTER_WIDTH_EM * fontScale);
  const isStacked = fittedFontSize < VALUE_FONT_SIZES.min || (hasLargeText && !isWide);
  const fontSize = isStacked
    ? VALUE_FONT_SIZES.stacked
    : Math.min(fittedFontSize, VALUE_FONT_SIZES.max * displayScale);

  return (
    <View style={[styles.tiles, !isStacked && styles.row]} onLayout={onLayout}>
      {tiles.map(tile => (
        <Tile
          key={tile.label}
          {...tile}
          isStacked={isStacked}
          fontSize={fontSize}
          padding={padding}
        />
      ))}
    </View>
  );
}

interface TileProps extends StatTile {
  isStacked: boolean;
  fontSize: number;
  padding: number;
}

function Tile(props: TileProps): ReactElement {
  const { label, value, caption, tone, action, isStacked, fontSize, padding } = props;
  const { content, background } = TONES[tone];
  const style = [
    styles.tile,
    isStacked ? styles.stackedTile : [styles.rowTile, { paddingLeft: padding }],
    { backgroundColor: useColors()[background], paddingVertical: padding * 0.75 },
  ];
  const children = (
    <>
      <View style={isStacked && styles.stackedHeading}>
        <AppText preset="captionStrong" color={content}>
          {label}
        </AppText>
        <AppText preset="title" color={content} style={{ fontSize, lineHeight: fontSize * 1.22 }}>
          {value}
        </AppText>
      </View>
      <AppText preset="caption" color="textMuted">
        {caption}
      </AppText>
    </>
  );

  return action ? (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}: ${value}, ${caption}`} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { borderRadius: RADII.md },
  rowTile: { flex: 1, paddingRight: SPACING.xs },
  stackedTile: { paddingHorizontal: SPACING.md },
  stackedHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
