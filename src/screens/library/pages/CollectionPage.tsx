import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { PlaybackContext } from '../../../core/playback/context';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { strings } from '../../../ui/strings';
import { useApp } from '../../appContext';
import { useGo } from '../../shell/useGo';
import { useWindowTitle } from '../../shell/useWindowTitle';
import { CollectionHeader, type CollectionHeaderProps } from '../CollectionHeader';
import { SongList } from '../SongList';

interface Props {
  type: PlaybackContext['type'];
  id: number;
  /** Undefined while it is being read; null when there is no such collection. */
  header: Omit<CollectionHeaderProps, 'context'> | null | undefined;
  /** Between the header and the songs. */
  children?: ReactNode;
  footer?: ReactNode;
}

export function CollectionPage({ type, id, header, children, footer }: Props) {
  const { library } = useApp();
  const go = useGo();
  const [headerHidden, setHeaderHidden] = useState(false);
  const title = header?.title;
  useWindowTitle(title);

  if (header === null) {
    return (
      <Screen title={strings.browse.notFound} onBack={go.back}>
        <EmptyState icon={SearchX} title={strings.browse.gone}>
          <Button label={strings.browse.openLibrary} onPress={() => go.tab('Library')} />
        </EmptyState>
      </Screen>
    );
  }

  const context = { type, refId: id, label: title ?? '' };
  return (
    <Screen title={headerHidden ? title : undefined} onBack={go.back}>
      {header && (
        <SongList
          key={id}
          context={context}
          source={{ topics: ['library'], key: [type, id], list: library.tracksOf(context) }}
          header={() => (
            <>
              <CollectionHeader {...header} context={context} />
              {children}
            </>
          )}
          footer={footer}
          onHeaderHidden={setHeaderHidden}
        />
      )}
    </Screen>
  );
}
