export type LibraryNotice = { kind: 'songsRemoved'; count: number };
