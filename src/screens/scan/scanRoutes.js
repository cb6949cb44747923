/** The screen for each `type` of `POST /scans`. It gets the result as `params.scan`. */
export const SCAN_ROUTES = {
  atm: 'AtmWithdrawal',
  bill: 'ScannedBill',
  store: 'StorePayment',
};
