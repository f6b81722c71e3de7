import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Fragment, useRef } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { PlaylistsSegment } from '../playlists/PlaylistsSegment';
import type { TabRoutes } from '../shell/routes';
import { AccessBanner, ScanProgress } from './LibraryStatus';
import { JumpButton } from './list/JumpButton';
import type { RowsHandle } from './list/PagedRows';
import { SegmentBar } from './SegmentBar';
import {
  AlbumsSegment,
  ArtistsSegment,
  FavoritesSegment,
  FoldersSegment,
  SongsSegment,
} from './segments';
import { SortButton } from './SortButton';
import { useLibraryLists } from './useLibraryLists';
import { useMusicAccess } from './useMusicAccess';

export function LibraryScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  const segment = route.params?.segment ?? 'songs';
  const lists = useLibraryLists();
  const rows = useRef<RowsHandle>(null);
  const { rescan } = useMusicAccess();
  const source = lists[segment];
  const shared = { onRefresh: rescan, quickScroller: true };

  return (
    <Screen
      title={strings.pages.Library}
      actions={
        <>
          <JumpButton source={source} onJump={(index) => rows.current?.jumpTo(index)} />
          <SortButton list={segment} />
          <RescanButton onPress={rescan} />
        </>
      }
    >
      <SegmentBar current={segment} onChoose={(next) => navigation.setParams({ segment: next })} />
      <AccessBanner />
      <ScanProgress />
      {/* Another order starts again from the top. */}
      <Fragment key={source.key.join()}>
        {segment === 'songs' && <SongsSegment {...shared} ref={rows} source={lists.songs} />}
        {segment === 'albums' && <AlbumsSegment {...shared} ref={rows} source={lists.albums} />}
        {segment === 'artists' && <ArtistsSegment {...shared} ref={rows} source={lists.artists} />}
        {segment === 'folders' && <FoldersSegment {...shared} ref={rows} source={lists.folders} />}
        {segment === 'favorites' && (
          <FavoritesSegment {...shared} ref={rows} source={lists.favorites} />
        )}
        {segment === 'playlists' && (
          <PlaylistsSegment {...shared} ref={rows} source={lists.playlists} />
        )}
      </Fragment>
    </Screen>
  );
}

function RescanButton({ onPress }: { onPress: () => void }) {
  const scanning = useStore(useApp().scanner.store, (state) => state.scanning);
  return (
    <IconButton
      icon={RefreshCw}
      kind={scanning ? 'on' : 'plain'}
      aria-busy={scanning}
      label={strings.musicAccess.rescanLibrary}
      onPress={onPress}
    />
  );
}
