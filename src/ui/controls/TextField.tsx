import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';
import { FieldError } from './FieldError';
import { TextBox, type TextBoxProps } from './TextBox';

/** A text box with its label above and its error below. */
export function TextField(props: TextBoxProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden preset="label" color="textMuted">
        {props.label}
      </AppText>
      <TextBox {...props} />
      <FieldError message={props.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
