import { RATING } from '../../../functions/domain/limits.js';
import { getBookingRole, RATING_TAGS } from '../../../functions/domain/ratings.js';
import { rateBookingSchema } from '../../../functions/domain/schemas/bookings.js';
import { ReportButton } from '../../components/booking/ReportButton';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberLink } from '../../components/ride/MemberLink';
import { BookingSosButton } from '../../components/trip/SosButton';
import { StarField } from '../../components/trip/StarField';
import { Button, Card, MultiChoiceField, TextField } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useProfile } from '../../hooks/useSession';
import { useRateBookingMutation } from '../../store/api/trips';
import { returnToTab } from '../../utils/navigation';

const TAG_OPTIONS = RATING_TAGS.map((tag) => ({ value: tag, label: tag }));

/** Rates the other party of each of `route.params.bookings` in turn. */
export function RateTripScreen({ navigation, route }) {
  const [booking, ...remainingBookings] = route.params.bookings;
  const isRider = getBookingRole(booking, useProfile().id) === 'rider';
  const form = useSchemaForm(rateBookingSchema, {
    bookingId: booking.id,
    stars: 0,
    tags: [],
    comment: '',
  });
  const { control } = form;
  const [rateBooking, request] = useRateBookingMutation();

  function showNext() {
    if (remainingBookings.length > 0)
      navigation.replace('RateTrip', { bookings: remainingBookings });
    else returnToTab(navigation, 'Home');
  }

  return (
    <FormScreen
      title="Rate trip"
      submitLabel="Submit rating"
      headerAction={
        <>
          <Button label="Skip" variant="link" isCompact onPress={showNext} />
          {isRider && <BookingSosButton booking={booking} />}
        </>
      }
      form={form}
      request={request}
      onSubmit={rateBooking}
      onSuccess={showNext}
    >
      <Card>
        {isRider ? (
          <MemberLink userId={booking.pilotId} member={booking.pilot} />
        ) : (
          <MemberLink userId={booking.riderId} member={booking.rider} />
        )}
        <FormField as={StarField} control={control} name="stars" />
      </Card>
      <FormField
        as={MultiChoiceField}
        control={control}
        name="tags"
        label="What stood out?"
        options={TAG_OPTIONS}
      />
      <FormField
        as={TextField}
        control={control}
        name="comment"
        label="Comment"
        hint={`Optional, up to ${RATING.maxCommentLength} characters.`}
        multiline
      />
      <ReportButton booking={booking} />
    </FormScreen>
  );
}
