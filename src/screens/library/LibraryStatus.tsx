import FolderLock from 'lucide-react-native/icons/folder-lock';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { strings } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/tokens';
import { useApp } from '../appContext';
import { useMusicAccess } from './useMusicAccess';

export function AccessBanner() {
  const { kind, access, grant } = useMusicAccess();
  if (access !== 'denied' && access !== 'notChosen') return null;
  return (
    <Banner
      icon={FolderLock}
      text={strings.musicAccess.denied[kind]}
      action={{ label: strings.musicAccess.grant, onPress: grant }}
    />
  );
}

/** Shown only while there are files to read, so the check at each launch moves nothing. */
export function ScanProgress() {
  const { scanning, done, total } = useStore(useApp().scanner.store);
  if (!scanning) return null;
  if (total === 0) return <View aria-busy />;
  return (
    <View aria-busy style={styles.progress}>
      <Text variant="detail" tone="secondary" tabular>
        {strings.musicAccess.reading(done, total)}
      </Text>
      <ProgressBar share={done / total} label={strings.musicAccess.scanning} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    maxWidth: size.column,
    gap: space.xs,
    marginHorizontal: space.margin,
    marginVertical: space.sm,
  },
});
