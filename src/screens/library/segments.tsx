import Heart from 'lucide-react-native/icons/heart';
import type { Album, Artist, Folder } from '../../core/library/groups';
import type { Track } from '../../core/library/track';
import { Button } from '../../ui/Button';
import { CARD_PADDING, useCardExtraHeight } from '../../ui/CoverCard';
import { EmptyState } from '../../ui/EmptyState';
import { useRowHeight } from '../../ui/Row';
import { strings } from '../../ui/strings';
import { useIsWide } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useGo } from '../shell/useGo';
import { FAVORITES, SONGS } from './contexts';
import { AlbumCard, ArtistCard, ArtistRow, FolderRow } from './groupItems';
import { PagedRows, type PagedRowsProps } from './list/PagedRows';
import type { Grid } from './list/VisibleRows';
import { ListSummary } from './ListSummary';
import { NoMusic } from './NoMusic';
import { SongList } from './SongList';

export type SegmentProps<Item> = Pick<
  PagedRowsProps<Item>,
  'source' | 'onRefresh' | 'quickScroller' | 'ref'
>;

const CARD_WIDTH = 184;
const MOST_COLUMNS = 8;

function useCards(): (width: number) => Grid {
  const extraHeight = useCardExtraHeight();
  const margin = space.margin - CARD_PADDING;
  return (width) => {
    const room = width - margin * 2;
    const columns = Math.min(MOST_COLUMNS, Math.max(2, Math.round(room / CARD_WIDTH)));
    const itemSize = Math.floor(room / columns) - CARD_PADDING * 2;
    return { columns, lineHeight: itemSize + extraHeight, margin, itemSize };
  };
}

export function SongsSegment(props: SegmentProps<Track>) {
  return (
    <SongList
      {...props}
      context={SONGS}
      header={(count) => <ListSummary text={strings.common.songs(count)} context={SONGS} />}
      empty={<NoMusic />}
    />
  );
}

export function FavoritesSegment(props: SegmentProps<Track>) {
  const go = useGo();
  const { noFavorites, noFavoritesHint, browseSongs } = strings.browse;
  return (
    <SongList
      {...props}
      context={FAVORITES}
      header={(count) => <ListSummary text={strings.common.songs(count)} context={FAVORITES} />}
      empty={
        <EmptyState icon={Heart} title={noFavorites} message={noFavoritesHint}>
          <Button label={browseSongs} onPress={() => go.segment('songs')} />
        </EmptyState>
      }
    />
  );
}

export function AlbumsSegment(props: SegmentProps<Album>) {
  const cards = useCards();
  return (
    <PagedRows
      {...props}
      grid={cards}
      renderItem={(album, { itemSize }) => <AlbumCard album={album} size={itemSize} />}
      header={(count) => <ListSummary text={strings.common.albums(count)} />}
      empty={<NoMusic title={strings.browse.noAlbums} />}
    />
  );
}

export function ArtistsSegment(props: SegmentProps<Artist>) {
  const wide = useIsWide();
  const cards = useCards();
  const lineHeight = useRowHeight();
  return (
    <PagedRows
      {...props}
      grid={wide ? cards : () => ({ columns: 1, lineHeight })}
      renderItem={(artist, { itemSize }) =>
        wide ? <ArtistCard artist={artist} size={itemSize} /> : <ArtistRow artist={artist} />
      }
      header={(count) => <ListSummary text={strings.browse.artists(count)} />}
      empty={<NoMusic />}
    />
  );
}

export function FoldersSegment(props: SegmentProps<Folder>) {
  const columns = useIsWide() ? 2 : 1;
  const lineHeight = useRowHeight();
  return (
    <PagedRows
      {...props}
      grid={() => ({ columns, lineHeight })}
      renderItem={(folder) => <FolderRow folder={folder} />}
      header={(count) => <ListSummary text={strings.browse.folders(count)} />}
      empty={<NoMusic />}
    />
  );
}
