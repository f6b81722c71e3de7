import type { Transaction } from '../../db/database';
import { fold } from '../../search/fold';
import { remembering } from '../remembering';
import { splitArtists, VARIOUS_ARTISTS } from '../song';
import { sortKey } from '../sortKey';
import type { TrackId } from '../track';
import { albumOwners, type GroupMember } from './albumOwners';
import { idsBy, IN_JSON, insertRows } from './jsonRows';
import { storeNames } from './names';

interface Member extends GroupMember {
  id: number;
  albumGroup: string;
  album: string;
  albumId: number | null;
}

interface PlannedAlbum {
  title: string;
  artist: string;
  members: Member[];
}

function planAlbums(members: Member[]): Map<string, PlannedAlbum> {
  const groups = new Map<string, Member[]>();
  for (const member of members) {
    const group = groups.get(member.albumGroup);
    if (group) group.push(member);
    else groups.set(member.albumGroup, [member]);
  }
  const albums = new Map<string, PlannedAlbum>();
  for (const [groupKey, group] of groups) {
    const ownerOf = albumOwners(group);
    const titleKey = groupKey.slice(groupKey.lastIndexOf('\n'));
    // Nothing but its folder tells one untagged compilation from another of the same name.
    const keyOf = remembering((owner: string | null) =>
      owner === null ? `\n${groupKey}` : fold(owner) + titleKey,
    );
    for (const member of group) {
      const owner = ownerOf(member);
      const key = keyOf(owner);
      const album = albums.get(key) ?? {
        title: member.album,
        artist: owner ?? VARIOUS_ARTISTS,
        members: [],
      };
      album.members.push(member);
      albums.set(key, album);
    }
  }
  return albums;
}

export async function albumGroupsOf(tx: Transaction, ids: TrackId[]): Promise<string[]> {
  const rows = await tx.all<{ albumGroup: string }>(
    `SELECT DISTINCT album_group AS albumGroup FROM tracks
     WHERE id ${IN_JSON} AND album_group IS NOT NULL`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ albumGroup }) => albumGroup);
}

/** Sorts the songs of these groups into albums. Its result does not depend on the scan's order. */
export async function regroupAlbums(tx: Transaction, groups: Iterable<string>): Promise<void> {
  const members = await tx.all<Member>(
    `SELECT t.id, album_group AS albumGroup, album, album_id AS albumId, album_artist AS albumArtist,
       artists.name AS firstArtist, path, disc_number AS discNumber, track_number AS trackNumber
     FROM tracks t JOIN artists ON artists.id = t.artist_id
     WHERE album_group ${IN_JSON} AND present ORDER BY t.id`,
    [JSON.stringify([...groups])],
  );
  const albums = [...planAlbums(members)].map(([key, album]) => ({
    key,
    ...album,
    owners: splitArtists(album.artist),
  }));
  const artistId = await storeNames(
    tx,
    'artists',
    albums.flatMap(({ owners }) => owners),
  );
  await insertRows(
    tx,
    'albums',
    albums.map(({ key, title, artist, owners }) => ({
      key,
      title,
      artist,
      artist_id: artistId(owners[0] ?? artist),
      sort_key: sortKey(title),
      artist_sort_key: sortKey(artist),
    })),
    '(key) DO UPDATE SET title = excluded.title, artist = excluded.artist',
  );
  const albumId = await idsBy(
    tx,
    'albums',
    'key',
    albums.map(({ key }) => key),
  );

  const moves = albums.flatMap(({ key, owners, members }) =>
    members
      .filter((member) => member.albumId !== albumId(key))
      .map(({ id }) => ({ id, albumId: albumId(key), owners })),
  );
  await tx.run(
    `UPDATE tracks SET album_id = value ->> 1 FROM json_each(?) WHERE tracks.id = value ->> 0`,
    [JSON.stringify(moves.map(({ id, albumId }) => [id, albumId]))],
  );
  await tx.run(`DELETE FROM track_artists WHERE NOT performs AND track_id ${IN_JSON}`, [
    JSON.stringify(moves.map(({ id }) => id)),
  ]);
  await insertRows(
    tx,
    'track_artists',
    moves.flatMap(({ id, owners }) =>
      owners.map((owner) => ({ artist_id: artistId(owner), track_id: id, performs: false })),
    ),
  );
  await shareAlbumDetails(
    tx,
    albums.map(({ key }) => albumId(key)),
  );
}

/** An album takes its year and cover from its songs, and lends the cover to those without one. */
async function shareAlbumDetails(tx: Transaction, albumIds: number[]): Promise<void> {
  const params = [JSON.stringify(albumIds)];
  await tx.run(
    `UPDATE albums SET (year, artwork) = (
       SELECT max(year), min(artwork) FROM tracks WHERE album_id = albums.id AND present
     ) WHERE id ${IN_JSON}`,
    params,
  );
  await tx.run(
    `UPDATE tracks SET artwork = albums.artwork FROM albums
     WHERE albums.id ${IN_JSON} AND album_id = albums.id
       AND tracks.artwork IS NULL AND albums.artwork IS NOT NULL`,
    params,
  );
  await tx.run(
    `UPDATE artists SET artwork = albums.artwork FROM albums
     WHERE albums.id ${IN_JSON} AND artists.id = artist_id AND albums.artwork IS NOT NULL`,
    params,
  );
}
