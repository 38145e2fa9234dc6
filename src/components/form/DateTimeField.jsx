import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { formatDate, formatDateTime, IST_ZONE } from '../../../functions/domain/time.js';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog, Field, PickerButton } from '../ui';

// Android has no combined picker: it shows a date dialog, then a time dialog.
function AndroidPicker({ mode, initialDate, pickerProps, onConfirm, onDismiss }) {
  const { DateTimePicker } = useServices();
  const [pickedDay, setPickedDay] = useState(null);
  const step = pickedDay ? 'time' : 'date';
  const isLastStep = mode === 'date' || step === 'time';
  return (
    <DateTimePicker
      {...pickerProps}
      key={step}
      mode={step}
      display={mode === 'date' ? 'spinner' : 'default'}
      value={pickedDay ?? initialDate}
      onValueChange={(_event, date) => (isLastStep ? onConfirm(date) : setPickedDay(date))}
      onDismiss={onDismiss}
    />
  );
}

function InlinePicker({ label, mode, initialDate, pickerProps, onConfirm, onDismiss }) {
  const { DateTimePicker } = useServices();
  const [date, setDate] = useState(initialDate);
  return (
    <ConfirmDialog title={label} dismissLabel="Cancel" onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        mode={mode}
        display="spinner"
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </ConfirmDialog>
  );
}

// Memoized because the Android dialog resets its selection whenever its callbacks change.
const Picker = memo(Platform.OS === 'android' ? AndroidPicker : InlinePicker);

/** `value` is epoch milliseconds. `getRange(now)` returns the picker's `{ min, max, initial }`. */
export function DateTimeField({ label, placeholder, error, mode, value, getRange, onChange }) {
  const { clock } = useServices();
  const [openPickerProps, setOpenPickerProps] = useState(null);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  function openPicker() {
    const { min, max, initial } = getRange(clock.now());
    setOpenPickerProps({
      initialDate: new Date(value ?? initial),
      pickerProps: {
        minimumDate: new Date(min),
        maximumDate: new Date(max),
        timeZoneName: IST_ZONE,
      },
      onDismiss: () => setOpenPickerProps(null),
      onConfirm(date) {
        setOpenPickerProps(null);
        onChange(date.getTime());
      },
    });
  }

  return (
    <Field error={error}>
      <PickerButton
        label={label}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        value={value === null ? null : formatValue(value)}
        placeholder={placeholder}
        hasError={Boolean(error)}
        onPress={openPicker}
      />
      {openPickerProps && <Picker label={label} mode={mode} {...openPickerProps} />}
    </Field>
  );
}
