import { LinearGradient } from 'expo-linear-gradient';
import { Image, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import markImage from '../../../assets/mark.png';
import { Button, Column, Icon, Row, Text } from '../../components/ui';
import { createThemedStyles, SPACE, usePalette } from '../../theme';

const FEATURES = [
  { icon: 'check-decagram', text: 'Verified owner-pilots and riders' },
  { icon: 'shield-alert', text: 'Live tracking and SOS on every trip' },
  { icon: 'map-marker-radius', text: 'Across Andhra Pradesh and Telangana' },
];

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom }]}
    >
      <LinearGradient
        colors={[palette.amber, palette.selection]}
        style={[styles.hero, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Image aria-hidden source={markImage} tintColor={palette.onAccent} style={styles.mark} />
        <Text role="heading" variant="hero" tone="onAccent">
          Veldam
        </Text>
        <Text variant="heading" tone="onAccent" isCentered>
          వెళ్దాం · Let’s go together
        </Text>
      </LinearGradient>
      <Column gap="lg" style={styles.details}>
        <Text variant="title">Share a bike or car on your daily commute</Text>
        {FEATURES.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} tone="gold" size={22} />
            <Text tone="secondary">{text}</Text>
          </Row>
        ))}
        <Button
          label="Continue with mobile number"
          style={styles.action}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flexGrow: 1, backgroundColor: palette.page },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xxl,
    borderBottomLeftRadius: 96,
    borderBottomRightRadius: 96,
  },
  mark: { width: 112, height: 112 },
  details: { padding: SPACE.gutter, paddingTop: SPACE.xl },
  action: { marginTop: SPACE.sm },
}));
