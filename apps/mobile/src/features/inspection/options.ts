import { GRADES, SEVERITIES, t } from '@hei/shared';

export const GRADE_OPTIONS = GRADES.map((value) => ({ value, label: t(`terms.grade.${value}`) }));
export const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: t(`terms.severity.${value}`) }));
