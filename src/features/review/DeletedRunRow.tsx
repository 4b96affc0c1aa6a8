import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { Button } from '../../ui/controls/Button';
import { AppText } from '../../ui/text/AppText';
import { useColors } from '../../ui/theme/colors';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/dimensions';
import { THUMBNAIL_SIZE } from './RunRow';

interface DeletedRunRowProps {
  run: ExperimentRun;
  onRestore: (run: ExperimentRun) => void;
}

/**
 * Holds a deleted run's position in the list and leaves the area of its Delete button empty, so
 * that the second tap of a double tap neither deletes the next run nor undoes this deletion.
 */
export function DeletedRunRow({ run, onRestore }: DeletedRunRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.emptyThumbnail}>
        <Trash size={18} color={colors.textMuted} />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText preset="bodyStrong" color="textMuted">
            Run deleted
          </AppText>
          <AppText preset="caption" color="textMuted">
            {run.config.eventLabel}
          </AppText>
        </View>
        <Button
          label="Undo"
          aria-label={`Undo deleting ${run.config.eventLabel}`}
          variant="link"
          icon={Undo}
          onPress={() => onRestore(run)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: MIN_TOUCH_SIZE,
  },
  emptyThumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.sm,
    borderColor: colors.borderStrong,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
}));
