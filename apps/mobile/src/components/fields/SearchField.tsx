import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '@hei/shared';
import { SPACE, TARGET, TYPE, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useControlStyle } from './Field';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
  onFocus?(): void;
  autoFocus?: boolean;
  testID?: string;
}

export function SearchField({ label, value, onChange, onFocus, autoFocus, testID = 'search' }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { paddingHorizontal, ...box } = useControlStyle({});
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        testID={testID}
        style={[box as object, styles.input, value !== '' && styles.clearable, { color: colors.text }]}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: { ...TYPE.input, paddingLeft: 40, paddingRight: SPACE.md, paddingVertical: SPACE.sm },
  clearable: { paddingRight: TARGET },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
