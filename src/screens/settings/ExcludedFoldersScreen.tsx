import FolderIcon from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Folder } from '../../core/library/groups';
import { folderOf } from '../../core/library/paths';
import { fold } from '../../core/search/fold';
import { EmptyState } from '../../ui/EmptyState';
import { SwitchRow } from '../../ui/OptionRow';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { size, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { useLiveQuery } from '../useLiveQuery';

const text = strings.excludedFolders;

export function ExcludedFoldersScreen() {
  const { library } = useApp();
  const go = useGo();
  const [filter, setFilter] = useState('');
  const { data: folders } = useLiveQuery(['library'], ['allFolders'], () => library.allFolders());
  const wanted = fold(filter);
  const shown = wanted
    ? folders?.filter(({ path, name }) => fold(path || name).includes(wanted))
    : folders;

  return (
    <Screen title={text.title} onBack={go.back}>
      {folders?.length === 0 ? (
        <EmptyState icon={FolderIcon} title={text.none} message={text.noneMessage} />
      ) : (
        <View style={styles.column}>
          <View style={styles.filter}>
            <TextField
              label={text.filter}
              hideLabel
              placeholder={text.filter}
              icon={Search}
              autoCorrect={false}
              value={filter}
              onChangeText={setFilter}
            />
          </View>
          <FlatList
            data={shown}
            keyExtractor={({ path }) => path}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            initialNumToRender={16}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Text variant="detail" tone="secondary" style={styles.explanation}>
                {shown?.length === 0 ? text.noMatch : text.explanation}
              </Text>
            }
            renderItem={({ item }) => <FolderSwitch folder={item} />}
          />
        </View>
      )}
    </Screen>
  );
}

function FolderSwitch({ folder }: { folder: Folder }) {
  const { library, scanner, notices } = useApp();
  const songs = folder.trackCount > 0 && strings.common.songs(folder.trackCount);

  async function setExcluded(excluded: boolean) {
    await library.setFolderExcluded(folder.id, excluded);
    // No scan has read what was put there while it was excluded.
    if (!excluded) await scanner.rescan();
  }

  return (
    <SwitchRow
      icon={folder.excluded ? FolderX : FolderIcon}
      title={folder.name}
      description={[folder.excluded ? text.excluded : songs, folderOf(folder.path)]
        .filter(Boolean)
        .join(' · ')}
      value={folder.excluded}
      onChange={(excluded) => notices.watch(setExcluded(excluded))}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column },
  filter: { paddingHorizontal: space.margin, paddingBottom: space.sm },
  explanation: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  list: { paddingBottom: space.listEnd },
});
