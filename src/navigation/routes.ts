import type { DeskStayDetail } from '@liftlane/core/api/desk';
import type { OperatedGarage } from '@liftlane/core/api/garages';
import type { Gate } from '@liftlane/core/api/gates';
import type { Invoice } from '@liftlane/core/api/invoices';
import type {
  PaymentChoice,
  Session,
  VisitedGarage,
} from '@liftlane/core/api/parking';
import type { Quote, Rates } from '@liftlane/core/api/pricing';
import type { Vehicle } from '@liftlane/core/api/vehicles';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Download } from '../services/downloads';

interface ScannedEntry {
  payload: string;
  gateName: string;
  garage: VisitedGarage;
  rates: Rates;
}

/** What the driver has just agreed to. An exit with no `payload` pays for a stay that is already over. */
export type Passage =
  | {
      direction: 'entry';
      garage: VisitedGarage;
      payload: string;
      vehicleId: string;
    }
  | {
      direction: 'exit';
      garage: VisitedGarage;
      payload?: string;
      sessionId: string;
      payment: PaymentChoice;
    };

export type TabRoutes = {
  Garages: undefined;
  Admin: undefined;
  Scan: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GarageDetail: { id: string; stayMinutes?: number };
  VehiclePick: ScannedEntry;
  CheckInConfirm: ScannedEntry & { vehicle: Vehicle };
  PaymentSummary: {
    session: Session;
    scan?: { payload: string; quote: Quote };
    hasPriceChanged?: boolean;
    chosenCardId?: string;
  };
  GateOpening: Passage;
  Invoice: { sessionId: string; lastKnown?: Session; isReceipt?: boolean };
  Document: Download & { title: string };
  VehicleForm: { vehicle?: Vehicle };
  Cards: undefined;
  AddCard: undefined;
  EditAccount: { name: string; phone: string };
  NewPassword: undefined;
  ConfirmEmail: { email: string };
  DeleteAccount: undefined;
  About: undefined;

  ManageGarage: { garageId: string };
  GarageForm: { garage?: OperatedGarage };
  HoursForm: { garage: OperatedGarage; isNew?: boolean };
  RatesForm: { garage: OperatedGarage; isNew?: boolean };
  Gates: { garageId: string };
  GateForm: { garageId: string; gate?: Gate };
  Team: { garageId: string };
  Desk: { garageId: string; view: 'parked' | 'attention' };
  DeskStay: { stayId: string };
  OpenGate: { garageId: string; stay?: DeskStayDetail };
  EndStay: { stay: DeskStayDetail };
  Refund: { invoice: Invoice };
  DeskLog: { garageId: string };
  Takings: { garage: OperatedGarage };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- This is how React Navigation learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
