import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAuthor } from '@hei/register';
import { LinkRow, NameDialog } from '../../components';
import { useMode } from '../../hooks/useMode';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

/** In Synchronised mode the name is the signed-in person's, and cannot be changed here. */
export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const isOwn = useMode().mode !== 'sync';
  const { data: name } = useRegisterQuery(getAuthor);
  const [isEditing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  return (
    <>
      <LinkRow
        icon="person-outline"
        title={t(isOwn ? 'settings.name' : 'settings.signedInAs')}
        subtitle={name === '' ? t('settings.noName') : name}
        testID="settings-name"
        onPress={isOwn ? () => setEditing(true) : undefined}
      />
      {isEditing && (
        <NameDialog
          title={t('inspection.form.changeName')}
          name={name ?? ''}
          saveLabel={t('common.save')}
          onSaved={close}
          onDismiss={close}
        />
      )}
    </>
  );
}
