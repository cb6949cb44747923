import { formatMoney } from '../../utils/money';

/** The receipt's row for each field of `movement.details`, in order. */
const DETAIL_FORMATS = {
  location: String,
  reference: String,
  confirmationNumber: String,
  authorizedCents: formatMoney,
  refundedCents: formatMoney,
  originalFolio: String,
};

/** @returns {{name: string, value: string}[]} Labels are `receipt.details.<name>`. */
export const getDetailRows = ({ details, amountCents, status }) => {
  const rows = Object.entries(DETAIL_FORMATS)
    .filter(([name]) => details?.[name])
    .map(([name, format]) => ({ name, value: format(details[name]) }));

  if (status !== 'failed' && details?.requestedCents > amountCents) {
    return [
      ...rows,
      { name: 'requestedCents', value: formatMoney(details.requestedCents) },
      { name: 'deliveredCents', value: formatMoney(amountCents) },
      { name: 'chargedCents', value: formatMoney(amountCents) },
    ];
  }
  return rows;
};
