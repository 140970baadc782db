import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../redux/signInSlice';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AddCardScreen } from '../screens/AddCard/AddCardScreen';
import { CardsScreen } from '../screens/Cards/CardsScreen';
import { CheckInConfirmScreen } from '../screens/CheckInConfirm/CheckInConfirmScreen';
import { ConfirmEmailScreen } from '../screens/ConfirmEmail/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { DeskScreen } from '../screens/Desk/DeskScreen';
import { DeskLogScreen } from '../screens/DeskLog/DeskLogScreen';
import { DeskStayScreen } from '../screens/DeskStay/DeskStayScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { EditAccountScreen } from '../screens/EditAccount/EditAccountScreen';
import { EndStayScreen } from '../screens/EndStay/EndStayScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { GarageDetailScreen } from '../screens/GarageDetail/GarageDetailScreen';
import { GarageFormScreen } from '../screens/GarageForm/GarageFormScreen';
import { GateFormScreen } from '../screens/GateForm/GateFormScreen';
import { GateOpeningScreen } from '../screens/GateOpening/GateOpeningScreen';
import { GatesScreen } from '../screens/Gates/GatesScreen';
import { HoursFormScreen } from '../screens/HoursForm/HoursFormScreen';
import { InvoiceScreen } from '../screens/Invoice/InvoiceScreen';
import { ManageGarageScreen } from '../screens/ManageGarage/ManageGarageScreen';
import { NewPasswordScreen } from '../screens/NewPassword/NewPasswordScreen';
import { OpenGateScreen } from '../screens/OpenGate/OpenGateScreen';
import { PaymentSummaryScreen } from '../screens/PaymentSummary/PaymentSummaryScreen';
import { RatesFormScreen } from '../screens/RatesForm/RatesFormScreen';
import { RefundScreen } from '../screens/Refund/RefundScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { TakingsScreen } from '../screens/Takings/TakingsScreen';
import { TeamScreen } from '../screens/Team/TeamScreen';
import { VehicleFormScreen } from '../screens/VehicleForm/VehicleFormScreen';
import { VehiclePickScreen } from '../screens/VehiclePick/VehiclePickScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { LiveData } from './LiveData';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  statusBarStyle: 'light',
  animation: 'slide_from_right',
  animationDuration: 250,
};

const visitorScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

const driverScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="GarageDetail" component={GarageDetailScreen} />
    <Stack.Screen name="VehiclePick" component={VehiclePickScreen} />
    <Stack.Screen name="CheckInConfirm" component={CheckInConfirmScreen} />
    <Stack.Screen name="PaymentSummary" component={PaymentSummaryScreen} />
    <Stack.Screen
      name="GateOpening"
      component={GateOpeningScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="Cards" component={CardsScreen} />
    <Stack.Screen name="AddCard" component={AddCardScreen} />
    <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

// Only the Admin tab leads to these.
const operatorScreens = (
  <>
    <Stack.Screen name="ManageGarage" component={ManageGarageScreen} />
    <Stack.Screen name="GarageForm" component={GarageFormScreen} />
    <Stack.Screen name="HoursForm" component={HoursFormScreen} />
    <Stack.Screen name="RatesForm" component={RatesFormScreen} />
    <Stack.Screen name="Gates" component={GatesScreen} />
    <Stack.Screen name="GateForm" component={GateFormScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Desk" component={DeskScreen} />
    <Stack.Screen name="DeskStay" component={DeskStayScreen} />
    <Stack.Screen name="OpenGate" component={OpenGateScreen} />
    <Stack.Screen name="EndStay" component={EndStayScreen} />
    <Stack.Screen name="Refund" component={RefundScreen} />
    <Stack.Screen name="DeskLog" component={DeskLogScreen} />
    <Stack.Screen name="Takings" component={TakingsScreen} />
  </>
);

export function Screens(): ReactElement {
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <NavigationContainer>
      {isSignedIn && <LiveData />}
      <Stack.Navigator screenOptions={screenOptions}>
        {isSignedIn ? driverScreens : visitorScreens}
        {isSignedIn && operatorScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
