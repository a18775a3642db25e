export { deferInspections, endDeferral, getDeferrals } from './deferrals';
