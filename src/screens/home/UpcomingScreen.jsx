import { BookingListItem } from '../../components/booking/BookingListItem';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { Button, StatusMessage } from '../../components/ui';
import { useGetUpcomingBookingsQuery } from '../../store/api/bookings';

export function UpcomingScreen({ navigation }) {
  return (
    <Screen title="Upcoming" kind="tab" isScrollable={false}>
      <QueryList
        query={useGetUpcomingBookingsQuery()}
        renderItem={(booking) => <BookingListItem booking={booking} />}
        empty={
          <StatusMessage
            icon="calendar-clock"
            title="No upcoming rides"
            message="Rides you book appear here."
          >
            <Button label="Find a ride" onPress={() => navigation.navigate('Home')} />
          </StatusMessage>
        }
      />
    </Screen>
  );
}
