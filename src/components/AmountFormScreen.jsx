import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { useAvailableCents } from '../hooks/useAvailableCents';
import { useDebit } from '../hooks/useDebit';
import { getAmountError } from '../utils/amountRules';
import { parseAmount } from '../utils/money';
import AmountField from './AmountField';
import Button from './Button';
import OfflineNotice from './OfflineNotice';
import PinSheet from './PinSheet';
import RefusalNotice from './RefusalNotice';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import SectionTitle from './SectionTitle';

/**
 * A debit of a typed amount, confirmed with the PIN.
 *
 * @param {object} props
 * @param {string} props.title
 * @param props.endpoint The mutation, as for useDebit.
 * @param {(values: object) => {title: string, body: object}} props.getDebit
 *   `amountCents` is added to the body.
 * @param {(values: object) => object} [props.getRules] As for getAmountError.
 * @param {(amountCents: number) => string | undefined} [props.getSubmitError]
 *   For a rule that half-typed amounts break, so it is checked only on Continue.
 * @param {number[]} [props.presetsCents]
 * @param {object} [props.initialValues]
 * @param {React.ReactNode} [props.intro] Above the amount; it may hold Fields.
 * @param {React.ReactNode} [props.children] Below the amount.
 */
const AmountFormScreen = ({
  title,
  endpoint,
  getDebit,
  getRules,
  getSubmitError,
  presetsCents,
  initialValues,
  intro,
  children,
}) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const debit = useDebit(endpoint);

  const validateForm = values => ({
    amount: getAmountError(
      values.amount,
      { availableCents, ...getRules?.(values) },
      t,
    ),
  });

  const handleContinue = values => {
    const amountCents = parseAmount(values.amount);
    const submitError = getSubmitError?.(amountCents);
    if (submitError) {
      return { amount: submitError };
    }
    const { body, ...terms } = getDebit(values);
    debit.confirmDebit({
      ...terms,
      amountCents,
      body: { ...body, amountCents },
    });
    return undefined;
  };

  return (
    <Form
      initialValues={initialValues}
      onSubmit={handleContinue}
      validate={validateForm}
    >
      {({ errors, handleSubmit, values }) => (
        <Screen
          footer={
            <Button
              isDisabled={
                !debit.canSend ||
                Boolean(parseAmount(values.amount) && errors.amount)
              }
              label={t('common.continue')}
              onPress={() => handleSubmit()}
            />
          }
          header={<ScreenHeader title={title} />}
        >
          <OfflineNotice />
          <RefusalNotice error={debit.error} />
          {intro}
          <SectionTitle title={t('amount.title')} />
          <Field
            component={AmountField}
            name="amount"
            presetsCents={presetsCents}
          />
          {children}
          <PinSheet {...debit.pinSheetProps} />
        </Screen>
      )}
    </Form>
  );
};

export default AmountFormScreen;
