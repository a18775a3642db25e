import { getCompliance, getTrend } from '@hei/register';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';

/** The charts wait for the counts. This asks for their figures meanwhile, so that all are drawn at once. */
export function PreloadCharts(): null {
  useRegisterQuery(getCompliance);
  useRegisterQuery(getTrend);
  return null;
}
