import { MAX_SEATS } from '../../../functions/domain/limits.js';
import { MISSING_PLACE_MESSAGE } from '../../../functions/domain/schemas/fields.js';
import { formatCount } from '../../../functions/domain/text.js';
import { formatDateTime } from '../../../functions/domain/time.js';
import {
  formatGender,
  GENDER_PREFERENCE_OPTIONS,
  joinDetails,
  VEHICLE_OPTIONS,
} from '../../utils/labels';
import { DepartureField } from '../form/DepartureField';
import { PlaceField } from '../place/PlaceField';
import { Button, ChoiceField, Stepper } from '../ui';

const summarizeOptions = ({ departAt, seats, genderPref }) =>
  joinDetails(
    departAt ? formatDateTime(departAt) : 'Now',
    formatCount(seats, 'seat'),
    `${formatGender(genderPref) ?? 'Any'} pilot`,
  );

export function FindRideForm({ search, hasSubmitted, isExpanded, onChange, onExpand }) {
  const bindField = (name) => ({
    value: search[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const summary = summarizeOptions(search);

  return (
    <>
      {['from', 'to'].map((end) => (
        <PlaceField
          key={end}
          end={end}
          otherPlace={search.from ?? search.to}
          error={hasSubmitted && !search[end] ? MISSING_PLACE_MESSAGE : null}
          {...bindField(end)}
        />
      ))}
      <ChoiceField
        label="Vehicle"
        hidesLabel
        options={VEHICLE_OPTIONS}
        {...bindField('vehicleType')}
      />
      {isExpanded ? (
        <>
          <DepartureField placeholder="Now" {...bindField('departAt')} />
          {search.departAt && (
            <Button
              label="Leave now instead"
              variant="link"
              isCompact
              onPress={() => onChange({ departAt: null })}
            />
          )}
          <Stepper label="Seats" max={MAX_SEATS[search.vehicleType]} {...bindField('seats')} />
          <ChoiceField
            label="Owner-pilot's gender"
            options={GENDER_PREFERENCE_OPTIONS}
            {...bindField('genderPref')}
          />
        </>
      ) : (
        <Button
          label={summary}
          aria-label={`Change options: ${summary}`}
          icon="tune-variant"
          variant="link"
          isCompact
          onPress={onExpand}
        />
      )}
    </>
  );
}
