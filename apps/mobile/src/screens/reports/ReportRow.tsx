import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportedInspection } from '@hei/register';
import { Card, Columns, dotted, Stack, Text, zoneName } from '../../components';

interface Props extends Pick<ReportedInspection, 'equipment' | 'area' | 'siteName'> {
  onPress(): void;
  /** What the report says of the item. */
  children: ReactNode;
}

export function ReportRow({ equipment, area, siteName, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} testID="report-row">
      <Columns>
        <Stack gap="xs">
          <Text variant="heading">{equipment?.tagNo ?? t('common.notRecorded')}</Text>
          {!!equipment?.description && <Text numberOfLines={2}>{equipment.description}</Text>}
          <Text variant="caption" tone="secondary">
            {dotted(siteName, area?.name, zoneName(area))}
          </Text>
        </Stack>
        <Stack gap="sm">{children}</Stack>
      </Columns>
    </Card>
  );
}
