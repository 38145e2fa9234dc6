import { useNavigation } from '@react-navigation/native';
import { returnToTab } from '../../utils/navigation';
import { Button, Notice } from '../ui';

export function BookingRefusal({ message, detail = 'Nothing was charged.' }) {
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="danger" message={message} detail={detail} />
      <Button label="Back to search" onPress={() => returnToTab(navigation, 'Home')} />
    </>
  );
}
