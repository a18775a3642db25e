import { mkdirSync } from 'node:fs';
import { jest } from '@jest/globals';
import { Alert } from 'react-native';
import { device } from './device';

/** How the person answers, from now on, when asked where a file should go. */
export function willSaveBy(answer: 'Save to folder' | 'Share' | 'Cancel', folder?: string): void {
  if (folder) mkdirSync(folder, { recursive: true });
  device.chosenFolder = folder;
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === answer).onPress());
}
