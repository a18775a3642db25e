import { noteText } from '@hei/shared';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../../components';

/** Says at once when a note is too long, and keeps all of it. */
export function NoteField(props: ComponentProps<typeof TextField>): ReactElement {
  const error = noteText.safeParse(props.value ?? '').error?.issues[0]?.message;
  return <TextField optional multiline error={error} {...props} />;
}
