import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { PlaylistNameError } from '../../core/collections/playlistName';
import { Dialog } from '../../ui/Dialog';
import { strings } from '../../ui/strings';
import { TextField } from '../../ui/TextField';

interface Props {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** The dialog stays open, with the name as typed, when this rejects. */
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
}

const problemText = (error: unknown) =>
  error instanceof PlaylistNameError
    ? strings.playlists.nameProblems[error.problem]
    : strings.errorText(error);

export function PlaylistNameDialog({
  title,
  confirmLabel,
  initialName = '',
  save,
  onClose,
}: Props) {
  const [name, setName] = useState(initialName);
  const saving = useMutation({ mutationFn: save, onSuccess: onClose });
  const submit = () => {
    if (!saving.isPending) saving.mutate(name);
  };

  return (
    <Dialog title={title} confirm={{ label: confirmLabel, onPress: submit }} onClose={onClose}>
      <TextField
        label={strings.playlists.name}
        value={name}
        error={saving.error && problemText(saving.error)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => {
          setName(text);
          if (saving.isError) saving.reset();
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
