import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstant, t, type ListedDevice, type ListedPerson } from '@hei/shared';
import { Badge, Button, Card, Row, RowsCard, Stack, Text } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE, TARGET } from '../../theme';

interface Props {
  people: ListedPerson[];
  ownId: string | undefined;
  onToggle(person: ListedPerson): void;
}

type PersonProps = Omit<Props, 'people'> & { person: ListedPerson };

const COLUMN_WIDTHS = { name: 3, role: 2, devices: 4, lastSync: 2, access: 1.5 };
const COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];

const lastSyncText = (at: string | undefined): string =>
  at ? t('sync.lastSyncAt', { time: formatInstant(at) }) : t('sync.neverSynced');

function Devices({ devices }: { devices: ListedDevice[] }): ReactElement {
  if (devices.length === 0) return <Text tone="secondary">{t('people.noDevices')}</Text>;
  return (
    <Stack gap="sm">
      {devices.map(({ id, name, signedIn, lastSyncAt }) => (
        <View key={id}>
          <Text>{name ?? t('people.unnamedDevice')}</Text>
          <Text variant="caption" tone="secondary">
            {t(signedIn ? 'people.signedIn' : 'people.signedOut')} · {lastSyncText(lastSyncAt)}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

function cellsOf({ person, ownId, onToggle }: PersonProps): Record<(typeof COLUMNS)[number], ReactElement | false> {
  const { id, name, role, revoked, devices, lastSyncAt } = person;
  const action = t(revoked ? 'people.restore.action' : 'people.revoke.action');
  return {
    name: <Text variant="strong">{id === ownId ? t('people.you', { name }) : name}</Text>,
    role: (
      <Row gap="xs">
        <Badge tone={role ? 'primary' : 'neutral'} label={role ? t(`roles.name.${role}`) : t('people.noRole')} />
        {revoked && <Badge tone="fail" label={t('people.revoked')} />}
      </Row>
    ),
    devices: <Devices devices={devices} />,
    lastSync: <Text>{lastSyncAt ? formatInstant(lastSyncAt) : t('sync.never')}</Text>,
    access: id !== ownId && (
      <Button
        variant="outlined"
        tone={revoked ? 'primary' : 'fail'}
        label={action}
        aria-label={`${action}: ${name}`}
        testID={revoked ? 'restore-person' : 'revoke-person'}
        onPress={() => onToggle(person)}
      />
    ),
  };
}

function Person(props: PersonProps): ReactElement {
  const cells = cellsOf(props);
  if (!useIsWide()) {
    return (
      <Card testID="person">
        <Stack gap="xs">
          {cells.name}
          {cells.role}
        </Stack>
        {cells.devices}
        {cells.access}
      </Card>
    );
  }
  return (
    <View style={styles.row} testID="person">
      {COLUMNS.map((column) => (
        <View key={column} style={{ flex: COLUMN_WIDTHS[column] }}>
          {cells[column]}
        </View>
      ))}
    </View>
  );
}

export function PeopleList({ people, ...props }: Props): ReactElement {
  const rows = people.map((person) => <Person key={person.id} person={person} {...props} />);
  if (!useIsWide()) return <>{rows}</>;
  return (
    <RowsCard>
      <View style={styles.row}>
        {COLUMNS.map((column) => (
          <Text key={column} variant="caption" tone="secondary" style={{ flex: COLUMN_WIDTHS[column] }}>
            {t(`people.column.${column}`)}
          </Text>
        ))}
      </View>
      {rows}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, minHeight: TARGET, paddingVertical: SPACE.md },
});
