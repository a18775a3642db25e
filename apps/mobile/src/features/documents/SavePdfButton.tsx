import type { ReactElement } from 'react';
import { documentOf, makePdf, type Describe, type DocumentKind } from '@hei/register';
import { t } from '@hei/shared';
import { usePhotoDownload } from '../../hooks/usePhotoDownload';
import { pdfSources } from './pdf-sources';
import { SaveDocumentButton, type SaveButtonProps } from './SaveDocumentButton';
import { useIsWide } from '../../hooks/useIsWide';

export function SaveDescribedPdfButton({
  describe,
  ...button
}: SaveButtonProps & { describe: Describe }): ReactElement {
  const download = usePhotoDownload();
  return (
    <SaveDocumentButton
      testID="save-pdf"
      {...button}
      make={async (register, job) => makePdf(register, describe, await pdfSources(download), job)}
    />
  );
}

/** Saves the document about one record. */
export function SavePdfButton({
  kind,
  id,
  ...button
}: SaveButtonProps & { kind: DocumentKind; id: string }): ReactElement {
  // On a phone it often shares a line with the screen's title.
  const label = t(useIsWide() ? 'documents.save' : 'documents.saveShort');
  return <SaveDescribedPdfButton label={label} {...button} describe={documentOf(kind, id)} />;
}
