import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import Card from './Card';

/** A card of rows with dividers between them. */
const ListGroup = ({ children, style }) => (
  <Card style={[styles.group, style]}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divider}>
        {row}
      </View>
    ))}
  </Card>
);

export default ListGroup;

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: {
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
