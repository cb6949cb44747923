import PaymentCodeScreen from '../screens/pay/PaymentCodeScreen';
import PayScreen from '../screens/pay/PayScreen';
import StorePaymentScreen from '../screens/pay/StorePaymentScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import AtmWithdrawalScreen from '../screens/withdraw/AtmWithdrawalScreen';
import BranchWithdrawalScreen from '../screens/withdraw/BranchWithdrawalScreen';
import StoreWithdrawalScreen from '../screens/withdraw/StoreWithdrawalScreen';
import WithdrawScreen from '../screens/withdraw/WithdrawScreen';

export const CASH_SCREENS = {
  Withdraw: WithdrawScreen,
  StoreWithdrawal: StoreWithdrawalScreen,
  AtmWithdrawal: AtmWithdrawalScreen,
  BranchWithdrawal: BranchWithdrawalScreen,
  Pay: PayScreen,
  PaymentCode: PaymentCodeScreen,
  StorePayment: StorePaymentScreen,
  Scan: ScanScreen,
};
