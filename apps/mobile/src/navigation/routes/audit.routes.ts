import type { ActivityFilter, ReviewFilter } from '@hei/register';
import { guarded } from '../../features/people/guarded';
import { ActivityScreen } from '../../screens/audit/ActivityScreen';
import { CertificateEditScreen } from '../../screens/audit/CertificateEditScreen';
import { CertificateScreen, CertificatesScreen } from '../../screens/audit/CertificateScreens';
import { CompetenceScreen } from '../../screens/audit/CompetenceScreen';
import { QualificationEditScreen } from '../../screens/audit/QualificationEditScreen';
import { ReviewsScreen } from '../../screens/audit/ReviewsScreen';
import type { Routes } from './route';

export type AuditParams = {
  Activity: ActivityFilter | undefined;
  Reviews: ReviewFilter | undefined;
  Competence: undefined;
  QualificationEdit: { qualificationId?: string; person?: string } | undefined;
  Certificates: undefined;
  Certificate: { certificateId: string };
  CertificateEdit: { certificateId?: string; number?: string } | undefined;
};

export const AUDIT_ROUTES: Routes<AuditParams> = {
  Activity: { screen: ActivityScreen, url: 'activity' },
  Reviews: { screen: ReviewsScreen, url: 'reviews' },
  Competence: { screen: CompetenceScreen, url: 'competence' },
  QualificationEdit: { screen: guarded('record-competence', QualificationEditScreen), url: 'competence/edit' },
  Certificates: { screen: CertificatesScreen, url: 'certificates' },
  Certificate: { screen: CertificateScreen, url: 'certificates/:certificateId' },
  CertificateEdit: { screen: guarded('edit-certificates', CertificateEditScreen), url: 'certificates/edit' },
};
