import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../ui/controls/IconButton';
import { useColors } from '../../ui/theme/colors';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../ui/theme/dimensions';
import { MAX_FONT_SCALE } from '../../ui/theme/fontScale';
import { FONTS } from '../../ui/theme/typography';

const MAX_QUERY_LENGTH = 60;
const LABEL = 'Search terms';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        aria-label={LABEL}
        placeholder={LABEL}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={CircleX} aria-label="Clear search" onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.sm,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
