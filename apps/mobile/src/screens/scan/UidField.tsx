import { readUid } from '@hei/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Card, TextField } from '../../components';
import { onStrayKey } from '../../platform/stray-keys';
import { cameFromReader } from './keystrokes';
import type { TagReader } from './useTagReader';

const MAX_LENGTH = 64;

/** On a touch screen the focus would raise the keyboard over everything else. */
function isDesktop(): boolean {
  return typeof matchMedia === 'function' && !matchMedia('(pointer: coarse)').matches;
}

/** Takes a UID that is typed, pasted or sent by a keyboard-style reader. */
export function UidField({ reader, submitLabel }: { reader: TagReader; submitLabel: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const editTimes = useRef<number[]>([]);
  const input = useRef<TextInput>(null);
  const isFocused = useIsFocused();

  // A reader types wherever the focus is, and its Enter would press a button that still had it.
  useEffect(() => {
    if (isFocused && isDesktop()) input.current?.focus();
  }, [isFocused, reader.turn]);
  useEffect(() => (isFocused ? onStrayKey(() => input.current?.focus()) : undefined), [isFocused]);

  function edit(next: string): void {
    // A first character may have replaced selected text.
    editTimes.current = [...(next.length > 1 ? editTimes.current : []), Date.now()];
    setText(next);
    setError(undefined);
  }

  function submit(entered: string): void {
    const readings = readUid('typed', entered);
    const isScan = cameFromReader(entered, editTimes.current);
    // A typing slip stays to be corrected. A bad read goes, or the next read would be added to it.
    if (readings.length > 0 || isScan) edit('');
    if (readings.length === 0) {
      reader.onMisread();
      setError(isScan ? t('scan.entry.invalidRead', { text: entered }) : t('scan.entry.invalid'));
    } else if (!reader.machine.accept({ readings, isScan })) setError(t('scan.entry.tooSoon', { text: entered }));
  }

  return (
    <Card>
      <TextField
        ref={input}
        label={t('scan.entry.label')}
        placeholder={t('scan.entry.example')}
        value={text}
        error={error}
        onChange={edit}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        blurOnSubmit={!isDesktop()}
        maxLength={MAX_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        testID="uid-field"
      />
      <Button variant="outlined" label={submitLabel} testID="uid-submit" onPress={() => submit(text)} />
    </Card>
  );
}
