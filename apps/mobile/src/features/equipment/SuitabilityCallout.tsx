import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assessSuitability, type Area, type Equipment, type Rating } from '@hei/shared';
import { Callout } from '../../components';

const TONES = { suitable: 'pass', unsuitable: 'fail', unknown: 'warning' } as const;

interface Props {
  item: Rating & Pick<Equipment, 'eplInferred'>;
  area: Area | undefined;
  testID: string;
}

export function SuitabilityCallout({ item, area, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, reasons } = assessSuitability(item, area);
  const findings = area && status === 'suitable' ? [t('suitability.meets', { zone: area.zone })] : reasons;
  const message = [...findings, ...(item.eplInferred ? [t('suitability.inferred')] : [])].join(' ');
  return <Callout tone={TONES[status]} title={t(`suitability.title.${status}`)} message={message} testID={testID} />;
}
