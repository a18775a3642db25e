import { MAX_OTHER_DEFECTS, type OtherDefect } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ChoiceField, IconButton, TextField } from '../../../components';
import { SEVERITY_OPTIONS } from '../../../features/inspection/options';
import type { PhotoSource } from '../../../features/photos/photo-source.types';
import { PhotosField } from '../../../features/photos/Photos';
import { useConfirm } from '../../../hooks/useConfirm';

type Defect = Partial<OtherDefect>;

interface Props {
  defects: Defect[] | undefined;
  photos: PhotoSource;
  addLabel?: string;
  /** Takes a path such as `0.severity`. */
  errorAt?(path: string): string | undefined;
  onChange(defects: Defect[]): void;
  onMount?(field: string, card: View | null): void;
}

export function OtherDefects({ defects = [], photos, addLabel, errorAt, onChange, onMount }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function remove(defect: Defect): Promise<void> {
    const isBlank = !defect.description && !defect.photos?.length;
    const question = {
      title: t('inspection.defect.removeTitle'),
      message: t('inspection.defect.removeMessage'),
      confirmLabel: t('inspection.defect.remove'),
      destructive: true,
    };
    if (isBlank || (await confirm(question))) onChange(defects.filter((other) => other !== defect));
  }

  return (
    <>
      {defects.map((defect, index) => {
        const testID = `defect-${index + 1}`;
        const change = (changed: Defect): void =>
          onChange(defects.map((other) => (other === defect ? { ...defect, ...changed } : other)));
        return (
          <View key={index} ref={(card) => onMount?.(`otherDefects.${index}`, card)} tabIndex={-1}>
            <Card
              title={t('inspection.defect.title', { number: index + 1 })}
              action={
                <IconButton
                  icon="trash-outline"
                  tone="fail"
                  label={t('inspection.defect.remove')}
                  disabled={photos.pending}
                  onPress={() => remove(defect)}
                />
              }
            >
              <TextField
                multiline
                label={t('inspection.form.faultNote')}
                hint={t('inspection.defect.hint')}
                value={defect.description}
                error={errorAt?.(`${index}.description`)}
                testID={`${testID}-description`}
                onChange={(description) => change({ description })}
              />
              <ChoiceField
                label={t('inspection.form.severity')}
                hint={defect.severity === 'high' ? t('inspection.form.highHint') : undefined}
                options={SEVERITY_OPTIONS}
                value={defect.severity}
                error={errorAt?.(`${index}.severity`)}
                testID={`${testID}-severity`}
                onChange={(severity) => change({ severity })}
              />
              <PhotosField
                value={defect.photos}
                capture={photos.capture}
                testID={`${testID}-add-photo`}
                onChange={(hashes) => change({ photos: hashes })}
              />
            </Card>
          </View>
        );
      })}
      <Button
        variant="outlined"
        icon="add"
        label={addLabel ?? t('inspection.defect.add')}
        disabled={defects.length >= MAX_OTHER_DEFECTS}
        testID="add-defect"
        onPress={() => onChange([...defects, {}])}
      />
    </>
  );
}
