import { createContext, useContext, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type CellRendererProps, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useCovered } from '../../hooks/useCovered';
import { useIsWide } from '../../hooks/useIsWide';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ARROWS_MOVE } from './arrow-keys';
import type { Option } from './Choices';
import { SearchField } from './SearchField';

const SEARCH_FROM = 12;
const MENU_HEIGHT = 420;
const MENU_WIDTH = 240;

interface Entry {
  label: string;
  position: number;
}

interface Menu {
  label: string;
  chosen: number;
  hasSearch: boolean;
  choose(position: number): void;
}

const MenuContext = createContext<Menu | undefined>(undefined);

/** Replaces the library's own row, which has no role for a screen reader. */
function OptionRow({ item, index, onLayout }: CellRendererProps<Entry>): ReactElement {
  const { colors } = useTheme();
  const menu = useContext(MenuContext);
  const isChosen = menu?.chosen === item.position;
  const row = useRef<View>(null);
  const menuLabel = menu?.label ?? '';
  useEffect(() => {
    // The library passes nothing on to its modal, which a browser would announce with no name.
    if (Platform.OS !== 'web') return;
    (row.current as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', menuLabel);
  }, [menuLabel]);
  const takesFocus = menu !== undefined && !menu.hasSearch && index === Math.max(0, menu.chosen);
  useEffect(() => {
    if (!takesFocus || Platform.OS !== 'web') return undefined;
    // After the modal has noted where to return the focus to.
    const frame = requestAnimationFrame(() => row.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [takesFocus]);
  return (
    <Tappable
      ref={row}
      role="radio"
      aria-checked={isChosen}
      onLayout={onLayout}
      onPress={() => menu?.choose(item.position)}
      style={[styles.option, isChosen && { backgroundColor: colors.primary.tint }]}
    >
      <Text style={styles.optionLabel}>{item.label}</Text>
      {isChosen && <Icon name="checkmark" tone="primary" />}
    </Tappable>
  );
}

function MenuSearch({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  function change(next: string): void {
    setText(next);
    onSearch(next);
  }
  return (
    <View style={styles.search}>
      <SearchField label={t('common.search')} value={text} onChange={change} testID="option-search" />
    </View>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
  /** Where in the window its control is. */
  anchor: { x: number; y: number };
}

/**
 * The open list of a dropdown, laid under the control that it belongs to. The library places, filters and dismisses
 * the list; its own control stays hidden, since a screen reader cannot tell that it is one.
 */
export function OptionMenu<Value>({ label, options, value, onChange, onClose, anchor }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const isWide = useIsWide();
  const hasSearch = options.length >= SEARCH_FROM;
  const dropdown = useRef<IDropdownRef>(null);
  const entries = useMemo(() => options.map((option, position) => ({ label: option.label, position })), [options]);
  const isCovered = useCovered();
  useEffect(() => (isCovered ? dropdown.current?.close() : dropdown.current?.open()), [isCovered]);

  function choose(position: number): void {
    onChange((options[position] as Option<Value>).value);
    onClose();
  }

  return (
    <MenuContext value={{ label, chosen: options.findIndex((option) => option.value === value), hasSearch, choose }}>
      <Dropdown
        ref={dropdown}
        data={entries}
        labelField="label"
        valueField="position"
        placeholder=""
        onChange={(entry: Entry) => choose(entry.position)}
        onBlur={onClose}
        mode={isWide ? 'auto' : 'modal'}
        dropdownPosition={isWide && anchor.y > window.height / 2 ? 'top' : 'bottom'}
        inverted={false}
        autoScroll={false}
        maxHeight={MENU_HEIGHT}
        search={hasSearch}
        renderInputSearch={(onSearch) => <MenuSearch onSearch={onSearch} />}
        renderRightIcon={() => null}
        backgroundColor={isWide ? undefined : colors.backdrop}
        flatListProps={{
          CellRendererComponent: OptionRow,
          // Enough to fill the window. A centred list that grew after opening would move under a quick finger.
          initialNumToRender: isWide ? SEARCH_FROM : Math.ceil(window.height / TARGET),
          role: 'radiogroup',
          'aria-label': label,
          testID: 'option-menu',
          ...ARROWS_MOVE,
        }}
        style={[StyleSheet.absoluteFill, hidden]}
        containerStyle={[
          styles.menu,
          { backgroundColor: colors.card, borderColor: colors.border },
          isWide
            ? { marginLeft: Math.min(0, window.width - SPACE.lg - MENU_WIDTH - anchor.x) }
            : { width: Math.min(window.width - 2 * SPACE.xl, 400), marginVertical: SPACE.xl },
        ]}
      />
    </MenuContext>
  );
}

// Only `visibility`, which phones lack, takes an element out of a browser's tab order and keeps its size.
const hidden = (Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0 }) as ViewStyle;

const styles = StyleSheet.create({
  menu: { minWidth: MENU_WIDTH, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    outlineOffset: -3,
  },
  optionLabel: { flex: 1 },
  search: { padding: SPACE.sm },
});
