import type { FileRef, MusicSource, OpenFile } from './musicSource';

export async function withFile<Result>(
  source: MusicSource,
  ref: FileRef,
  work: (file: OpenFile) => Promise<Result>,
): Promise<Result> {
  const file = await source.read(ref);
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

/** A cover or lyrics file, whole. Null when it is absent, unreadable or larger than `maxBytes`. */
export function readCompanion(source: MusicSource, path: string, maxBytes: number) {
  return withFile(source, { uri: path, path }, async (file) =>
    file.size > 0 && file.size <= maxBytes ? file.read(0, file.size) : null,
  ).catch(() => null);
}
