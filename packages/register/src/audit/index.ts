export * from './activity';
export * from './attachments';
export * from './bring-back';
export {
  addCertificate,
  deleteCertificate,
  getCertificate,
  getItemCertificates,
  listCertificates,
  updateCertificate,
} from './certificates';
export * from './competence';
export * from './decisions';
export type { LogLine } from './log-lines';
export * from './reviews';
