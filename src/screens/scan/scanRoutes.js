/** The screen for each `type` of `POST /scans`. It gets the result as `params.scan`. */
export const SCAN_ROUTES = {
  atm: 'AtmWithdrawal',
  recipient: 'Transfer',
  bill: 'ScannedBill',
  store: 'StorePayment',
};
