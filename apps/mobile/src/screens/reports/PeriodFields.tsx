import type { ReactElement } from 'react';
import { periodSchema, type Period } from '@hei/register';
import { t } from '@hei/shared';
import { Columns, DateField } from '../../components';

export interface PeriodProps {
  period: Partial<Period>;
  onChange(period: Partial<Period>): void;
}

export function PeriodFields({ period, onChange }: PeriodProps): ReactElement {
  const { error } = periodSchema.safeParse(period);
  return (
    <Columns minWidth={180}>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`reports.${end}`)}
          value={period[end]}
          error={error?.issues.find(({ path }) => path[0] === end)?.message}
          onChange={(day) => onChange({ ...period, [end]: day })}
          testID={`report-${end}`}
        />
      ))}
    </Columns>
  );
}
