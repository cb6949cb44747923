import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { withdrawalsApi } from '../../api/withdrawalsApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CountdownPill from '../../components/CountdownPill';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useIsExpired } from '../../hooks/useServerClock';
import { selectMoneyRequest } from '../../store/moneyRequestSlice';

const PRESETS_CENTS = [20000, 50000, 100000, 200000];

const AtmWithdrawalScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { atmSessionId, expiresAt, limitCents, location, multipleCents, name } =
    params.scan;
  const title = t('withdraw.atmHeader');
  const isExpired = useIsExpired(expiresAt);
  const moneyRequest = useSelector(selectMoneyRequest);

  // An order in flight may have reached the server before the expiry.
  if (isExpired && !moneyRequest) {
    return (
      <Screen
        footer={
          <Button
            label={t('withdraw.atmScanAgain')}
            onPress={() => navigation.goBack()}
          />
        }
        header={<ScreenHeader title={title} />}
        isCentered
      >
        <EmptyState
          icon="clock"
          message={t('withdraw.atmExpiredMessage')}
          role="alert"
          title={t('withdraw.atmExpiredTitle')}
          tone="neutral"
        />
      </Screen>
    );
  }
  return (
    <AmountFormScreen
      endpoint={withdrawalsApi.endpoints.createWithdrawal}
      getDebit={() => ({
        title: t('withdraw.confirm', { location }),
        body: { channel: 'atm', atmSessionId },
      })}
      getRules={() => ({
        limitCents,
        limitMessageKey: 'errors.atm_limit_exceeded',
      })}
      getSubmitError={amountCents =>
        amountCents % multipleCents === 0
          ? undefined
          : t('errors.atm_amount_not_multiple', { multipleCents })
      }
      intro={
        <ListGroup>
          <ListRow
            icon="monitor"
            subtitle={name}
            title={location}
            tone="navy"
            trailing={<CountdownPill deadline={expiresAt} />}
          />
        </ListGroup>
      }
      presetsCents={PRESETS_CENTS}
      title={title}
    >
      <AppText color="textSecondary" variant="bodySmall">
        {t('withdraw.atmMultiple', { multipleCents })}
      </AppText>
      <Notice icon="shield" message={t('withdraw.atmWarning')} />
    </AmountFormScreen>
  );
};

export default AtmWithdrawalScreen;
