import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { type ColorName, useColors } from '../theme/colors';
import { SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';

interface NoteProps {
  text: string;
  icon?: LucideIcon;
  color?: ColorName;
  preset?: 'caption' | 'label';
}

export function Note({
  text,
  icon: Icon = Info,
  color = 'textMuted',
  preset = 'caption',
}: NoteProps): ReactElement {
  const colors = useColors();
  const displayScale = useDisplayScale();
  return (
    <View style={styles.note}>
      <Icon size={17 * displayScale} color={colors[color]} />
      <AppText preset={preset} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
