import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@hei/shared';
import { useRefusedPress } from '../hooks/useCan';
import { SPACE, type Tone } from '../theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Badges. They sit opposite the title, or under it where there is no room. */
  children?: ReactNode;
  /** Without it the row only informs. */
  onPress?(): void;
  /** As on `Button`. */
  needs?: Action;
  testID?: string;
}

export function LinkRow({ title, subtitle, icon, tone, children, onPress, needs, testID }: Props): ReactElement {
  const refuse = useRefusedPress(needs);
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <Row gap="xs" style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </>
  );
  return onPress ? (
    <Tappable onPress={refuse ?? onPress} testID={testID} style={styles.row}>
      {content}
      <Icon name={refuse ? 'lock-closed-outline' : 'chevron-forward'} />
    </Tappable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  body: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
});
