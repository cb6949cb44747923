import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { withdrawalsApi } from '../../api/withdrawalsApi';
import AmountField from '../../components/AmountField';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import RefusalNotice from '../../components/RefusalNotice';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { useDebit } from '../../hooks/useDebit';
import { getAmountError } from '../../utils/amountRules';
import { parseAmount } from '../../utils/money';
import ChainField from './ChainField';

const PRESETS_CENTS = [20000, 50000, 80000, 100000];

const StoreWithdrawalForm = ({ header, chains }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const debit = useDebit(withdrawalsApi.endpoints.createWithdrawal);

  const findChain = chainId => chains.find(({ id }) => id === chainId);

  const validateForm = ({ chainId, amount }) => ({
    chainId: findChain(chainId) ? undefined : t('withdraw.chainRequired'),
    amount: getAmountError(
      amount,
      {
        availableCents,
        limitCents: findChain(chainId)?.maxWithdrawCents,
        limitMessageKey: 'errors.chain_limit_exceeded',
      },
      t,
    ),
  });

  const handleContinue = ({ chainId, amount }) => {
    const amountCents = parseAmount(amount);
    debit.confirmDebit({
      title: t('withdraw.confirmStore', { chain: findChain(chainId).name }),
      amountCents,
      body: { channel: 'store', chainId, amountCents },
    });
  };

  return (
    <Form onSubmit={handleContinue} validate={validateForm}>
      {({ errors, handleSubmit, values }) => {
        const isOverLimit = Boolean(
          parseAmount(values.amount) && errors.amount,
        );
        const minPurchaseCents =
          findChain(values.chainId)?.minPurchaseCents ??
          Math.min(...chains.map(chain => chain.minPurchaseCents));

        return (
          <Screen
            footer={
              <Button
                isDisabled={!debit.canSend || isOverLimit}
                label={t('common.continue')}
                onPress={() => handleSubmit()}
              />
            }
            header={header}
          >
            <OfflineNotice />
            <RefusalNotice error={debit.error} />
            <SectionTitle title={t('withdraw.chooseChain')} />
            <Field chains={chains} component={ChainField} name="chainId" />
            <SectionTitle title={t('amount.title')} />
            <Field
              component={AmountField}
              name="amount"
              presetsCents={PRESETS_CENTS}
            />
            <Notice
              message={t('withdraw.minimumPurchase', { minPurchaseCents })}
            />
            <PinSheet {...debit.pinSheetProps} />
          </Screen>
        );
      }}
    </Form>
  );
};

export default StoreWithdrawalForm;
