import { fold } from '../../search/fold';
import { folderOf, isDiscFolder } from '../paths';

/** The folder that holds a file's whole album: the one above "CD 2". */
function albumFolderOf(path: string): string {
  const folder = folderOf(path);
  return isDiscFolder(folder) ? folderOf(folder) : folder;
}

/** Songs that share an album title and a folder. Usually that is one album. */
export const albumGroupOf = (album: string, path: string) =>
  `${albumFolderOf(path)}\n${fold(album)}`;

export interface GroupMember {
  albumArtist: string | null;
  firstArtist: string;
  path: string;
  discNumber: number | null;
  trackNumber: number | null;
}

/** Two songs by different artists that both claim to be track 1 are on different albums. */
function positionsCollide(members: GroupMember[]): boolean {
  const artistAt = new Map<string, string>();
  return members.some(({ path, discNumber, trackNumber, firstArtist }) => {
    if (trackNumber === null) return false;
    const position = `${folderOf(path)}\n${discNumber ?? 1}\n${trackNumber}`;
    const other = artistAt.get(position) ?? firstArtist;
    artistAt.set(position, firstArtist);
    return other !== firstArtist;
  });
}

/** Says whose album each song of one group is on. Null stands for a compilation. */
export function albumOwners(members: GroupMember[]): (member: GroupMember) => string | null {
  const spellings = [...new Set(members.map(({ albumArtist }) => albumArtist))];
  const tagged = new Map(spellings.flatMap((name) => (name ? [[fold(name), name]] : [])));
  const [onlyTagged = null] = tagged.values();
  const oneArtist = new Set(members.map(({ firstArtist }) => firstArtist)).size === 1;
  const severalAlbums = tagged.size > 1 || (!oneArtist && positionsCollide(members));
  return ({ albumArtist, firstArtist }) => {
    if (albumArtist) return albumArtist;
    if (severalAlbums) return firstArtist;
    return onlyTagged ?? (oneArtist ? firstArtist : null);
  };
}
