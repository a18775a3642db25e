import type { LotReview, SiteSummary } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, DropdownField, Text, TextField } from '../../../components';
import type { Form } from '../../../hooks/useForm';
import { scalable } from '../../../theme';
import type { LotValues } from './useLotForm';

interface Props {
  form: Form<LotValues>;
  review: LotReview | undefined;
  /** Missing once the lot exists, since it never changes site. */
  sites: SiteSummary[] | undefined;
}

export function LotFields({ form, review, sites }: Props): ReactElement {
  const { t } = useTranslation();
  const site = form.field('siteId');
  return (
    <Card>
      <Columns minWidth={380}>
        <Columns minWidth={200}>
          <TextField label={t('lots.editor.name')} {...form.field('name')} />
          {sites && (
            <DropdownField
              {...site}
              label={t('lots.editor.siteId')}
              options={sites.map(({ id, name }) => ({ value: id, label: name }))}
              error={site.error && t('validation.choose')}
              onChange={(siteId) => siteId !== site.value && form.setValues({ siteId, memberIds: [] })}
            />
          )}
        </Columns>
        <Columns minWidth={scalable(130)}>
          {(['samplePercent', 'intervalMonths'] as const).map((name) => (
            <TextField key={name} inputMode="numeric" label={t(`lots.editor.${name}`)} {...form.field(name)} />
          ))}
        </Columns>
      </Columns>
      <Text variant="caption" tone="secondary">
        {[review?.lowering.explanation, t('lots.editor.intervalHint')].join(' ').trim()}
      </Text>
    </Card>
  );
}
