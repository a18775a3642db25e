import type { ReactElement } from 'react';
import { addLoosePhoto, updateSite } from '@hei/register';
import { t, type Site } from '@hei/shared';
import { Button, Card, Row, Text } from '../../components';
import { useCan } from '../../hooks/useCan';
import { useCommand } from '../../hooks/useCommand';
import { photoStore } from '../../platform/photos';
import { pickJpeg } from '../../platform/pick-jpeg';
import { Photo } from '../photos/Photo';

/** A change is saved at once. */
export function SiteLogo({ site: { id, logo } }: { site: Site }): ReactElement | null {
  const { run, pending } = useCommand();
  if (!useCan('edit-places')) return null;
  const choose = (): unknown =>
    run(async (register) => {
      const jpeg = await pickJpeg();
      if (jpeg) await updateSite(register, id, { logo: await addLoosePhoto(register, photoStore, jpeg) });
    });
  return (
    <Card testID="site-logo">
      <Row gap="md">
        {logo && <Photo hash={logo} whole />}
        <Button
          variant="outlined"
          icon="image-outline"
          label={t(logo ? 'documents.logo.replace' : 'documents.logo.add')}
          busy={pending}
          testID="choose-logo"
          onPress={choose}
        />
        {logo && (
          <Button
            variant="plain"
            label={t('documents.logo.remove')}
            testID="remove-logo"
            onPress={() => run((register) => updateSite(register, id, { logo: undefined }))}
          />
        )}
      </Row>
      <Text variant="caption" tone="secondary">
        {t('documents.logo.hint')}
      </Text>
    </Card>
  );
}
