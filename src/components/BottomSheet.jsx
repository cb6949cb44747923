import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { selectIsAppActive } from '../store/connectionSlice';
import { colors, radii, spacing } from '../theme';
import { interpolateProgress } from '../utils/motion';
import ScrollArea from './ScrollArea';
import SheetHandle from './SheetHandle';

const RISE_DISTANCE = 240;

/** Open while mounted. The backdrop, the handle and Android's back button call `onClose`. */
const BottomSheet = ({ label, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A modal is drawn above the privacy cover, and above a screen opened later.
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const progress = useEntranceAnimation();
  const translateY = Animated.add(
    interpolateProgress(progress, RISE_DISTANCE, 0),
    dragOffset,
  );

  return (
    <Modal
      aria-label={label}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isAppActive && isFocused}
    >
      {/* On Android a modal is a separate window, outside the app's root view. */}
      <GestureHandlerRootView>
        <Animated.View style={[styles.backdrop, { opacity: progress }]} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            aria-label={t('common.close')}
            onPress={onClose}
            role="button"
            style={[styles.dismissArea, { minHeight: top + spacing.md }]}
          />
          <Animated.View
            style={[styles.sheet, { transform: [{ translateY }] }]}
          >
            <SheetHandle dragOffset={dragOffset} onClose={onClose} />
            <ScrollArea
              contentContainerStyle={[
                styles.content,
                { paddingBottom: bottom + spacing.lg },
              ]}
              style={styles.scrollArea}
            >
              {children}
            </ScrollArea>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
  },
  scrollArea: { flexBasis: 'auto', flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
