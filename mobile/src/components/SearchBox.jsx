import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, corners, space, TOUCH, type } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

const PAUSE_MS = 150;

/** Calls `onSearch` once typing pauses. The text stays here, so a keystroke redraws no list. */
export function SearchBox({ label, onSearch, initial = '' }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [isFocused, setIsFocused] = useState(false);
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Row style={[styles.box, isFocused && styles.focused]}>
      <Icon name="magnify" color={colors.accent} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={text}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text ? (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => setText('')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.md,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentStrong },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingVertical: 0,
  },
});
