import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Experiment } from '../../../experiments/experiment';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { SPACING } from '../../../ui/theme/dimensions';
import { splitFormula } from './splitFormula';

export function WorkingCard({ experiment }: { experiment: Experiment }): ReactElement {
  return (
    <Card title="How the theoretical value is calculated">
      {experiment.describeWorking().map(({ explanation, formula }, index) => (
        <View key={index} style={styles.step}>
          <AppText>{explanation}</AppText>
          <FormulaBlock lines={splitFormula(formula)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.sm } });
