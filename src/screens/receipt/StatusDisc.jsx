import { Animated, StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { colors, radii, tones } from '../../theme';

const SIZE = 72;

/** The round status mark that overlaps the receipt's band. */
const StatusDisc = ({ icon, tone }) => {
  const scale = useEntranceAnimation().interpolate({
    inputRange: [0, 1],
    outputRange: [0.6, 1],
  });

  return (
    <Animated.View
      style={[
        styles.disc,
        { backgroundColor: tones[tone].foreground, transform: [{ scale }] },
      ]}
    >
      <Icon color={colors.textOnDark} name={icon} size={30} />
    </Animated.View>
  );
};

export default StatusDisc;

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 6,
    height: SIZE,
    justifyContent: 'center',
    marginBottom: 6,
    marginTop: -SIZE / 2,
    width: SIZE,
  },
});
