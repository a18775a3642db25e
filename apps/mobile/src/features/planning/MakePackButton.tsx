import { createWorkPack, previewWorkPack, type Register } from '@hei/register';
import { t, type WorkPackInput } from '@hei/shared';
import { createContext, useContext, useState, type ComponentProps, type ReactElement } from 'react';
import { Button, Callout } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { PackDialog } from './PackDialog';

/** The name and dates that a month or a shutdown suggests for any pack made from its list. */
export const SuggestedPack = createContext<Partial<WorkPackInput>>({});

type Preview = Awaited<ReturnType<typeof previewWorkPack>>;

interface Props extends Partial<Pick<ComponentProps<typeof Button>, 'variant' | 'label' | 'testID' | 'disabled'>> {
  items(register: Register): Promise<readonly string[]> | readonly string[];
  onDone?(): void;
}

export function MakePackButton({ items, onDone, ...button }: Props): ReactElement {
  const navigation = useAppNavigation();
  const suggested = useContext(SuggestedPack);
  const { run, pending } = useCommand();
  const [preview, setPreview] = useState<Preview>();

  function openPack(packId: string): void {
    setPreview(undefined);
    onDone?.();
    navigation.push('WorkPack', { packId });
  }

  return (
    <>
      <Button
        needs="plan-work"
        icon="briefcase-outline"
        label={t('packs.make')}
        testID="make-pack"
        busy={pending}
        onPress={() => run(async (register) => setPreview(await previewWorkPack(register, await items(register))))}
        {...button}
      />
      {preview && (
        <PackDialog
          title={t('packs.makeTitle', { count: preview.ids.length })}
          pack={suggested}
          save={(register, input) => createWorkPack(register, input, preview.ids)}
          onSaved={openPack}
          onDismiss={() => setPreview(undefined)}
        >
          {preview.alreadyPacked > 0 && (
            <Callout tone="warning" message={t('packs.alreadyPacked', { count: preview.alreadyPacked })} />
          )}
          {preview.unsampled > 0 && !suggested.grade && (
            <Callout message={t('packs.unsampled', { count: preview.unsampled })} />
          )}
        </PackDialog>
      )}
    </>
  );
}
