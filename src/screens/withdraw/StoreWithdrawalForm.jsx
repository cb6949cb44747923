import { useState } from 'react';
import { Field } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { withdrawalsApi } from '../../api/withdrawalsApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { selectCachedHome } from '../../store/offlineCacheSlice';
import ChainField from './ChainField';

const PRESETS_CENTS = [20000, 50000, 80000, 100000];

const selectLastChainName = state =>
  selectCachedHome(state)?.movements.find(
    ({ type }) => type === 'storeWithdrawal',
  )?.counterparty;

const StoreWithdrawalForm = ({ chains }) => {
  const { t } = useTranslation();
  const lastChainName = useSelector(selectLastChainName);
  // Read once, because new initial values would reset the typed amount.
  const [initialValues] = useState({
    chainId: chains.find(({ name }) => name === lastChainName)?.id,
  });

  const findChain = chainId => chains.find(({ id }) => id === chainId);

  const renderMinimumPurchase = ({ input }) => {
    const minPurchaseCents =
      findChain(input.value)?.minPurchaseCents ??
      Math.min(...chains.map(chain => chain.minPurchaseCents));
    return (
      <Notice message={t('withdraw.minimumPurchase', { minPurchaseCents })} />
    );
  };

  return (
    <AmountFormScreen
      endpoint={withdrawalsApi.endpoints.createWithdrawal}
      getDebit={({ chainId }) => ({
        title: t('withdraw.confirm', { location: findChain(chainId).name }),
        body: { channel: 'store', chainId },
      })}
      getRules={({ chainId }) => ({
        limitCents: findChain(chainId)?.maxWithdrawCents,
        limitMessageKey: 'errors.chain_limit_exceeded',
      })}
      initialValues={initialValues}
      intro={
        <>
          <SectionTitle title={t('withdraw.chooseChain')} />
          <Field
            chains={chains}
            component={ChainField}
            name="chainId"
            validate={chainId =>
              findChain(chainId) ? undefined : t('withdraw.chainRequired')
            }
          />
        </>
      }
      presetsCents={PRESETS_CENTS}
      title={t('withdraw.storeHeader')}
    >
      <Field name="chainId" render={renderMinimumPurchase} />
    </AmountFormScreen>
  );
};

export default StoreWithdrawalForm;
