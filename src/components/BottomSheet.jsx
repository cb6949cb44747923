import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { selectIsAppActive } from '../store/connectionSlice';
import { colors, radii, spacing } from '../theme';

const RISE_DISTANCE = 60;

/** Open while mounted. The backdrop and Android's back button call `onClose`. */
const BottomSheet = ({ label, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A modal is drawn above the cover that hides the app in the background.
  const isAppActive = useSelector(selectIsAppActive);
  const translateY = useEntranceAnimation().interpolate({
    inputRange: [0, 1],
    outputRange: [RISE_DISTANCE, 0],
  });

  return (
    <Modal
      aria-label={label}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isAppActive}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-label={t('common.close')}
          onPress={onClose}
          role="button"
          style={[styles.dismissArea, { minHeight: top + spacing.md }]}
        />
        <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
          <View style={styles.handle} />
          <ScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottom + spacing.lg },
            ]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    height: 4,
    marginVertical: 10,
    width: 38,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
