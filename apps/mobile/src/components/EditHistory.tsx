import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listEdits, type EditSummary } from '@hei/register';
import { authorAndSender, formatInstant, type Envelope } from '@hei/shared';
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
  const lastEditor = authorAndSender(record.updatedBy, record.editSentBy);
  return (
    <QueryView query={query}>
      {(edits) => (
        <ShortList>
          {[
            // Another program can send an edit with no revision, which must not hide who sent it.
            ...(record.editSentBy && !edits.some(({ by }) => by === lastEditor)
              ? [
                  <Entry key="last" at={record.updatedAt} by={lastEditor}>
                    <Text variant="strong">{t('roles.lastChanged')}</Text>
                  </Entry>,
                ]
              : []),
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
            <Entry key="added" at={record.createdAt} by={authorAndSender(record.createdBy, record.sentBy)}>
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
