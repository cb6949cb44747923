import BenefitsScreen from '../screens/benefits/BenefitsScreen';
import CaseScreen from '../screens/cases/CaseScreen';
import CasesScreen from '../screens/cases/CasesScreen';
import ReportProblemScreen from '../screens/cases/ReportProblemScreen';
import CollectScreen from '../screens/collect/CollectScreen';
import DeleteAccountScreen from '../screens/deletion/DeleteAccountScreen';
import DeletionRequestedScreen from '../screens/deletion/DeletionRequestedScreen';
import FailedRequestScreen from '../screens/moneyRequest/FailedRequestScreen';
import PendingRequestScreen from '../screens/moneyRequest/PendingRequestScreen';
import MonthScreen from '../screens/month/MonthScreen';
import PinOfferScreen from '../screens/pin/PinOfferScreen';
import SetPinScreen from '../screens/pin/SetPinScreen';
import UnlockScreen from '../screens/pin/UnlockScreen';
import MovementScreen from '../screens/receipt/MovementScreen';

import MainTabs from './MainTabs';
import {
  INFORMATION_SCREENS,
  PROFILE_SCREENS,
  SIGNED_OUT_SCREENS,
} from './accountScreens';
import { CASH_SCREENS } from './cashScreens';
import { BILL_SCREENS } from './billScreens';
import { TRANSFER_SCREENS } from './transferScreens';
import { CARD_SCREENS } from './cardScreens';

/** The screens that exist in each session status; the first one opens. */
export const SCREENS_BY_SESSION_STATUS = {
  signedOut: { ...SIGNED_OUT_SCREENS, ...INFORMATION_SCREENS },
  pinOffer: {
    PinOffer: PinOfferScreen,
    SetPin: SetPinScreen,
    ...INFORMATION_SCREENS,
  },
  locked: {
    Unlock: UnlockScreen,
    SetPin: SetPinScreen,
    ...INFORMATION_SCREENS,
  },
  deletionRequested: {
    DeletionRequested: DeletionRequestedScreen,
    ...INFORMATION_SCREENS,
  },
  unlocked: {
    Tabs: MainTabs,
    Collect: CollectScreen,
    Benefits: BenefitsScreen,
    Month: MonthScreen,
    ...BILL_SCREENS,
    ...TRANSFER_SCREENS,
    ...CARD_SCREENS,
    ...CASH_SCREENS,
    Movement: MovementScreen,
    PendingRequest: PendingRequestScreen,
    FailedRequest: FailedRequestScreen,
    ReportProblem: ReportProblemScreen,
    Cases: CasesScreen,
    Case: CaseScreen,
    DeleteAccount: DeleteAccountScreen,
    SetPin: SetPinScreen,
    ...PROFILE_SCREENS,
    ...INFORMATION_SCREENS,
  },
};
