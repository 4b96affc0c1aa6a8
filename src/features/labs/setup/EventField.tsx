import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../ui/controls/FieldError';
import { Touchable } from '../../../ui/controls/Touchable';
import { Banner } from '../../../ui/feedback/Banner';
import { AppText } from '../../../ui/text/AppText';
import { useColors } from '../../../ui/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/dimensions';
import { describeCertainty } from '../theoreticalText';
import type { SetupValidation } from './validateSetup';

interface EventFieldProps {
  lab: SetupValidation['lab'];
  errorMessage?: string;
  /** The controls that edit the event. The row expands to show them. */
  children?: ReactNode;
}

/** Names the event, and says when it is impossible or certain. */
export function EventField({ lab, errorMessage, children }: EventFieldProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const eventLabel = lab?.experiment.eventLabel ?? 'Not ready yet';
  const certaintyMessage = lab && describeCertainty(lab.theoretical);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  // An error opens the controls that fix it, and they stay open afterwards.
  if (errorMessage !== undefined && !isExpanded) {
    setIsExpanded(true);
  }

  const labels = (
    <>
      <AppText preset="bodyStrong">Event</AppText>
      <AppText
        preset="bodyStrong"
        color={children ? 'primary' : 'textMuted'}
        align="right"
        style={styles.eventLabel}
      >
        {eventLabel}
      </AppText>
    </>
  );

  return (
    <>
      {children ? (
        <Touchable
          aria-label={`Event: ${eventLabel}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.row, styles.toggle]}
        >
          {labels}
          <Chevron size={20} color={colors.textMuted} />
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {labels}
        </View>
      )}
      {isExpanded && children}
      <FieldError message={errorMessage} />
      {certaintyMessage ? <Banner tone="info" message={certaintyMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toggle: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.sm },
  eventLabel: { flex: 1 },
});
