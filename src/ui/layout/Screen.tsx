import {
  type ReactElement,
  type ReactNode,
  type Ref,
  createContext,
  useContext,
  useState,
} from 'react';
import { View, type ViewStyle, useWindowDimensions } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_TEXT_WIDTH, SPACING } from '../theme/dimensions';
import { DisplayScaleContext } from '../theme/displayScale';
import { useFontScale } from '../theme/fontScale';
import { useWindowClass } from './useWindowClass';

/** Space kept between the caret and the footer: the rest of the field and its message. */
const FIELD_MESSAGE_CLEARANCE = 64;
const MAX_CLEARANCE_WINDOW_SHARE = 0.1;
const KEYBOARD_AND_HEADER_HEIGHT = 400;
/** At the default font scale. */
const FIELD_AND_FOOTER_HEIGHT = 140;
/** A tablet wider than this enlarges its content, up to the layout's maxScale. */
const UNSCALED_TABLET_WIDTH = 840;
const LAYOUTS = {
  text: { maxWidth: MAX_TEXT_WIDTH, maxScale: 1 },
  enlargedText: { maxWidth: MAX_TEXT_WIDTH, maxScale: 1.25 },
  wide: { maxWidth: 1040, maxScale: 1 },
  presentation: { maxWidth: 1040, maxScale: 2 },
};

/** An app-wide banner, which every Screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  children: ReactNode;
  /** Stays above the bottom safe area, and above the keyboard unless it would cover the field. */
  footer?: ReactNode;
  /** `enlargedText` and `presentation` scale up on a tablet, for a class to read. */
  layout?: keyof typeof LAYOUTS;
  hasHeader?: boolean;
  /** Pass false when the child is a virtualized list. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  children,
  footer,
  layout = 'text',
  hasHeader = true,
  isScrollable = true,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { isTablet } = useWindowClass();
  const banner = useContext(ScreenBannerContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const { maxWidth, maxScale } = LAYOUTS[layout];
  const displayScale = isTablet ? clamp(width / UNSCALED_TABLET_WIDTH, 1, maxScale) : 1;
  const safeAreaStyle: ViewStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer || !isScrollable ? insets.bottom : 0,
  };
  const canRaiseFooter = height >= KEYBOARD_AND_HEADER_HEIGHT + FIELD_AND_FOOTER_HEIGHT * fontScale;
  const raisedFooterHeight = footer && canRaiseFooter ? footerHeight : 0;
  const fieldClearance = Math.min(
    FIELD_MESSAGE_CLEARANCE * fontScale,
    height * MAX_CLEARANCE_WINDOW_SHARE,
  );
  const columnStyle = [styles.column, { maxWidth: maxWidth * displayScale }];
  const scrollEndStyle = { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {banner ? <View style={[columnStyle, styles.banner]}>{banner}</View> : null}
      <DisplayScaleContext value={displayScale}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            // Lets a hardware keyboard scroll a screen that has no control.
            tabIndex={0}
            bottomOffset={raisedFooterHeight + fieldClearance}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[columnStyle, styles.content, scrollEndStyle]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[columnStyle, styles.fixedContent]}>{children}</View>
        )}
      </DisplayScaleContext>
      {footer ? (
        <KeyboardStickyView
          enabled={canRaiseFooter}
          offset={{ opened: insets.bottom }}
          style={styles.footer}
        >
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  banner: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  fixedContent: { flex: 1 },
  footer: { backgroundColor: colors.background },
  footerContent: {
    maxWidth: MAX_TEXT_WIDTH,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
