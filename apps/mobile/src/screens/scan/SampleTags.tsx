import { listSampleTags } from '@hei/register';
import { formatUid } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow, QueryView, RowsCard, SectionTitle, Text } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { ScanMachine } from './scan-machine';

/** Evaluation's stand-ins for real tags. */
export function SampleTags({ machine }: { machine: ScanMachine }): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterQuery(listSampleTags);
  return (
    <>
      <View>
        <SectionTitle title={t('scan.samples.title')} />
        <Text tone="secondary">{t('scan.samples.hint')}</Text>
      </View>
      <QueryView query={query}>
        {(tags) => (
          <RowsCard>
            {tags.map(({ uid, tagNo }) => (
              <LinkRow
                key={uid}
                icon={tagNo ? 'pricetag' : 'pricetag-outline'}
                title={tagNo ? t('scan.samples.linked', { tagNo }) : t('scan.samples.blank')}
                subtitle={formatUid(uid)}
                testID={tagNo ? 'sample-tag' : 'sample-new-tag'}
                onPress={() => machine.accept({ readings: [uid], isScan: true })}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
    </>
  );
}
