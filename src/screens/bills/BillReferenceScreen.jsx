import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { useLazyGetAmountDueQuery } from '../../api/billsApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import ScanRow from '../../components/ScanRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import BillerRow from './BillerRow';
import {
  buildMask,
  getDigits,
  listDigitCounts,
  matchesBiller,
} from './references';

const REFERENCE_ERRORS = ['invalid_bill_reference', 'unknown_bill_reference'];
// The width of one bold digit with its share of the spaces, and of the margins.
const DIGIT_WIDTH = 12;
const MARGIN_WIDTH = 60;

const BillReferenceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { biller } = route.params;
  const { width, fontScale } = useWindowDimensions();
  const [fetchAmountDue, { error }] = useLazyGetAmountDueQuery();
  const digitCounts = listDigitCounts(biller);
  const digitCountText = digitCounts.join(t('bills.reference.or'));
  const textWidth = digitCounts.at(-1) * DIGIT_WIDTH * fontScale;

  const validateReference = (digits = '') => {
    if (matchesBiller(biller, digits)) {
      return undefined;
    }
    return digitCounts.includes(digits.length)
      ? t('errors.invalid_bill_reference')
      : t('bills.reference.wrongLength', {
          digitCountText,
          typedCount: digits.length,
        });
  };

  const handleContinue = async ({ reference }) => {
    const bill = { billerId: biller.id, reference };
    const result = await fetchAmountDue(bill);
    // The holder may have left while the biller was answering.
    if (result.isSuccess && navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.navigate('BillDue', bill);
    }
    const code = result.error?.code;
    return REFERENCE_ERRORS.includes(code)
      ? { reference: t(`errors.${code}`) }
      : undefined;
  };

  return (
    <Form onSubmit={handleContinue}>
      {({ handleSubmit, submitting }) => (
        <Screen
          footer={
            <Button
              isLoading={submitting}
              label={t('bills.reference.submit')}
              onPress={() => handleSubmit()}
            />
          }
          header={<ScreenHeader title={t('bills.payHeader')} />}
        >
          <OfflineNotice />
          <ListGroup>
            <BillerRow biller={biller} />
          </ListGroup>
          <Field
            InputComponent={MaskInput}
            autoComplete="off"
            component={TextField}
            hint={t('bills.reference.length', { digitCountText })}
            inputMode="numeric"
            inputStyle={styles.input}
            label={t('bills.reference.label')}
            mask={text => buildMask(biller, text)}
            multiline={textWidth > width - MARGIN_WIDTH}
            name="reference"
            onSubmitEditing={() => handleSubmit()}
            parse={getDigits}
            placeholder=""
            submitBehavior="blurAndSubmit"
            validate={validateReference}
          />
          {!submitting && !REFERENCE_ERRORS.includes(error?.code) && (
            <ErrorNotice error={error} />
          )}
          <Notice
            icon="file-text"
            message={biller.hint}
            title={t('bills.reference.hintTitle')}
          />
          {biller.acceptsScan && (
            <ScanRow
              label={t('bills.scan.action')}
              onPress={() => navigation.navigate('BillScanner', { biller })}
            />
          )}
        </Screen>
      )}
    </Form>
  );
};

export default BillReferenceScreen;

const styles = StyleSheet.create({ input: { fontWeight: '700' } });
