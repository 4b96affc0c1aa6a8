import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Touchable } from '../controls/Touchable';
import { Die } from '../illustrations/Die';
import { Grid } from '../layout/Grid';
import { Fade } from '../motion/Fade';
import { useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/dimensions';

const FACES = [1, 2, 3, 4, 5, 6] as const;

type DieFace = (typeof FACES)[number];

interface DieFacePickerProps {
  selectedFaces: readonly number[];
  /** Receives the selection in ascending order. It can be empty. */
  onChange: (faces: DieFace[]) => void;
  dieSize?: number;
}

export function DieFacePicker({
  selectedFaces,
  onChange,
  dieSize = 52,
}: DieFacePickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  function toggleFace(toggledFace: DieFace): void {
    onChange(
      FACES.filter(face =>
        face === toggledFace ? !selectedFaces.includes(face) : selectedFaces.includes(face),
      ),
    );
  }

  return (
    <Grid columnCount={3} gap={SPACING.sm}>
      {FACES.map(face => {
        const isSelected = selectedFaces.includes(face);
        return (
          <Touchable
            key={face}
            role="checkbox"
            aria-label={`Face ${face}`}
            aria-checked={isSelected}
            onPress={() => toggleFace(face)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Fade isVisible={isSelected} hiddenOpacity={0.9} hiddenScale={0.84}>
              <Die face={face} size={dieSize} color={isSelected ? 'indigo' : 'white'} />
            </Fade>
            <Fade isVisible={isSelected} hiddenScale={0.4} style={styles.checkMark}>
              <Check size={12} strokeWidth={3.5} color={colors.onPrimary} />
            </Fade>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.md,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
