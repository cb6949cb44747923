import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import Icon from '../../components/Icon';
import ListGroup from '../../components/ListGroup';
import { getFieldError } from '../../components/TextField';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../theme';
import LegalDocumentRow from '../legal/LegalDocumentRow';

/** A legal document and its checkbox, for `<Field component={ConsentField}>`. */
const ConsentField = ({ input, meta, documentName }) => {
  const { t } = useTranslation();
  const isChecked = Boolean(input.value);
  const errorMessage = getFieldError(meta);

  return (
    <View style={styles.field}>
      <ListGroup>
        <LegalDocumentRow
          documentName={documentName}
          subtitle={t('register.documents.read')}
        />
        <Touchable
          aria-checked={isChecked}
          onPress={() => input.onChange(!isChecked)}
          role="checkbox"
          style={styles.row}
        >
          <View
            style={[
              styles.box,
              isChecked && styles.checkedBox,
              Boolean(errorMessage) && styles.invalidBox,
            ]}
          >
            {isChecked && <Icon color={colors.textOnDark} name="check" />}
          </View>
          <AppText style={styles.label}>
            {t(`register.documents.accept.${documentName}`)}
          </AppText>
        </Touchable>
      </ListGroup>
      <FieldError message={errorMessage} />
    </View>
  );
};

export default ConsentField;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.inputBorder,
    borderRadius: 7,
    borderWidth: 2,
    height: 28,
    justifyContent: 'center',
    // Centres the box under the 42-point icon of the row above.
    marginHorizontal: 7,
    width: 28,
  },
  checkedBox: { backgroundColor: colors.link, borderColor: colors.link },
  invalidBox: { borderColor: colors.error },
  label: { flex: 1 },
});
