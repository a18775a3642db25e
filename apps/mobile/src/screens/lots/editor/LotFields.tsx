import type { LotReview, SiteSummary } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, DropdownField, TextField } from '../../../components';
import type { Form } from '../../../hooks/useForm';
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
      <Columns>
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
      <Columns>
        <TextField
          inputMode="numeric"
          label={t('lots.editor.samplePercent')}
          hint={form.field('samplePercent').error ? undefined : review?.lowering.explanation}
          {...form.field('samplePercent')}
        />
        <TextField
          inputMode="numeric"
          label={t('lots.editor.intervalMonths')}
          hint={t('lots.editor.intervalHint')}
          {...form.field('intervalMonths')}
        />
      </Columns>
    </Card>
  );
}
