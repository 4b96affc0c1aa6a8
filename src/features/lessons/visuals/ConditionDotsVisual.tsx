import { cross, range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatResult } from '../../../experiments/working';
import { createRatio } from '../../../probability/ratio';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { Fade } from '../../../ui/motion/Fade';
import { useAnimatedNumber } from '../../../ui/motion/useAnimatedNumber';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { OBJECT_COLORS, useColors } from '../../../ui/theme/colors';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';
import { VisualFrame } from './VisualFrame';

const SIDE_COUNT = 10;
const CELL_SIZE = 24;
const GRID_SIZE = SIDE_COUNT * CELL_SIZE;
const OUTLINE_OFFSET = 1.5;

interface Traits {
  isAllergic: boolean;
  isPositive: boolean;
}

interface Condition {
  label: string;
  matches: (traits: Traits) => boolean;
  eventName: string;
  eventTrait: keyof Traits;
  describeCounts: (eventCount: number, conditionCount: number) => string;
}

/** Arranged so that each condition is a rectangle at the top left: 1 × 10 and 3 × 9. */
const PEOPLE = cross(range(SIDE_COUNT), range(SIDE_COUNT), (row, column) => ({
  row,
  column,
  isAllergic: row === 0,
  isPositive: row < 3 && column < 9,
}));

const TRAIT_GROUPS = cross([true, false], [true, false], (isAllergic, isPositive) =>
  PEOPLE.filter(person => person.isAllergic === isAllergic && person.isPositive === isPositive),
);

const CONDITIONS: readonly Condition[] = [
  {
    label: 'Everyone',
    matches: () => true,
    eventName: 'allergic',
    eventTrait: 'isAllergic',
    describeCounts: (count, total) => `Of all ${total} people, ${count} are allergic.`,
  },
  {
    label: 'Allergic',
    matches: traits => traits.isAllergic,
    eventName: 'positive given allergic',
    eventTrait: 'isPositive',
    describeCounts: (count, total) => `Of the ${total} who are allergic, ${count} tested positive.`,
  },
  {
    label: 'Tested positive',
    matches: traits => traits.isPositive,
    eventName: 'allergic given positive',
    eventTrait: 'isAllergic',
    describeCounts: (count, total) =>
      `Of the ${total} who tested positive, only ${count} are allergic.`,
  },
];

const LEGEND_ENTRIES = [
  { label: 'Allergic', isAllergic: true, isPositive: false },
  { label: 'Not allergic', isAllergic: false, isPositive: false },
  { label: 'Positive', isAllergic: false, isPositive: true },
];

export function ConditionDotsVisual(): ReactElement {
  const styles = useStyles();
  const [condition, setCondition] = useState(CONDITIONS[0]);
  const people = PEOPLE.filter(condition.matches);
  const eventCount = people.filter(person => person[condition.eventTrait]).length;
  const summary = condition.describeCounts(eventCount, people.length);
  const formulaLines = [
    `P(${condition.eventName})`,
    `  = ${formatResult([], createRatio(eventCount, people.length))}`,
  ];
  const lastPerson = people[people.length - 1];

  return (
    <VisualFrame readout={<FormulaBlock lines={formulaLines} />} summary={summary}>
      <AccessibleImage description={`One dot for each person. ${summary}`} style={styles.diagram}>
        <View style={styles.grid}>
          <ConditionOutline rowCount={lastPerson.row + 1} columnCount={lastPerson.column + 1} />
          {TRAIT_GROUPS.map((group, groupIndex) => (
            <Fade
              key={groupIndex}
              isVisible={group.every(condition.matches)}
              hiddenOpacity={0.16}
              style={StyleSheet.absoluteFill}
            >
              <Svg width={GRID_SIZE} height={GRID_SIZE}>
                {group.map((person, index) => (
                  <PersonDot key={index} {...person} />
                ))}
              </Svg>
            </Fade>
          ))}
        </View>
        <View style={styles.legend}>
          {LEGEND_ENTRIES.map(({ label, ...traits }) => (
            <View key={label} style={styles.legendEntry}>
              <Svg width={18} height={18} viewBox={`0 0 ${CELL_SIZE} ${CELL_SIZE}`}>
                <PersonDot {...traits} row={0} column={0} />
              </Svg>
              <ChartLabel>{label}</ChartLabel>
            </View>
          ))}
        </View>
      </AccessibleImage>
      <SegmentedControl
        label="People to keep"
        options={CONDITIONS.map(value => ({ value, label: value.label }))}
        selectedValue={condition}
        onSelect={setCondition}
      />
    </VisualFrame>
  );
}

function PersonDot({ row, column, isAllergic, isPositive }: (typeof PEOPLE)[number]): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${(column + 0.5) * CELL_SIZE} ${(row + 0.5) * CELL_SIZE})`}>
      <Circle
        r={8.5}
        fill={isAllergic ? OBJECT_COLORS.red : colors.surfaceMuted}
        stroke={isAllergic ? OBJECT_COLORS.red : colors.borderStrong}
      />
      {isPositive && (
        <Path
          d="M-4 0H4M0-4V4"
          stroke={isAllergic ? OBJECT_COLORS.white : colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}

interface ConditionOutlineProps {
  rowCount: number;
  columnCount: number;
}

function ConditionOutline({ rowCount, columnCount }: ConditionOutlineProps): ReactElement {
  const styles = useStyles();
  const width = useAnimatedNumber(columnCount * CELL_SIZE, { initialValue: GRID_SIZE });
  const height = useAnimatedNumber(rowCount * CELL_SIZE, { initialValue: GRID_SIZE });
  const sizeStyle = useAnimatedStyle(() => ({
    width: width.get() + 2 * OUTLINE_OFFSET,
    height: height.get() + 2 * OUTLINE_OFFSET,
  }));
  return <Animated.View style={[styles.outline, sizeStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  diagram: { alignItems: 'center', gap: SPACING.sm },
  grid: { width: GRID_SIZE, height: GRID_SIZE },
  outline: {
    margin: -OUTLINE_OFFSET,
    borderWidth: 2,
    borderRadius: CELL_SIZE / 2 + OUTLINE_OFFSET,
    borderColor: colors.primary,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
