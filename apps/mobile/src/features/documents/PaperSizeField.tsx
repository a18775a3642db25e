import type { ReactElement } from 'react';
import { getPaperSize, PAPER_SIZES, setPaperSize } from '@hei/register';
import { t } from '@hei/shared';
import { ChoiceField } from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const OPTIONS = PAPER_SIZES.map((value) => ({ value, label: t(`documents.paper.${value}`) }));

export function PaperSizeField(): ReactElement {
  const { data: size } = useRegisterQuery(getPaperSize);
  const { run } = useCommand();
  return (
    <ChoiceField
      label={t('documents.paper.label')}
      options={OPTIONS}
      value={size}
      onChange={(next) => void run((register) => setPaperSize(register, next))}
      testID="paper-size"
    />
  );
}
