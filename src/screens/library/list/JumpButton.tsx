import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { strings } from '../../../ui/strings';
import { radius, space } from '../../../ui/tokens';
import { useSections, type ListSource } from './listSource';

interface Props {
  source: ListSource<unknown>;
  onJump: (index: number) => void;
}

/** The quick scroller's letters as buttons. */
export function JumpButton({ source, onJump }: Props) {
  const sections = useSections(source) ?? [];
  const [open, setOpen] = useState(false);
  if (sections.length < 2) return null;
  return (
    <>
      <IconButton icon={ALargeSmall} label={strings.browse.jumpTo} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={strings.browse.jumpTo} onClose={() => setOpen(false)}>
          <View style={styles.letters}>
            {sections.map(({ label, index }) => (
              <Button
                key={label}
                label={label}
                style={styles.letter}
                onPress={() => {
                  setOpen(false);
                  onJump(index);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: space.margin,
    paddingVertical: space.sm,
  },
  letter: { minWidth: 48, paddingHorizontal: space.sm, borderRadius: radius.md },
});
