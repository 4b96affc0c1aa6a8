import {
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Screen } from '../layout/Screen';
import { Reveal } from '../motion/Reveal';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';

/** How much of the content above a revealed section stays in view. */
const SCROLL_MARGIN = 120;

const ScrollToContext = createContext<(y: number) => void>(() => {});

interface StepScreenProps {
  stepId: string;
  category: string;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One page of a lesson or a challenge. A new `stepId` fades in at the top and is announced. */
export function StepScreen({
  stepId,
  category,
  title,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollTo = useCallback((y: number) => scrollRef.current?.scrollTo({ y }), []);
  useAnnouncement(`${category}: ${title}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepId]);

  return (
    <Screen layout="enlargedText" footer={footer} scrollRef={scrollRef}>
      <Reveal key={stepId} style={styles.step}>
        <View style={styles.titles}>
          <AppText preset="captionStrong" color="primary">
            {category}
          </AppText>
          <AppText role="heading" preset="title">
            {title}
          </AppText>
        </View>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </Reveal>
    </Screen>
  );
}

interface RevealedSectionProps {
  scrollsIntoView: boolean;
  children: ReactNode;
}

/** Content that appears later in a step. No other view may lie between it and its StepScreen. */
export function RevealedSection({ scrollsIntoView, children }: RevealedSectionProps): ReactElement {
  const scrollTo = useContext(ScrollToContext);
  return (
    <View
      onLayout={({ nativeEvent }) => {
        if (scrollsIntoView) {
          scrollTo(Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN));
        }
      }}
    >
      <Reveal>{children}</Reveal>
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.md }, titles: { gap: SPACING.xs } });
