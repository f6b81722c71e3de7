import { keepPreviousData } from '@tanstack/react-query';
import ListMusic from 'lucide-react-native/icons/list-music';
import Radio from 'lucide-react-native/icons/radio';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Cover } from '../../ui/Cover';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { SEARCH } from '../library/contexts';
import { SongRow } from '../library/SongRow';
import { useGo } from '../shell/useGo';
import { useLiveQuery } from '../useLiveQuery';
import { groupResults, type GroupResult } from './groupResults';

/** Few enough that the Streaming section beneath is within reach. */
const SONGS_AT_FIRST = 5;
const GROUPS_AT_FIRST = 4;

export function DeviceResults({ query }: { query: string }) {
  const { search, actions, notices } = useApp();
  const [expandedFor, setExpandedFor] = useState<string>();
  const { data, isError, refetch } = useLiveQuery(
    ['library', 'playlists'],
    ['search', query],
    async () => {
      const found = await search.find(query);
      return { asked: query, tracks: found.tracks, ...groupResults(found, query) };
    },
    // What was said or typed is not kept once it has left the field.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const { onThisDevice, failed, nothingFor, nothingHint, showAll } = strings.search;

  if (isError) {
    return (
      <Section first title={onThisDevice} note={failed}>
        <Button
          kind="quiet"
          label={strings.common.tryAgain}
          onPress={refetch}
          style={styles.more}
        />
      </Section>
    );
  }
  if (!data) return null;

  const { asked, tracks, best, others } = data;
  const expanded = expandedFor === query;
  const songs = expanded ? tracks : tracks.slice(0, SONGS_AT_FIRST);
  const groups = expanded ? others : others.slice(0, GROUPS_AT_FIRST);
  const total = best.length + tracks.length + others.length;
  const trackIds = tracks.map(({ id }) => id);

  return (
    <Section first title={onThisDevice}>
      {total === 0 && <EmptyState icon={SearchX} title={nothingFor(asked)} message={nothingHint} />}
      <GroupRows groups={best} />
      {songs.map((track, index) => (
        <SongRow
          key={track.id}
          track={track}
          onPress={() => notices.watch(actions.playTracks(trackIds, index, SEARCH))}
        />
      ))}
      <GroupRows groups={groups} />
      {best.length + songs.length + groups.length < total && (
        <Button
          kind="quiet"
          label={showAll(total)}
          onPress={() => setExpandedFor(query)}
          style={styles.more}
        />
      )}
    </Section>
  );
}

function GroupRows({ groups }: { groups: GroupResult[] }) {
  const go = useGo();
  return groups.map(({ page, id, name, subtitle, artwork }) => (
    <Row
      key={`${page} ${id}`}
      title={name}
      subtitle={subtitle}
      leading={
        <Cover
          artwork={artwork}
          name={name}
          round={page === 'Artist'}
          icon={page === 'Playlist' ? ListMusic : page === 'Genre' ? Radio : undefined}
        />
      }
      onPress={() => go.detail(page, id)}
    />
  ));
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginLeft: space.sm } });
