import { getCompliance, getHomeCounts, getTrend } from '@hei/register';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';

/** The database answers in turn. This puts the charts' figures first, so that they are drawn soonest and at once. */
export function PreloadCharts(): null {
  useRegisterQuery(getCompliance);
  useRegisterQuery(getTrend);
  useRegisterQuery(getHomeCounts);
  return null;
}
