import { useTranslation } from 'react-i18next';

import { useAvailableCents } from '../hooks/useAvailableCents';
import { formatMoney } from '../utils/money';
import AppText from './AppText';

/** A debit's recipient, amount, fee and remaining balance. */
const DebitTerms = ({ title, amountCents, feeCents = 0 }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const remainingCents = Math.max(0, availableCents - amountCents - feeCents);

  return (
    <>
      <AppText align="center" color="textSecondary" variant="bodySmall">
        {title}
      </AppText>
      <AppText align="center" variant="amount">
        {formatMoney(amountCents)}
      </AppText>
      <AppText align="center" color="textSecondary" variant="bodySmall">
        {t(feeCents > 0 ? 'pin.termsWithFee' : 'pin.terms', {
          feeCents,
          remainingCents,
        })}
      </AppText>
    </>
  );
};

export default DebitTerms;
