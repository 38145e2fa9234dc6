import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { buildFunctionsUrl } from '../emulators';
import { LOGINS } from '../seed/logins';

const OUTBOX_POLL_INTERVAL_MS = 2000;

function PanelButton({ label, onPress }) {
  return (
    <Pressable role="button" style={styles.button} onPress={onPress}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

function Outbox({ emulatorHost }) {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const loadMessages = async () =>
      setMessages(await (await fetch(`${buildFunctionsUrl(emulatorHost)}/devOutbox`)).json());
    loadMessages();
    const timer = setInterval(loadMessages, OUTBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [emulatorHost]);

  const findName = (recipient) =>
    Object.values(LOGINS).find(({ id }) => id === recipient)?.name ?? recipient;
  return messages.slice(0, 5).map(({ channel, recipient, text }, index) => (
    <Text key={index} selectable style={styles.text}>
      {channel} to {findName(recipient)}: {text}
    </Text>
  ));
}

function DevPanel({ services: { auth, location, emulatorHost } }) {
  const [isOpen, setIsOpen] = useState(false);

  async function signInAs(userId) {
    // The Auth emulator accepts plain JSON as a custom token.
    await auth.signIn(JSON.stringify({ uid: userId }));
    setIsOpen(false);
  }

  return (
    <SafeAreaView testID="dev-panel" edges={['top']} style={styles.panel}>
      <PanelButton
        label={isOpen ? 'Close dev panel' : 'Dev panel'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <Text style={styles.heading}>SMS and pushes</Text>
          <Outbox emulatorHost={emulatorHost} />
          <Text style={styles.heading}>Sign in as</Text>
          {Object.values(LOGINS).map(({ id, name, description }) => (
            <PanelButton key={id} label={`${name} (${description})`} onPress={() => signInAs(id)} />
          ))}
          {location.presets && <Text style={styles.heading}>Phone position</Text>}
          {location.presets?.map((position) => (
            <PanelButton
              key={position.label}
              label={position.label}
              onPress={() => location.setPosition(position)}
            />
          ))}
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

/** Places the panel above the app, so that it covers none of the app's controls. */
export function addDevPanel(App, services) {
  return function DevApp() {
    return (
      <SafeAreaProvider>
        <DevPanel services={services} />
        <View style={styles.app}>
          <App />
        </View>
      </SafeAreaProvider>
    );
  };
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  panel: { maxHeight: '55%', backgroundColor: '#1d2b45' },
  content: { gap: 4, padding: 8 },
  button: { paddingHorizontal: 8, paddingVertical: 5, backgroundColor: '#2d4169' },
  heading: { marginTop: 6, color: '#ffd966', fontSize: 12, fontWeight: '700' },
  text: { color: 'white', fontSize: 12 },
});
