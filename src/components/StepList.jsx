import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Card from './Card';

/** Numbered instructions. */
const StepList = ({ steps }) => (
  <Card>
    {steps.map((step, index) => (
      <View accessible key={step} style={styles.step}>
        <View style={styles.number}>
          <AppText color="link" variant="label">
            {index + 1}
          </AppText>
        </View>
        <AppText style={styles.text} variant="bodySmall">
          {step}
        </AppText>
      </View>
    ))}
  </Card>
);

export default StepList;

const styles = StyleSheet.create({
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  number: {
    alignItems: 'center',
    backgroundColor: tones.teal.fill,
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: 28,
  },
  text: { flex: 1 },
});
