import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BALLS_PER_COLOR } from '../../../../experiments/labs/ballBag';
import { BALL_COLORS } from '../../../../experiments/labs/balls';
import { capitalizeText } from '../../../../experiments/wording';
import { Button } from '../../../../ui/controls/Button';
import { FieldError } from '../../../../ui/controls/FieldError';
import { Ball } from '../../../../ui/illustrations/Ball';
import { SPACING } from '../../../../ui/theme/dimensions';
import { getBallAppearance } from '../../../../ui/illustrations/objectAppearance';
import { CountField } from '../CountField';
import type { SetupValidation } from '../validateSetup';
import type { BallBagDraft } from './ballBagDraft';

interface BallGroupFieldsProps {
  groups: BallBagDraft['groups'];
  errors: SetupValidation['errors'];
  onChange: (groups: BallBagDraft['groups']) => void;
}

export function BallGroupFields({ groups, errors, onChange }: BallGroupFieldsProps): ReactElement {
  const unusedColor = BALL_COLORS.find(color => groups.every(group => group.color !== color));
  return (
    <View style={styles.fields}>
      {groups.map(({ color, countText }, index) => (
        <CountField
          key={color}
          label={capitalizeText(color)}
          accessibleName={`${capitalizeText(color)} balls`}
          leading={<Ball {...getBallAppearance(color)} size={26} />}
          text={countText}
          onChangeText={text =>
            onChange(
              groups.map(group => (group.color === color ? { color, countText: text } : group)),
            )
          }
          minValue={0}
          maxValue={MAX_BALLS_PER_COLOR}
          errorMessage={errors[`balls.${index}.count`]}
        />
      ))}
      <FieldError message={errors.balls} />
      <View style={styles.actions}>
        {unusedColor && (
          <Button
            label="Add a colour"
            variant="link"
            icon={Plus}
            onPress={() => onChange([...groups, { color: unusedColor, countText: '1' }])}
          />
        )}
        {groups.length > 1 && (
          <View style={styles.endAction}>
            <Button
              label={`Remove ${groups[groups.length - 1].color}`}
              variant="link"
              onPress={() => onChange(groups.slice(0, -1))}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  endAction: { marginLeft: 'auto' },
});
