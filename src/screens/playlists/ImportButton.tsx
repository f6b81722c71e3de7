import { useMutation } from '@tanstack/react-query';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ImportPreview } from '../../core/collections/m3u/playlistFiles';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { strings } from '../../ui/strings';
import { useApp } from '../appContext';
import { useGo } from '../shell/useGo';
import { ImportReport } from './ImportReport';

/** Imports an M3U file: at once if every line gives a song, and otherwise after asking. */
export function ImportButton() {
  const { playlistFiles, notices } = useApp();
  const go = useGo();
  const words = strings.playlistImport;
  const reading = useMutation({
    mutationFn: () => playlistFiles.pick(),
    onSuccess: (preview) => {
      if (preview?.skipped.length === 0) store(preview);
    },
  });
  const preview = reading.data;

  function store(accepted: ImportPreview) {
    notices.watch(playlistFiles.import(accepted).then((id) => go.detail('Playlist', id)));
  }

  return (
    <>
      <Button
        icon={FileInput}
        label={words.start}
        aria-busy={reading.isPending}
        onPress={() => reading.mutate()}
      />
      {preview && preview.skipped.length > 0 && (
        <ImportReport
          preview={preview}
          onImport={() => {
            reading.reset();
            store(preview);
          }}
          onClose={reading.reset}
        />
      )}
      {reading.error && (
        <Dialog
          title={words.refused}
          message={strings.errorText(reading.error)}
          onClose={reading.reset}
        />
      )}
    </>
  );
}
