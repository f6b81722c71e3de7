/** Paths have forward slashes. The source's top folder is the empty path. */
export const folderOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const withoutExtension = (path: string) => path.replace(/(?<=[^/])\.[^./]*$/, '');

export const extensionOf = (path: string) =>
  path.slice(withoutExtension(path).length + 1).toLowerCase();

export const joinPath = (folder: string, name: string) => (folder ? `${folder}/${name}` : name);

/** Such as "CD 2": a part of the album in the folder above. */
export const isDiscFolder = (path: string) => /^(cd|dis[ck])\s*[-_.]?\s*\d+\b/i.test(nameOf(path));
