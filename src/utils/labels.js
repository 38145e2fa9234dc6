import { formatMobileNumber } from '../../functions/domain/text.js';

export const VEHICLE_ICONS = { bike: 'motorbike', car: 'car' };

export const VEHICLE_OPTIONS = [
  { value: 'bike', label: 'Bike', icon: VEHICLE_ICONS.bike },
  { value: 'car', label: 'Car', icon: VEHICLE_ICONS.car },
];

export const GENDER_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
];

export const GENDER_PREFERENCE_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

export const formatGender = (gender) => GENDER_OPTIONS.find(({ value }) => value === gender)?.label;
export const formatRating = (rating) => (rating === null ? 'New' : `★ ${rating.toFixed(1)}`);
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
  (label, index) => ({ value: index + 1, label }),
);

export const formatWeekdays = (weekdays) =>
  WEEKDAY_OPTIONS.filter(({ value }) => weekdays.includes(value))
    .map(({ label }) => label)
    .join(', ');

export const formatContact = ({ name, phone }) => `${name}\n${formatMobileNumber(phone)}`;

export const SUBJECT_LABELS = {
  identity: 'Identity',
  licence: 'Driving licence',
  vehicle: 'Vehicle',
};

export const DOCUMENT_LABELS = {
  id_front: 'ID front',
  id_back: 'ID back',
  selfie: 'Selfie',
  licence: 'Licence',
  rc: 'Registration',
};
