import type { LotReview, SiteSummary } from '@hei/register';
import { FULL_PERCENT } from '@hei/shared';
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
  const percent = form.field('samplePercent');
  // What was typed comes back if the held members are unticked.
  const held = review?.inheritsHold && !percent.error && { value: String(FULL_PERCENT), disabled: true };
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
          <TextField inputMode="numeric" label={t('lots.editor.samplePercent')} {...percent} {...held} />
          <TextField inputMode="numeric" label={t('lots.editor.intervalMonths')} {...form.field('intervalMonths')} />
        </Columns>
      </Columns>
      <Text variant="caption" tone="secondary">
        {[review?.lowering.explanation, t('lots.editor.intervalHint')].join(' ').trim()}
      </Text>
    </Card>
  );
}
