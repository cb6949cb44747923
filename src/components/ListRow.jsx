import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

// On the narrowest phones this moves a wide `trailing` under the text.
const MIN_TEXT_WIDTH = 120;

/**
 * A row of a ListGroup. `trailing` replaces the chevron, and moves under the
 * text when both do not fit. `subtitle` is a string or an element.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <IconTile icon={icon} size={42} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText color="textSecondary" variant="caption">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && (
        <Icon color={colors.textSecondary} name="chevron-right" />
      )}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  text: { flexBasis: MIN_TEXT_WIDTH, flexGrow: 1, flexShrink: 1, gap: 2 },
});
