import { isProfileComplete } from '../../functions/domain/statuses.js';
import { AccountStatusScreen } from '../screens/auth/AccountStatusScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BookingConfirmedScreen } from '../screens/booking/BookingConfirmedScreen';
import { PaymentScreen } from '../screens/booking/PaymentScreen';
import { ReceiptScreen } from '../screens/history/ReceiptScreen';
import { OfferedRidesScreen } from '../screens/offer/OfferedRidesScreen';
import { RideDetailScreen } from '../screens/search/RideDetailScreen';
import { SearchResultsScreen } from '../screens/search/SearchResultsScreen';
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
};

/** Returns the screens, by route name, that this session may open. The first is the initial one. */
export function selectRoutes(userId, profile) {
  if (!userId) return SIGNED_OUT_ROUTES;
  if (profile?.status !== 'active') return { AccountStatus: AccountStatusScreen };
  if (!isProfileComplete(profile)) return { ProfileSetup: ProfileSetupScreen };
  return MEMBER_ROUTES;
}
