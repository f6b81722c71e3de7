import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Runs in the page. A test cannot answer the picker, so it gives a real folder from OPFS. */
export function installFolderPicker() {
  Object.assign(window, {
    showDirectoryPicker: async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Music', { create: true }),
  });
}

/** Copies a folder on disk into the folder that the picker gives, below `into`. */
export async function copyToMusicFolder(page: Page, directory: string, into = '') {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  await page.route('**/test-file/*', (route) =>
    route.fulfill({ path: files[Number(path.basename(route.request().url()))] }),
  );
  await page.evaluate(
    async (names) => {
      for (const [index, parts] of names.entries()) {
        let folder = await navigator.storage.getDirectory();
        for (const part of parts.slice(0, -1)) {
          folder = await folder.getDirectoryHandle(part, { create: true });
        }
        const file = await folder.getFileHandle(parts.at(-1)!, { create: true });
        await (await fetch(`/test-file/${index}`)).body!.pipeTo(await file.createWritable());
      }
    },
    files.map((file) => path.join('Music', into, path.relative(directory, file)).split(path.sep)),
  );
  await page.unroute('**/test-file/*');
}

export async function removeFromMusicFolder(page: Page, relativePath: string) {
  await page.evaluate(async (parts) => {
    let folder = await navigator.storage.getDirectory();
    for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part);
    await folder.removeEntry(parts.at(-1)!, { recursive: true });
  }, `Music/${relativePath}`.split('/'));
}
