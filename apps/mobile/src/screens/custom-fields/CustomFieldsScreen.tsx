import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCustomFields } from '@hei/register';
import type { CustomField } from '@hei/shared';
import { Button, dotted, EmptyState, LinkRow, QueryView, RowsCard, Screen, type IconName } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

const ICONS: Record<CustomField['kind'], IconName> = {
  text: 'text-outline',
  number: 'calculator-outline',
  date: 'calendar-outline',
  choice: 'list-outline',
};

export function CustomFieldsScreen({ navigation }: RouteProps<'CustomFields'>): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterQuery(listCustomFields);
  return (
    <Screen
      title={t('customFields.title')}
      testID="custom-fields-screen"
      actions={
        <Button
          variant="pill"
          icon="add"
          label={t('customFields.add')}
          needs="customise-register"
          testID="add-custom-field"
          onPress={() => navigation.navigate('CustomFieldEdit')}
        />
      }
    >
      <QueryView query={query}>
        {(fields) =>
          fields.length === 0 ? (
            <EmptyState
              icon="options-outline"
              title={t('customFields.empty.title')}
              message={t('customFields.empty.message')}
            />
          ) : (
            <RowsCard>
              {fields.map(({ id, name, kind, options = [] }) => (
                <LinkRow
                  key={id}
                  icon={ICONS[kind]}
                  title={name}
                  subtitle={dotted(
                    t(`customFields.kind.${kind}`),
                    kind === 'choice' ? t('customFields.options', { count: options.length }) : undefined,
                  )}
                  needs="customise-register"
                  testID="custom-field-row"
                  onPress={() => navigation.navigate('CustomFieldEdit', { fieldId: id })}
                />
              ))}
            </RowsCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
