import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';
import { useFontScale } from '../../ui/theme/fontScale';
import type { TextPreset } from '../../ui/theme/typography';

const MAX_HERO_LENGTH = 9;
const MAX_TITLE_LENGTH = 19;

/** The largest type in which `text` fits one line of a card on the narrowest phone. */
export function useAnswerPreset(text: string): TextPreset {
  const scaledLength = text.length * useFontScale();
  if (scaledLength <= MAX_HERO_LENGTH) {
    return 'hero';
  }
  return scaledLength <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}

interface StatisticProps {
  label: string;
  text: string;
  isMainAnswer?: boolean;
}

export function Statistic({ label, text, isMainAnswer = false }: StatisticProps): ReactElement {
  const mainPreset = useAnswerPreset(text);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.statistic}>
      <AppText preset="caption" color="textMuted">
        {label}
      </AppText>
      <AppText
        preset={isMainAnswer ? mainPreset : 'title'}
        color={isMainAnswer ? 'primary' : 'text'}
      >
        {text}
      </AppText>
    </View>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  statistic: { maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
});
