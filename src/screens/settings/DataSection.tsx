import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Dialog } from '../../ui/Dialog';
import { ActionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';

export function DataSection() {
  const { backup, history, notices } = useApp();
  const [isClearing, setIsClearing] = useState(false);
  const restore = useMutation({ mutationFn: () => backup.pickAndRestore() });
  const words = strings.savedData;

  const clearHistory = () => {
    setIsClearing(false);
    notices.watch(history.clear());
  };

  return (
    <Section title={words.title}>
      <ActionRow
        icon={Download}
        title={words.backUp}
        description={words.backUpHint}
        onPress={() => notices.watch(backup.save())}
      />
      <ActionRow
        icon={ArchiveRestore}
        title={words.restore}
        description={restore.isPending ? words.working : words.restoreHint}
        onPress={() => restore.mutate()}
      />
      <ActionRow
        destructive
        icon={Trash}
        title={words.clearHistory}
        onPress={() => setIsClearing(true)}
      />

      {restore.data && (
        <Dialog
          title={words.restored}
          message={words.restoreSummary(restore.data)}
          onClose={restore.reset}
        />
      )}
      {restore.error && (
        <Dialog
          title={words.notRestored}
          message={strings.errorText(restore.error)}
          onClose={restore.reset}
        />
      )}
      {isClearing && (
        <Dialog
          title={words.clearTitle}
          message={words.clearMessage}
          confirm={{ label: words.clearConfirm, destructive: true, onPress: clearHistory }}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Section>
  );
}
