import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { formatDateTime } from '../../../functions/domain/time.js';
import { useProfile } from '../../hooks/useSession';
import { useGetUpcomingBookingsQuery } from '../../store/api/bookings';
import { roleViewChanged, selectRoleView } from '../../store/slices/session';
import { createThemedStyles, PANEL_GLOW, RADIUS, SIZE, SPACE } from '../../theme';
import { OfflineBanner } from '../layout/OfflineBanner';
import { ReturnToTripButton } from '../trip/ReturnToTripButton';
import { ChoiceField, Column, Row, Text, Touchable } from '../ui';

const ROLE_OPTIONS = [
  { value: 'rider', label: 'Rider' },
  { value: 'pilot', label: 'Owner-pilot' },
];

function describeNextBooking(bookings) {
  if (!bookings) return 'Upcoming rides';
  return bookings.length > 0 ? formatDateTime(bookings[0].departAt) : 'No upcoming rides';
}

export function HomeHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const roleView = useSelector(selectRoleView);
  const profile = useProfile();
  const { data: bookings } = useGetUpcomingBookingsQuery();
  const { top } = useSafeAreaInsets();

  return (
    <Column style={[styles.panel, { paddingTop: top + SPACE.md }]}>
      <Row>
        <Touchable style={styles.greeting} onPress={() => navigation.navigate('Upcoming')}>
          <Text variant="strong" numberOfLines={1}>
            {profile.name}
          </Text>
          <Text variant="caption" tone="gold">
            {describeNextBooking(bookings)}
          </Text>
        </Touchable>
        <ChoiceField
          label="Role"
          hidesLabel
          options={ROLE_OPTIONS}
          value={roleView}
          onChange={(role) => dispatch(roleViewChanged(role))}
        />
      </Row>
      <OfflineBanner />
      <ReturnToTripButton />
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    zIndex: 1,
    marginHorizontal: -SIZE.panelEdge,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
    borderWidth: SIZE.panelEdge,
    borderTopWidth: 0,
    borderColor: palette.accent,
    backgroundColor: palette.page,
    boxShadow: PANEL_GLOW,
  },
  greeting: { flex: 1 },
}));
