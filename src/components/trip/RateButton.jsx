import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { getRatingRefusal } from '../../../functions/domain/ratings.js';
import { REFUSAL_MESSAGES } from '../../../functions/domain/refusals.js';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { Button, Text } from '../ui';

export function RateButton({ booking }) {
  const navigation = useNavigation();
  const refusal = getRatingRefusal(booking, useProfile().id, useNow(MINUTE_MS));
  if (refusal === 'already_rated')
    return (
      <Text variant="small" tone="secondary">
        {REFUSAL_MESSAGES[refusal]}
      </Text>
    );
  if (refusal) return null;
  return (
    <Button
      label="Rate trip"
      icon="star"
      isCompact
      onPress={() => navigation.navigate('RateTrip', { bookings: [booking] })}
    />
  );
}
