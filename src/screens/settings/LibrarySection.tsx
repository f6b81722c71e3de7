import CircleStop from 'lucide-react-native/icons/circle-stop';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ActionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { useLiveQuery } from '../useLiveQuery';
import { ScanProblemsSheet } from './ScanProblemsSheet';

const text = strings.librarySettings;

export function LibrarySection() {
  const { library, scanner, notices } = useApp();
  const go = useGo();
  const { access, scanning, done, total, sourceName, problems } = useStore(scanner.store);
  const [showsProblems, setShowsProblems] = useState(false);
  const songs = useLiveQuery(['library'], ['songCount'], () => library.songs().count());
  const excluded = useLiveQuery(['library'], ['excludedFolderCount'], () =>
    library.excludedFolderCount(),
  );
  const addMusic = text.addMusic[scanner.kind];
  const progress =
    total > 0 ? strings.musicAccess.reading(done, total) : strings.musicAccess.looking;

  return (
    <Section first title={text.title} note={text.note}>
      {access === 'granted' && (
        <ActionRow
          icon={scanning ? CircleStop : RefreshCw}
          title={scanning ? text.stopScan : strings.musicAccess.rescan}
          description={scanning ? progress : text.inLibrary(songs.data ?? 0)}
          onPress={() => (scanning ? scanner.cancel() : notices.watch(scanner.rescan()))}
        />
      )}
      {addMusic && (
        <ActionRow
          icon={FolderOpen}
          title={addMusic}
          value={sourceName ?? undefined}
          opens
          onPress={() => notices.watch(scanner.addMusic())}
        />
      )}
      <ActionRow
        icon={FolderX}
        title={strings.excludedFolders.title}
        value={strings.excludedFolders.count(excluded.data ?? 0)}
        opens
        onPress={go.excludedFolders}
      />
      {problems.length > 0 && (
        <ActionRow
          icon={FileX}
          title={text.problems}
          value={text.problemCount(problems.length)}
          opens
          onPress={() => setShowsProblems(true)}
        />
      )}
      {showsProblems && (
        <ScanProblemsSheet problems={problems} onClose={() => setShowsProblems(false)} />
      )}
    </Section>
  );
}
