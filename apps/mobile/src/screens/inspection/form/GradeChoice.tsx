import type { InspectionFormData } from '@hei/register';
import { isAtLeast, type Grade } from '@hei/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Choices } from '../../../components';
import { GRADE_OPTIONS } from '../../../features/inspection/options';

interface Props {
  grade: Grade;
  dueGrade: Grade;
  isPick: boolean;
  pack: InspectionFormData['pack'];
  onChange(changed: { grade: Grade }): void;
}

export const GradeChoice = memo(function GradeChoice({ grade, dueGrade, isPick, pack, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const due = t(`terms.grade.${dueGrade}`);
  const counts = isAtLeast(grade, dueGrade);
  const warning = t('inspection.form.lower', { due, grade: t(`terms.grade.${grade}`) });
  return (
    <>
      <Choices
        label={t('inspection.form.grade')}
        options={GRADE_OPTIONS}
        value={grade}
        testID="grade"
        onChange={(chosen) => onChange({ grade: chosen })}
      />
      {pack && <Callout message={t('packs.asksGrade', { name: pack.name, grade: t(`terms.grade.${pack.grade}`) })} />}
      {!counts && (
        <Callout
          alert
          tone="warning"
          title={t('inspection.form.lowerTitle')}
          message={isPick ? `${warning} ${t('inspection.form.lowerPick')}` : warning}
          testID="lower-grade"
        />
      )}
    </>
  );
});
