import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, spacing } from '../theme';
import FadeIn from './FadeIn';
import FocusedStatusBar from './FocusedStatusBar';
import ScrollArea from './ScrollArea';

/**
 * The frame of a screen: a header, scrolling content, and a footer that stays
 * above the keyboard. Set `isScrollable={false}` when the child is a list.
 */
const Screen = ({
  header,
  footer,
  onRefresh,
  isScrollable = true,
  isCentered = false,
  hasDarkHeader = false,
  hasEntranceAnimation = true,
  contentStyle,
  children,
}) => {
  const { bottom } = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDark={hasDarkHeader} />
      {header}
      <FadeIn isEnabled={hasEntranceAnimation} style={styles.body}>
        {isScrollable ? (
          <ScrollArea
            contentContainerStyle={[
              styles.content,
              isCentered && styles.centered,
              !footer && { paddingBottom: bottom + spacing.xxl },
              contentStyle,
            ]}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {children}
          </ScrollArea>
        ) : (
          children
        )}
      </FadeIn>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  centered: { justifyContent: 'center' },
  footer: {
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
