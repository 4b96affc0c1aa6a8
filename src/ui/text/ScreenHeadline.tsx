import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface ScreenHeadlineProps {
  title: string;
  subtitle: string;
}

export function ScreenHeadline({ title, subtitle }: ScreenHeadlineProps): ReactElement {
  return (
    <View>
      <AppText role="heading" preset="title">
        {title}
      </AppText>
      <AppText preset="caption" color="textMuted">
        {subtitle}
      </AppText>
    </View>
  );
}
