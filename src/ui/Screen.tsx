import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { strings } from './strings';
import { Text } from './Text';
import { useColors, useIsWide } from './theme';
import { TitleBar } from './TitleBar';
import { size, space } from './tokens';

interface Props {
  /** Leave it out when the content brings its own first-level heading. */
  title?: string;
  onBack?: () => void;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Scrolls the children in a column of readable width. Leave it off around a list. */
  scroll?: boolean;
  /** Puts that column in the middle of a wide window. */
  centered?: boolean;
  children: ReactNode;
}

/** A page: ground, safe areas and title bar. Children bring their own side margins. */
export function Screen({ title, onBack, actions, scroll, centered, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutter = useIsWide() ? space.margin : 0;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + gutter,
          paddingLeft: insets.left + gutter,
          paddingRight: insets.right + gutter,
        },
      ]}
    >
      <TitleBar>
        {onBack && <IconButton icon={ArrowLeft} label={strings.common.back} onPress={onBack} />}
        <View style={[styles.title, !onBack && styles.firstInBar]}>
          {title !== undefined && (
            <Text
              variant={onBack ? 'title' : 'pageTitle'}
              heading={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </TitleBar>
      {scroll ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            centered && styles.centered,
            { paddingBottom: space.listEnd + insets.bottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, paddingRight: space.md },
  firstInBar: { paddingLeft: space.md },
  centered: { alignSelf: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: size.column },
});
