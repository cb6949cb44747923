import { useTranslation } from 'react-i18next';

import { useAvailableCents } from '../hooks/useAvailableCents';
import { formatMoney } from '../utils/money';
import AppText from './AppText';
import CompactText from './CompactText';

/** A debit's recipient, amount, fee and remaining balance. */
const DebitTerms = ({ title, amountCents, feeCents = 0 }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const remainingCents = Math.max(0, availableCents - amountCents - feeCents);

  return (
    <>
      <CompactText align="center" color="textSecondary" variant="bodySmall">
        {title}
      </CompactText>
      <AppText align="center" variant="amount">
        {formatMoney(amountCents)}
      </AppText>
      <CompactText align="center" color="textSecondary" variant="bodySmall">
        {t(feeCents > 0 ? 'pin.termsWithFee' : 'pin.terms', {
          feeCents,
          remainingCents,
        })}
      </CompactText>
    </>
  );
};

export default DebitTerms;
