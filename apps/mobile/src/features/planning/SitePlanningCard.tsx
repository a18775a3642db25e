import { DEFAULT_MINUTES, GRADES, t, type Site } from '@hei/shared';
import type { ReactElement } from 'react';
import { Card, Columns, Text, TextField } from '../../components';
import type { FieldBinding } from '../../hooks/useForm';

export const PLANNING_FIELDS = [
  'visualMinutes',
  'closeMinutes',
  'detailedMinutes',
  'crewHours',
] as const satisfies (keyof Site)[];

/** A site's minutes and crew, on its form. */
export function SitePlanningCard({
  field,
}: {
  field(name: (typeof PLANNING_FIELDS)[number]): FieldBinding<string>;
}): ReactElement {
  return (
    <Card title={t('plan.settings.title')}>
      <Text tone="secondary">{t('plan.settings.hint', DEFAULT_MINUTES)}</Text>
      <Columns minWidth={80}>
        {GRADES.map((grade) => (
          <TextField
            key={grade}
            inputMode="numeric"
            label={t(`terms.grade.${grade}`)}
            placeholder={String(DEFAULT_MINUTES[grade])}
            {...field(`${grade}Minutes`)}
          />
        ))}
      </Columns>
      <TextField
        optional
        inputMode="numeric"
        label={t('plan.settings.crewHours')}
        hint={t('plan.settings.crewHint')}
        {...field('crewHours')}
      />
    </Card>
  );
}
