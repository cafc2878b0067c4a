import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SIZES, SPACING } from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';

type SearchFieldProps = { value: string; onChangeText: (text: string) => void };

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isScreenFocused = useIsFocused();
  const isEmpty = value === '';

  useEffect(() => {
    if (!isScreenFocused) inputRef.current?.blur();
    if (!isScreenFocused || !isEmpty) return;
    // An inactive tab is detached, and a native input cannot take focus until it is attached.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [isScreenFocused, isEmpty]);

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, !isEmpty && styles.inputWithButton]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {!isEmpty && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            color="secondaryText"
            size={20}
            accessibilityLabel={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  input: { paddingLeft: SIZES.touchTarget },
  inputWithButton: { paddingRight: SIZES.touchTarget },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
