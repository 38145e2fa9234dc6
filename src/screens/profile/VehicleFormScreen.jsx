import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_SEATS } from '../../../functions/domain/limits.js';
import { vehicleSchema } from '../../../functions/domain/schemas/verification.js';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ChoiceField, Notice, Stepper, TextField } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSaveVehicleMutation } from '../../store/api/vehicles';
import { VEHICLE_OPTIONS } from '../../utils/labels';

const DEFAULT_SEATS = { bike: 1, car: 3 };
const NEW_VEHICLE = { type: 'car', model: '', colour: '', plate: '', seats: DEFAULT_SEATS.car };

export function VehicleFormScreen({ navigation, route }) {
  const vehicle = route.params?.vehicle;
  const { createId } = useServices();
  const [id] = useState(() => vehicle?.id ?? createId());
  const form = useSchemaForm(vehicleSchema, vehicle ?? NEW_VEHICLE);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const [saveVehicle, request] = useSaveVehicleMutation();

  function changeType(newType) {
    if (newType === type) return;
    form.setValue('type', newType, { shouldDirty: true });
    form.setValue('seats', DEFAULT_SEATS[newType], { shouldDirty: true });
  }

  // Saving clears the verification, so an unchanged vehicle is not saved.
  const submitVehicle = (values) =>
    form.isDirty ? saveVehicle({ id, ...values }) : navigation.goBack();

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
      submitLabel="Save vehicle"
      form={form}
      request={request}
      onSubmit={submitVehicle}
    >
      {vehicle && <Notice message="After a change, this vehicle must be verified again." />}
      <ChoiceField label="Type" options={VEHICLE_OPTIONS} value={type} onChange={changeType} />
      <FormField
        as={TextField}
        control={control}
        name="model"
        label="Make and model"
        autoCapitalize="words"
      />
      <FormField
        as={TextField}
        control={control}
        name="colour"
        label="Colour"
        autoCapitalize="words"
      />
      <FormField
        as={TextField}
        control={control}
        name="plate"
        label="Number plate"
        hint="For example, TS 09 EA 1234."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        as={Stepper}
        control={control}
        name="seats"
        label="Passenger seats"
        max={MAX_SEATS[type]}
      />
    </FormScreen>
  );
}
