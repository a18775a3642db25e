import { DEFAULT_FIX_DAYS, t, type Severity } from '@hei/shared';
import type { ReactElement } from 'react';
import { Card, Columns, Text, TextField } from '../../components';
import type { FieldBinding } from '../../hooks/useForm';

type Name = `${Severity}FixDays`;

const WORST_FIRST = ['high', 'medium', 'low'] as const;

export const FIX_DAYS_FIELDS = WORST_FIRST.map((severity): Name => `${severity}FixDays`);

/** A site's own periods, on its form. */
export function FixDaysCard({ field }: { field(name: Name): FieldBinding<string> }): ReactElement {
  return (
    <Card title={t('faults.periods.title')}>
      <Text tone="secondary">{t('faults.periods.hint', DEFAULT_FIX_DAYS)}</Text>
      <Columns minWidth={80}>
        {WORST_FIRST.map((severity) => (
          <TextField
            key={severity}
            inputMode="numeric"
            label={t(`terms.severity.${severity}`)}
            placeholder={String(DEFAULT_FIX_DAYS[severity])}
            {...field(`${severity}FixDays`)}
          />
        ))}
      </Columns>
    </Card>
  );
}
