import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { scaleTextStyle, useFontScale } from './font-scale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { textStyles } from './Text';
import { radius, space, TARGET_POINTS, usePalette } from './theme';

/** For the list under a search field: its rows stay in reach, and take the first tap, while the keyboard is open. */
export const UNDER_A_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  // A browser would drop the focus on any scroll, even one caused by the results changing.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} as const;

const MAX_SCALE_FOR_LABEL = 1.25;

interface Props {
  /** Also the placeholder, unless large text would cut it off. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onFocus, ...input }: Props) {
  const { well, ink, muted } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, { backgroundColor: well, borderColor: isFocused ? ink : well }]}>
      <Icon glyph={Search} colour="muted" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={useFontScale() > MAX_SCALE_FOR_LABEL ? 'Search' : label}
        placeholderTextColor={muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[scaleTextStyle(textStyles.body), styles.input, { color: ink }]}
      />
      {input.value !== '' && (
        <IconButton label="Clear search" glyph={X} colour="muted" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.l,
    marginVertical: space.s,
    paddingLeft: space.m,
    borderRadius: radius.m,
    borderWidth: 2,
  },
  // The field's border shows the focus, in place of a browser's ring round the text alone.
  input: { flex: 1, minWidth: 0, minHeight: TARGET_POINTS, outlineStyle: 'solid', outlineWidth: 0 },
});
