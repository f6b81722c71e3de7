import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useMusicAccess } from './useMusicAccess';

/** The children are further ways forward. */
export function NoMusic({ title, children }: { title?: string; children?: ReactNode }) {
  const scanning = useStore(useApp().scanner.store, (state) => state.scanning);
  const { kind, addMusic, rescan } = useMusicAccess();
  const words = strings.musicAccess;
  if (scanning) return <EmptyState icon={Radio} title={words.looking} />;
  return (
    <EmptyState icon={Radio} title={title ?? words.noMusic} message={words.noMusicHint[kind]}>
      {kind !== 'permission' && (
        <Button kind="primary" label={words.addMusic[kind]} onPress={addMusic} />
      )}
      <Button
        kind={kind === 'permission' ? 'primary' : 'secondary'}
        label={words.rescan}
        onPress={rescan}
      />
      {children}
    </EmptyState>
  );
}
