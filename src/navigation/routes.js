import { isProfileComplete, isVerifier } from '../../functions/domain/statuses.js';
import { AccountStatusScreen } from '../screens/auth/AccountStatusScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BookingConfirmedScreen } from '../screens/booking/BookingConfirmedScreen';
import { PaymentScreen } from '../screens/booking/PaymentScreen';
import { ReceiptScreen } from '../screens/history/ReceiptScreen';
import { MemberScreen } from '../screens/network/MemberScreen';
import { OfferedRidesScreen } from '../screens/offer/OfferedRidesScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { EmergencyContactsScreen } from '../screens/profile/EmergencyContactsScreen';
import { SettingsScreen } from '../screens/profile/SettingsScreen';
import { VehicleFormScreen } from '../screens/profile/VehicleFormScreen';
import { VehiclesScreen } from '../screens/profile/VehiclesScreen';
import { VerificationScreen } from '../screens/profile/VerificationScreen';
import { ApplicationScreen } from '../screens/review/ApplicationScreen';
import { VerifierDeskScreen } from '../screens/review/VerifierDeskScreen';
import { RideDetailScreen } from '../screens/search/RideDetailScreen';
import { SearchResultsScreen } from '../screens/search/SearchResultsScreen';
import { PilotTripScreen } from '../screens/trip/PilotTripScreen';
import { RateTripScreen } from '../screens/trip/RateTripScreen';
import { RiderTripScreen } from '../screens/trip/RiderTripScreen';
import { HomeTabs } from './HomeTabs';

const SIGNED_OUT_ROUTES = { Welcome: WelcomeScreen, SignIn: SignInScreen, Code: CodeScreen };

const MEMBER_ROUTES = {
  Tabs: HomeTabs,
  SearchResults: SearchResultsScreen,
  RideDetail: RideDetailScreen,
  Payment: PaymentScreen,
  BookingConfirmed: BookingConfirmedScreen,
  Receipt: ReceiptScreen,
  OfferedRides: OfferedRidesScreen,
  RiderTrip: RiderTripScreen,
  PilotTrip: PilotTripScreen,
  RateTrip: RateTripScreen,
  Member: MemberScreen,
  EditProfile: EditProfileScreen,
  Verification: VerificationScreen,
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
  Settings: SettingsScreen,
  EmergencyContacts: EmergencyContactsScreen,
};

const STAFF_ROUTES = { VerifierDesk: VerifierDeskScreen, Application: ApplicationScreen };

/** Returns the screens, by route name, that this session may open. The first is the initial one. */
export function selectRoutes(userId, profile) {
  if (!userId) return SIGNED_OUT_ROUTES;
  if (profile?.status !== 'active') return { AccountStatus: AccountStatusScreen };
  if (!isProfileComplete(profile)) return { ProfileSetup: ProfileSetupScreen };
  return isVerifier(profile) ? { ...MEMBER_ROUTES, ...STAFF_ROUTES } : MEMBER_ROUTES;
}
