import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import ScaleIn from '../../components/ScaleIn';
import { colors, radii, tones } from '../../theme';

const SIZE = 72;

/** The round status mark that overlaps the receipt's band. */
const StatusDisc = ({ icon, tone }) => (
  <ScaleIn style={[styles.disc, { backgroundColor: tones[tone].foreground }]}>
    <Icon color={colors.textOnDark} name={icon} size={30} />
  </ScaleIn>
);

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
