import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Check from 'lucide-react-native/icons/check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RestoreSummary } from '../../core/collections/backup/restore';
import { storageProblemOf, type StorageProblem } from '../../core/db/storageProblem';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { strings } from '../../ui/strings';

const ICONS: Record<StorageProblem, LucideIcon> = {
  inUse: AppWindow,
  full: HardDrive,
  newer: CircleArrowUp,
  damaged: Wrench,
  unavailable: HardDrive,
};

interface Props {
  error: unknown;
  repair: () => Promise<RestoreSummary>;
  restart: () => void;
}

/** Shown in place of the app when its saved data cannot be opened. */
export function StartupProblemScreen(props: Props) {
  return (
    <View role="main" style={styles.page}>
      <Screen title={strings.common.appName}>
        <ScrollView contentContainerStyle={styles.content}>
          <Explanation {...props} />
        </ScrollView>
      </Screen>
    </View>
  );
}

function Explanation({ error: firstError, repair, restart }: Props) {
  const words = strings.startup;
  const [error, setError] = useState(firstError);
  const [repairing, setRepairing] = useState(false);
  const [rescued, setRescued] = useState<RestoreSummary | null>(null);

  const startRepair = () => {
    setRepairing(true);
    void repair()
      .then(setRescued, setError)
      .finally(() => setRepairing(false));
  };

  if (rescued) {
    return (
      <EmptyState icon={Check} title={words.repaired} message={words.rescued(rescued)}>
        <Button kind="primary" label={words.continue} onPress={restart} />
      </EmptyState>
    );
  }

  const problem = storageProblemOf(error);
  const explanation = problem
    ? { icon: ICONS[problem], ...words.problems[problem] }
    : { icon: TriangleAlert, title: words.failed, message: strings.errorText(error) };
  return (
    <EmptyState {...explanation}>
      {problem === 'damaged' && (
        <Button kind="primary" label={words.repair} disabled={repairing} onPress={startRepair} />
      )}
      <Button
        kind={problem === 'damaged' ? 'secondary' : 'primary'}
        label={strings.common.tryAgain}
        disabled={repairing}
        onPress={restart}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, content: { flexGrow: 1 } });
