import { GRADES, SEVERITIES, t, type Severity } from '@hei/shared';
import type { Option } from '../../components';

export const GRADE_OPTIONS = GRADES.map((value) => ({ value, label: t(`terms.grade.${value}`) }));

const SEVERITY_TONES = { low: 'neutral', medium: 'warning', high: 'fail' } as const;

export const SEVERITY_OPTIONS: Option<Severity>[] = SEVERITIES.map((value) => ({
  value,
  label: t(`terms.severity.${value}`),
  tone: SEVERITY_TONES[value],
}));
