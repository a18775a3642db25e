import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listEdits, type EditSummary } from '@hei/register';
import { formatInstant, type Envelope } from '@hei/shared';
import { useRegisterQuery } from '../hooks/useRegisterQuery';
import { SPACE } from '../theme';
import { RowsCard } from './Card';
import { ShortList } from './ShortList';
import { QueryView } from './States';
import { Text } from './Text';

interface Props {
  record: Envelope;
}

function Entry({
  at,
  by,
  source,
  children,
}: Pick<EditSummary, 'at' | 'by' | 'source'> & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" tone="secondary">
        {t(source ? 'equipment.edits.importStamp' : 'equipment.edits.stamp', {
          at: formatInstant(at),
          by: by || t('equipment.edits.unnamed'),
        })}
      </Text>
    </View>
  );
}

/** Who changed a record and when, with the old and new values, back to its creation. */
export function EditList({ record }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterQuery(listEdits, record.id);
  return (
    <QueryView query={query}>
      {(edits) => (
        <ShortList>
          {[
            ...edits.map(({ id, at, by, changes, reason, source }) => (
              <Entry key={id} at={at} by={by} source={source}>
                {changes.map(({ label, from, to, lost }) => (
                  <View key={label}>
                    <Text>
                      <Text variant="strong">{label}</Text> {t('equipment.edits.change', { from, to })}
                    </Text>
                    {lost && (
                      <Text variant="label" tone="warning" testID="edit-lost">
                        {t(`conflicts.lost.${lost}`)}
                      </Text>
                    )}
                  </View>
                ))}
                {reason && <Text testID="edit-reason">{t('reasons.kept', { reason })}</Text>}
              </Entry>
            )),
            <Entry key="added" at={record.createdAt} by={record.createdBy}>
              <Text variant="strong">{t('equipment.edits.added')}</Text>
            </Entry>,
          ]}
        </ShortList>
      )}
    </QueryView>
  );
}

export function EditHistory({ record }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard title={t('equipment.edits.title')} testID="edit-history">
      <EditList record={record} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({ entry: { gap: 2, paddingVertical: SPACE.md } });
