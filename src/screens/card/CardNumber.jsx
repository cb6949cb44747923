import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
import { useRevealedMessage } from '../../hooks/useRevealedMessage';
import { colors, sizes, spacing } from '../../theme';

/** Masked unless `pan` is given. */
const CardNumber = ({ last4, pan }) => {
  const { t } = useTranslation();
  const { copyText, isCopied } = useCopyText(t('card.numberCopied'));
  const viewRef = useRevealedMessage(pan && t('card.shown'));

  return (
    <View collapsable={false} ref={viewRef} style={styles.row}>
      <AppText
        color="textOnDark"
        style={styles.number}
        testID="card-number"
        variant="subtitle"
      >
        {pan ? pan.match(/.{1,4}/g).join(' ') : `•••• •••• •••• ${last4}`}
      </AppText>
      {Boolean(pan) && (
        <IconButton
          color={colors.textOnDark}
          icon={isCopied ? 'check' : 'copy'}
          label={t('card.copyNumber')}
          onPress={() => copyText(pan)}
          style={styles.copyButton}
        />
      )}
      {isCopied && (
        <View style={styles.confirmation}>
          <Badge label={t('card.numberCopied')} tone="success" />
        </View>
      )}
    </View>
  );
};

export default CardNumber;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
  },
  number: { flex: 1, fontVariant: ['tabular-nums'], letterSpacing: 1.8 },
  copyButton: { marginRight: -spacing.md },
  confirmation: { bottom: '100%', position: 'absolute', right: 0 },
});
