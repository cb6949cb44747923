import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import Button from '../../components/Button';
import FadeIn from '../../components/FadeIn';
import FocusedStatusBar from '../../components/FocusedStatusBar';
import LogoTile from '../../components/LogoTile';
import TextButton from '../../components/TextButton';
import { selectSessionEndReason } from '../../store/sessionSlice';
import { colors, spacing } from '../../theme';
import FeatureCard from './FeatureCard';

const FEATURE_ICONS = {
  collect: 'download',
  withdraw: 'dollar-sign',
  receipts: 'shield',
};

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const endReason = useSelector(selectSessionEndReason);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (endReason) {
      navigation.navigate('SignIn', { endReason });
    }
  }, [endReason, navigation]);

  return (
    <BrandPanel
      style={[styles.screen, { paddingBottom: bottom, paddingTop: top }]}
      variant="page"
    >
      <FocusedStatusBar isOnDark />
      <ScrollView
        contentContainerStyle={styles.content}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        tabIndex={0}
      >
        <FadeIn style={styles.brand}>
          <LogoTile />
          <AppText
            color="textOnDark"
            role="heading"
            style={styles.name}
            variant="display"
          >
            {t('common.appName')}
          </AppText>
          <AppText align="center" color="textOnDark">
            {t('welcome.tagline')}
          </AppText>
        </FadeIn>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <FeatureCard
            icon={icon}
            key={feature}
            message={t(`welcome.${feature}.message`)}
            title={t(`welcome.${feature}.title`)}
          />
        ))}
      </ScrollView>
      <View style={[styles.actions, isOverflowing && styles.divided]}>
        <Button
          label={t('signIn.open')}
          onPress={() => navigation.navigate('SignIn')}
          variant="light"
        />
        <Button
          label={t('register.open')}
          onPress={() => navigation.navigate('Register')}
          variant="outlineOnDark"
        />
        <TextButton
          color="textOnDark"
          label={t('welcome.help')}
          onPress={() => navigation.navigate('Help')}
          style={styles.helpLink}
        />
      </View>
    </BrandPanel>
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xl },
  name: { marginTop: spacing.sm },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  // Marks the edge under which the content scrolls.
  divided: {
    backgroundColor: colors.shadeOnDark,
    boxShadow: `0 -1px 0 ${colors.borderOnDark}`,
  },
  helpLink: { marginTop: -spacing.sm, paddingHorizontal: 0 },
});
