import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportedInspection } from '@hei/register';
import { dotted, ListItem, Stack, TableHead, Text, zoneName } from '../../components';

const COLUMNS = { tagNo: 3, area: 3, result: 4 };

interface Props extends Pick<ReportedInspection, 'equipment' | 'area' | 'siteName'> {
  onPress(): void;
  /** What the report says of the item. */
  children: ReactNode;
}

export function ReportHead({ resultLabel }: { resultLabel: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TableHead
      columns={COLUMNS}
      labelOf={(column) => (column === 'result' ? resultLabel : t(`reports.column.${column}`))}
    />
  );
}

export function ReportRow({ equipment, area, siteName, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const cells = {
    tagNo: (
      <>
        <Text variant="strong">{equipment?.tagNo ?? t('common.notRecorded')}</Text>
        {!!equipment?.description && <Text numberOfLines={2}>{equipment.description}</Text>}
      </>
    ),
    area: (
      <Text variant="caption" tone="secondary">
        {dotted(siteName, area?.name, zoneName(area))}
      </Text>
    ),
    result: <Stack gap="xs">{children}</Stack>,
  };
  return (
    <ListItem columns={COLUMNS} cells={cells} onPress={onPress} testID="report-row">
      {cells.tagNo}
      <Stack gap="sm">
        {cells.area}
        {cells.result}
      </Stack>
    </ListItem>
  );
}
