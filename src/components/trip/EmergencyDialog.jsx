import { useDispatch } from 'react-redux';
import { TRIP } from '../../../functions/domain/limits.js';
import { useSos } from '../../hooks/useSos';
import { sosClosed } from '../../store/slices/sos';
import { Button, ConfirmDialog, ErrorNotice, Text } from '../ui';

export function EmergencyDialog({ sos }) {
  const dispatch = useDispatch();
  const { openDialer, composeSms, contacts, error } = useSos(sos);
  return (
    <ConfirmDialog title="Emergency" dismissLabel="Close" onDismiss={() => dispatch(sosClosed())}>
      <ErrorNotice error={error} />
      <Button
        label={`Call ${TRIP.emergencyNumber}`}
        icon="phone"
        variant="danger"
        onPress={openDialer}
      />
      {contacts.length > 0 && (
        <Button label="Write SMS to my contacts" icon="message-alert" onPress={composeSms} />
      )}
      <Text variant="small" tone="secondary">
        {contacts.length > 0
          ? `Press Send in your SMS app to reach ${contacts.map(({ name }) => name).join(', ')}.`
          : 'You have no emergency contacts. You can add them in Settings.'}
      </Text>
    </ConfirmDialog>
  );
}
