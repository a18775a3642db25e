import { Directory, File } from 'expo-file-system';
import { Alert, Platform } from 'react-native';
import { t } from '@hei/shared';

/** How the folder picker rejects when it is cancelled, on Android and on iOS. */
const CANCEL_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The system's own dialog, since iOS cannot open a picker while one of the app's is closing. */
function askFolderOrShare(name: string): Promise<'folder' | 'share' | undefined> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(undefined);
    Alert.alert(
      t('backup.destination.title'),
      name,
      [
        { text: t('common.cancel'), style: 'cancel', onPress: cancel },
        { text: t('backup.destination.share'), onPress: () => resolve('share') },
        { text: t('backup.destination.folder'), onPress: () => resolve('folder') },
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** Stock Android's share sheet cannot save a file, so a folder is offered too. Gives `undefined` on Cancel. */
export async function chooseDestination(name: string): Promise<Directory | 'share' | undefined> {
  const choice = await askFolderOrShare(name);
  if (choice !== 'folder') return choice;
  return Directory.pickDirectoryAsync().catch((error: Error & { code?: string }) => {
    if (CANCEL_CODES.includes(error.code)) return undefined;
    throw error;
  });
}

/** Never replaces a file. Android numbers a name that is taken by itself, and iOS refuses it. */
export function createInFolder(folder: Directory, name: string, mimeType: string): File {
  let freeName = name;
  for (let copy = 1; Platform.OS === 'ios' && new File(folder, freeName).exists; copy++) {
    freeName = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  return folder.createFile(freeName, mimeType);
}
