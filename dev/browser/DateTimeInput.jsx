import { usePalette } from '../../src/theme';

/** Takes the props of @react-native-community/datetimepicker. The input shows IST. */
export function DateTimeInput({ mode, value, timeZoneName, onValueChange }) {
  const colorScheme = usePalette().isDark ? 'dark' : 'light';
  const isDate = mode === 'date';
  // The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
  const [day, time] = value.toLocaleString('sv-SE', { timeZone: timeZoneName }).split(' ');

  function handleChange(event) {
    const date = new Date(`${event.target.value}${isDate ? 'T00:00' : ''}+05:30`);
    if (!Number.isNaN(date.getTime())) onValueChange(event, date);
  }

  return (
    <input
      aria-label={isDate ? 'Date' : 'Date and time'}
      type={isDate ? 'date' : 'datetime-local'}
      defaultValue={isDate ? day : `${day}T${time.slice(0, 5)}`}
      onChange={handleChange}
      style={{
        font: '16px system-ui',
        padding: 14,
        borderRadius: 16,
        border: '1px solid gray',
        colorScheme,
      }}
    />
  );
}
