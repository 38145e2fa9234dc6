import { checkTrip } from '../../../functions/domain/area/index.js';
import { formatFareRange, getFareRange } from '../../../functions/domain/fares.js';
import { getOfferRoute } from '../../../functions/domain/offers.js';
import { measureRouteKm } from '../../../functions/domain/routes.js';
import { useOfferForm } from '../../hooks/useOfferForm';
import {
  GENDER_PREFERENCE_OPTIONS,
  joinDetails,
  VEHICLE_ICONS,
  WEEKDAY_OPTIONS,
} from '../../utils/labels';
import { DepartureField } from '../form/DepartureField';
import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';
import { Screen } from '../layout/Screen';
import { PlaceField } from '../place/PlaceField';
import { ChoiceField, MultiChoiceField, Stepper, TextField } from '../ui';
import { RouteField } from './RouteField';

const LABEL_HINT = 'Anyone who searches sees this name, so leave out your door number.';

const toVehicleOption = ({ id, type, model, plate }) => ({
  value: id,
  label: joinDetails(model, plate),
  icon: VEHICLE_ICONS[type],
});

export function OfferForm({ vehicles, screenProps }) {
  const { control, hasFieldErrors, values, vehicle, submitOffer, request } = useOfferForm(vehicles);
  const { from, to } = values;
  const hasRoute = checkTrip(values).status === 'inside';
  const fareHint = hasRoute
    ? `${formatFareRange(getFareRange(measureRouteKm(getOfferRoute(values))))} for this route.`
    : 'Choose the route to see its fare range.';

  return (
    <Screen
      {...screenProps}
      footer={
        <SubmitButton
          label="Publish ride"
          request={request}
          hasFieldErrors={hasFieldErrors}
          onPress={submitOffer}
        />
      }
    >
      <FormField
        as={ChoiceField}
        control={control}
        name="vehicleId"
        label="Vehicle"
        options={vehicles.map(toVehicleOption)}
      />
      <FormField
        as={PlaceField}
        control={control}
        name="from"
        end="from"
        otherPlace={to}
        labelHint={LABEL_HINT}
      />
      <FormField
        as={PlaceField}
        control={control}
        name="to"
        end="to"
        otherPlace={from}
        labelHint={LABEL_HINT}
      />
      {hasRoute && <FormField as={RouteField} control={control} name="via" from={from} to={to} />}
      <FormField
        as={DepartureField}
        control={control}
        name="departAt"
        placeholder="Choose a date and time"
      />
      <FormField as={Stepper} control={control} name="seats" label="Seats" max={vehicle.seats} />
      <FormField
        as={TextField}
        control={control}
        name="farePerSeat"
        label="Fare per seat"
        prefix="₹"
        hint={fareHint}
        keyboardType="number-pad"
      />
      <FormField
        as={ChoiceField}
        control={control}
        name="genderPref"
        label="Riders' gender"
        options={GENDER_PREFERENCE_OPTIONS}
      />
      <FormField
        as={MultiChoiceField}
        control={control}
        name="repeatDays"
        label="Repeat on"
        hint="Optional. The ride is offered only on these days, from the date above."
        options={WEEKDAY_OPTIONS}
      />
    </Screen>
  );
}
