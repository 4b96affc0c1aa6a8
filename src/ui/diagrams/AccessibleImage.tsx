import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface AccessibleImageProps extends ViewProps {
  /** The text equivalent, with the drawing's numbers. */
  description: string;
}

/** Presents its children to a screen reader as one image. */
export function AccessibleImage({ description, ...viewProps }: AccessibleImageProps): ReactElement {
  return <View accessible role="img" aria-label={description} {...viewProps} />;
}
