import { BookingListItem } from '../../components/booking/BookingListItem';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Button, StatusMessage } from '../../components/ui';
import { useProfile } from '../../hooks/useSession';
import { useGetBookingPageQuery } from '../../store/api/bookings';

export function HistoryScreen({ navigation }) {
  const isPilot = useProfile().roles.includes('pilot');
  return (
    <Screen
      title="History"
      kind="tab"
      isScrollable={false}
      headerAction={
        isPilot && (
          <Button
            label="My offered rides"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('OfferedRides')}
          />
        )
      }
    >
      <PagedList
        useQuery={useGetBookingPageQuery}
        renderItem={(booking) => <BookingListItem booking={booking} />}
        empty={
          <StatusMessage
            icon="history"
            title="No bookings yet"
            message="Book a ride from Home, and its receipt appears here."
          />
        }
      />
    </Screen>
  );
}
