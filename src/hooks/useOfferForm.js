import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { assertTripInArea } from '../../functions/domain/area/index.js';
import { assertValidOffer } from '../../functions/domain/offers.js';
import { offerFormSchema } from '../../functions/domain/schemas/rides.js';
import { usePublishRideMutation } from '../store/api/rides';
import { useRequestId } from './useRequestId';
import { useSchemaForm } from './useSchemaForm';
import { useServices } from './useServices';

const EMPTY_OFFER = {
  from: null,
  to: null,
  via: [],
  departAt: null,
  seats: 1,
  farePerSeat: '',
  genderPref: 'any',
  repeatDays: [],
};

/** The Offer ride form. It applies the server's own rules before it sends a request. */
export function useOfferForm(vehicles) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const form = useSchemaForm(offerFormSchema, { ...EMPTY_OFFER, vehicleId: vehicles[0].id });
  const values = useWatch({ control: form.control });
  const vehicle = vehicles.find(({ id }) => id === values.vehicleId) ?? vehicles[0];
  const [publishRide, request] = usePublishRideMutation();
  const { addRequestId, resetRequestId } = useRequestId();

  function showRefusal({ message, field, ends = [] }) {
    for (const name of field ? [field] : ends) form.setError(name, { message });
  }

  const submitOffer = form.handleSubmit(async (offer) => {
    try {
      assertTripInArea(offer);
      assertValidOffer(offer, vehicle, clock.now());
    } catch (refusal) {
      return showRefusal(refusal.details);
    }
    const { error } = await publishRide(addRequestId(offer));
    if (error) return showRefusal(error);
    resetRequestId();
    form.reset();
    navigation.navigate('OfferedRides');
  });

  const isFieldRefusal = Boolean(request.error?.field || request.error?.ends);
  return {
    ...form,
    values,
    vehicle,
    submitOffer,
    request: { ...request, error: isFieldRefusal ? null : request.error },
  };
}
