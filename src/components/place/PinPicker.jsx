import { useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { labelField } from '../../../functions/domain/schemas/fields.js';
import { useLocator } from '../../hooks/useLocator';
import { SPACE } from '../../theme';
import { centerCamera, CITY_SPAN_DEGREES, STREET_SPAN_DEGREES } from '../../utils/camera';
import { Screen } from '../layout/Screen';
import { AreaMap } from '../map/AreaMap';
import { CityShortcuts } from '../map/CityShortcuts';
import { Button, Icon, IconButton, Text, TextField } from '../ui';
import { AreaStatus } from './AreaStatus';

const PIN_SIZE = 44;

/** A full-screen map that moves under a fixed pin. A null `initialLabel` picks an unnamed point. */
export function PinPicker({ title, initialCamera, initialLabel, labelHint, onConfirm, onDismiss }) {
  const [camera, setCamera] = useState(initialCamera);
  const [point, setPoint] = useState({ lat: initialCamera.lat, lng: initialCamera.lng });
  const [label, setLabel] = useState(initialLabel);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { locateUser, isLocating, problem } = useLocator();
  const parsedLabel = label === null ? null : labelField.safeParse(label);

  function movePin({ lat, lng }, spanDegrees) {
    setPoint({ lat, lng });
    setCamera(centerCamera({ lat, lng }, spanDegrees));
  }

  async function moveToUser() {
    Keyboard.dismiss();
    const userPoint = await locateUser();
    if (userPoint) movePin(userPoint, STREET_SPAN_DEGREES);
  }

  function confirmPin() {
    setHasSubmitted(true);
    if (!parsedLabel) onConfirm(point);
    else if (parsedLabel.success) onConfirm({ ...point, label: parsedLabel.data });
  }

  const footer = (
    <>
      <AreaStatus point={point} />
      {problem && (
        <Text variant="caption" tone="secondary">
          {problem}
        </Text>
      )}
      {parsedLabel && (
        <TextField
          label="Name of this place"
          placeholder="A landmark, gate or stop"
          hint={labelHint}
          error={hasSubmitted ? parsedLabel.error?.issues[0].message : null}
          value={label}
          onChange={setLabel}
          returnKeyType="done"
        />
      )}
      <Button label="Confirm pin" onPress={confirmPin} />
    </>
  );

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Screen
        title={title}
        onBack={onDismiss}
        headerAction={
          <IconButton
            icon="crosshairs-gps"
            label="Use my location"
            disabled={isLocating}
            onPress={moveToUser}
          />
        }
        footer={footer}
        isScrollable={false}
      >
        <AreaMap camera={camera} onCenterChange={setPoint} onPress={movePin}>
          <View style={styles.pinLayer}>
            <Icon name="map-marker" size={PIN_SIZE} tone="text" />
          </View>
          <CityShortcuts
            style={styles.cities}
            onSelect={(city) => movePin(city, CITY_SPAN_DEGREES)}
          />
        </AreaMap>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The glyph's tip is at 11/12 of its height; the padding puts the tip on the map's centre.
  pinLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: (PIN_SIZE * 5) / 6,
    pointerEvents: 'none',
  },
  cities: { marginTop: SPACE.sm },
});
