import { useState } from 'react';
import { ACCOUNT, DAY_MS, IMAGE } from '../../../functions/domain/limits.js';
import { formatIsoDate, parseIsoDate } from '../../../functions/domain/time.js';
import { toJpegDataUrl } from '../../utils/images';
import { GENDER_OPTIONS } from '../../utils/labels';
import { DateTimeField } from '../form/DateTimeField';
import { FormField } from '../form/FormField';
import { PhotoSourceDialog } from '../form/PhotoSourceDialog';
import { Avatar, Button, ChoiceField, Row, TextField } from '../ui';

const YEAR_MS = 365.25 * DAY_MS;
const TYPICAL_AGE_YEARS = 25;

const getBirthDateRange = (now) => ({
  min: now - ACCOUNT.maxAgeYears * YEAR_MS,
  max: now,
  initial: now - TYPICAL_AGE_YEARS * YEAR_MS,
});

function BirthDateField({ value, onChange, error }) {
  return (
    <DateTimeField
      label="Date of birth"
      placeholder="Choose a date"
      mode="date"
      getRange={getBirthDateRange}
      error={error}
      value={value ? parseIsoDate(value) : null}
      onChange={(epochMs) => onChange(formatIsoDate(epochMs))}
    />
  );
}

function PortraitField({ value: photoUrl, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row gap="lg">
      <Avatar photoUrl={photoUrl} size={84} />
      <Button
        label={photoUrl ? 'Change photo' : 'Add photo'}
        icon="camera"
        variant="outline"
        isCompact
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PhotoSourceDialog
          title="Profile photo"
          isSelfie
          limits={IMAGE.thumbnail}
          onPick={(base64) => onChange(toJpegDataUrl(base64))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

export function ProfileFields({ control }) {
  return (
    <>
      <FormField as={PortraitField} control={control} name="photoUrl" />
      <FormField
        as={TextField}
        control={control}
        name="name"
        label="Full name"
        hint="As on your ID."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        as={ChoiceField}
        control={control}
        name="gender"
        label="Gender"
        options={GENDER_OPTIONS}
      />
      <FormField as={BirthDateField} control={control} name="dob" />
    </>
  );
}
