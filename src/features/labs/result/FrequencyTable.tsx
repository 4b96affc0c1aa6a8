import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/text/AppText';
import type { ColorName } from '../../../ui/theme/colors';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';

export interface FrequencyRow {
  label: string;
  valueLabel: string;
  /** The expected count, unless it is hidden. */
  markLabel?: string;
  isHighlighted: boolean;
}

export function FrequencyTable({ rows }: { rows: readonly FrequencyRow[] }): ReactElement {
  const expectedHeading = rows[0].markLabel === undefined ? undefined : 'Expected';
  return (
    <View>
      <TableRow cells={['Outcome', 'Observed', expectedHeading]} color="textMuted" />
      {rows.map(({ label, valueLabel, markLabel, isHighlighted }, index) => (
        <TableRow
          key={index}
          cells={[label, valueLabel, markLabel]}
          color={isHighlighted ? 'observed' : 'text'}
        />
      ))}
    </View>
  );
}

interface TableRowProps {
  cells: readonly (string | undefined)[];
  color: ColorName;
}

function TableRow({ cells, color }: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {cells
        .filter(text => text !== undefined)
        .map((text, index) => (
          <AppText
            key={index}
            preset="label"
            color={color}
            align={index === 0 ? 'left' : 'right'}
            style={index === 1 ? styles.narrowCell : styles.cell}
          >
            {text}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  cell: { flex: 3 },
  narrowCell: { flex: 2 },
}));
