import { formatUid } from '@hei/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, dotted, Stack } from '../../components';
import { useMode } from '../../hooks/useMode';
import { ReaderStatus } from './ReaderStatus';
import { SampleTags } from './SampleTags';
import { UidField } from './UidField';
import type { TagReader } from './useTagReader';

function OrderQuestion({ reader: { candidates, machine } }: { reader: TagReader }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout alert tone="warning" title={t('scan.order.title')} message={t('scan.order.message')}>
      <Stack>
        {candidates.map(({ uid, holders, isScan }) => (
          <Button
            key={uid}
            variant="outlined"
            label={dotted(formatUid(uid), ...holders.map(({ equipment }) => equipment.tagNo))}
            onPress={() => machine.accept({ readings: [uid], isScan })}
          />
        ))}
      </Stack>
    </Callout>
  );
}

interface Props {
  reader: TagReader;
  submitLabel: string;
  /** What came of the last tag. A bad read, or a question about a newer tag, hides it. */
  children: ReactNode;
}

/** Every way of giving the app a tag. */
export function ReaderPanel({ reader, submitLabel, children }: Props): ReactElement {
  const { mode } = useMode();
  return (
    <>
      {!reader.isMisread && (reader.candidates.length > 0 ? <OrderQuestion reader={reader} /> : children)}
      <ReaderStatus reader={reader} />
      <UidField reader={reader} submitLabel={submitLabel} />
      {mode === 'evaluation' && <SampleTags machine={reader.machine} />}
    </>
  );
}
