import type { Page } from '@playwright/test';

/** Everything that the page's origin has stored, as text by kind of storage. Files are read as raw bytes. */
export function dumpStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const textOf = async (value: unknown) => (value instanceof Blob ? value.text() : JSON.stringify(value));
    const resultOf = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    async function readFolder(folder: FileSystemDirectoryHandle): Promise<string> {
      // SQLite keeps a pool of files, each with a header that only names what it holds.
      const header = folder.name === 'expo-sqlite' ? 4096 : 0;
      // One character for each byte, where UTF-8 would make many different bytes alike.
      const read = async (file: File) => new TextDecoder('latin1').decode(await file.slice(header).arrayBuffer());
      let text = '';
      for await (const entry of folder.values())
        text += entry.kind === 'file' ? await read(await entry.getFile()) : await readFolder(entry);
      return text;
    }

    let indexed = '';
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      for (const store of database.objectStoreNames)
        for (const value of await resultOf(database.transaction(store).objectStore(store).getAll()))
          indexed += await textOf(value);
      database.close();
    }

    return {
      files: await readFolder(await navigator.storage.getDirectory()),
      indexed,
      local: Object.entries(localStorage).join(),
      session: Object.entries(sessionStorage).join(),
      cookies: document.cookie,
      caches: (await caches.keys()).join(),
    };
  });
}

/** Writes the marker where a photo and a sign-in under way would be, and as a stray flag. */
export async function markOtherStorage(page: Page, marker: string): Promise<void> {
  await page.evaluate(async (text) => {
    localStorage.setItem('stray', text);
    sessionStorage.setItem('stray', text);
    const opening = indexedDB.open('photos');
    opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('photos', 'readwrite');
    transaction.objectStore('photos').put(new Blob([text]), 'photo');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    opening.result.close();
  }, marker);
}
