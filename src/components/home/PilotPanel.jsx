import { useNavigation } from '@react-navigation/native';
import { Button, Text } from '../ui';

export function PilotPanel() {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="heading">Share your commute</Text>
      <Button
        label="My offered rides"
        variant="outline"
        onPress={() => navigation.navigate('OfferedRides')}
      />
    </>
  );
}
