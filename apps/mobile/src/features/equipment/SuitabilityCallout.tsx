import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  assessSuitability,
  describeSuitability,
  type Area,
  type Equipment,
  type Rating,
  type Suitability,
} from '@hei/shared';
import { Button, Callout, Row } from '../../components';

// Green is kept for "in date, with nothing open", which a suitable item need not be.
const TONES = { suitable: 'primary', unsuitable: 'fail', unknown: 'warning' } as const;

interface Props {
  item: Rating & Pick<Equipment, 'eplInferred'>;
  area: Area | undefined;
  /** The register's own, for a stored item. A form's values are assessed here. */
  suitability?: Suitability;
  /** Offers a verdict, where one could change the result. */
  onAssess?(): void;
  testID: string;
}

export function SuitabilityCallout({ item, area, suitability, onAssess, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const assessed = suitability ?? assessSuitability(item, area);
  const { status, verdict } = assessed;
  const isOpenToVerdict = status === 'unknown' || (verdict ?? item.toAssess) !== undefined;
  return (
    <Callout tone={TONES[status]} {...describeSuitability(assessed, item, area)} testID={testID}>
      {onAssess && area && isOpenToVerdict && (
        <Row>
          <Button
            variant="outlined"
            label={t(verdict ? 'suitability.verdict.change' : 'suitability.verdict.record')}
            needs="give-verdict"
            testID="record-verdict"
            onPress={onAssess}
          />
        </Row>
      )}
    </Callout>
  );
}
