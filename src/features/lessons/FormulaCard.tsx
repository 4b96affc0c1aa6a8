import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../ui/layout/ListCard';
import { AppText } from '../../ui/text/AppText';
import { FormulaBlock } from '../../ui/text/FormulaBlock';
import { SPACING } from '../../ui/theme/dimensions';

interface FormulaCardProps {
  lines: readonly string[];
  symbols: readonly { symbol: string; meaning: string }[];
}

export function FormulaCard({ lines, symbols }: FormulaCardProps): ReactElement {
  return (
    <>
      <FormulaBlock lines={lines} />
      <ListCard>
        {symbols.map(({ symbol, meaning }) => (
          <View key={symbol} accessible style={styles.symbol}>
            <AppText preset="formula" color="primary">
              {symbol}
            </AppText>
            <AppText color="textMuted">{meaning}</AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ symbol: { paddingVertical: SPACING.md } });
