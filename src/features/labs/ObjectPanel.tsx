import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabType } from '../../experiments/labSetup';
import { LAB_APPEARANCES } from '../../ui/illustrations/labAppearances';
import { useColors } from '../../ui/theme/colors';
import { RADII, SPACING } from '../../ui/theme/dimensions';

const CARD_PADDING_OVERLAP = 10;

interface ObjectPanelProps {
  labType: LabType;
  children: ReactNode;
}

/** The tinted panel at the top of a Card, behind a lab's dice, cards or balls. */
export function ObjectPanel({ labType, children }: ObjectPanelProps): ReactElement {
  const backgroundColor = useColors()[LAB_APPEARANCES[labType].background];
  return <View style={[styles.panel, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -CARD_PADDING_OVERLAP,
    marginHorizontal: -CARD_PADDING_OVERLAP,
    paddingHorizontal: CARD_PADDING_OVERLAP,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md - 1,
  },
});
