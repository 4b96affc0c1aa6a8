import { Children, type ReactElement, type ReactNode } from 'react';
import { MAX_NUMBER_TEXT_LENGTH } from '../../format/parseNumber';
import type { TextBoxProps } from '../../ui/controls/TextBox';
import { TextField } from '../../ui/controls/TextField';
import { Grid } from '../../ui/layout/Grid';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';

export const PROBABILITY_HINT = 'Type a decimal, a fraction or a percentage.';

export function NumberField(props: Omit<TextBoxProps, 'maxLength'>): ReactElement {
  return <TextField {...props} maxLength={MAX_NUMBER_TEXT_LENGTH} />;
}

/** Two fields to a row, or one with large text. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useWindowClass();
  const isSingleField = Children.toArray(children).length === 1;
  return <Grid columnCount={hasLargeText || isSingleField ? 1 : 2}>{children}</Grid>;
}

export function FieldHint({ text }: { text: string }): ReactElement {
  return (
    <AppText preset="caption" color="textMuted">
      {text}
    </AppText>
  );
}
