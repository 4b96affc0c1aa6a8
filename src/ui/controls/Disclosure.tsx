import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/dimensions';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  children: ReactNode;
}

/** A link that expands and collapses its children. It starts collapsed. */
export function Disclosure({ label, children }: DisclosureProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText preset="label" color="primary" style={styles.label}>
          {label}
        </AppText>
        <Chevron size={18} color={colors.primary} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
