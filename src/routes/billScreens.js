import BillDueScreen from '../screens/bills/BillDueScreen';
import BillersScreen from '../screens/bills/BillersScreen';
import BillReferenceScreen from '../screens/bills/BillReferenceScreen';
import BillScannerScreen from '../screens/bills/BillScannerScreen';
import SavedReferenceScreen from '../screens/bills/SavedReferenceScreen';
import ScannedBillScreen from '../screens/bills/ScannedBillScreen';

export const BILL_SCREENS = {
  Billers: BillersScreen,
  BillReference: BillReferenceScreen,
  BillScanner: BillScannerScreen,
  ScannedBill: ScannedBillScreen,
  BillDue: BillDueScreen,
  SavedReference: SavedReferenceScreen,
};
