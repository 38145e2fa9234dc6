import { useEffect } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { isSubmitted } from '../../../functions/domain/statuses.js';
import { useDocumentSubmission } from '../../hooks/useDocumentSubmission';
import { SubmitButton } from '../form/SubmitButton';
import { Card, Notice, Row, Text } from '../ui';
import { DocumentTile } from './DocumentTile';
import { VerificationBadge } from './VerificationBadge';

const INSTRUCTIONS = {
  identity:
    'Use a masked Aadhaar, which shows only the last 4 digits, or another government ID. Add both sides and a selfie.',
  licence: 'Add the side that shows your name and photo.',
  vehicle: 'Add the registration certificate (RC) that shows this plate.',
};

function DocumentForm({ subject, vehicleId, onDirty }) {
  const { kinds, photoByKind, setPhoto, submitPhotos, request } = useDocumentSubmission({
    subject,
    vehicleId,
  });
  const isDirty = Object.keys(photoByKind).length > 0;
  useEffect(() => (isDirty ? onDirty() : undefined), [isDirty, onDirty]);
  const progressLabel = `${request.uploadedCount} of ${kinds.length} uploaded`;
  return (
    <>
      <Text variant="small" tone="secondary">
        {INSTRUCTIONS[subject]}
      </Text>
      <Row>
        {kinds.map((kind) => (
          <DocumentTile
            key={kind}
            kind={kind}
            base64={photoByKind[kind]?.base64}
            disabled={request.isLoading}
            onPick={(base64) => setPhoto(kind, base64)}
          />
        ))}
      </Row>
      {request.isLoading && (
        <View>
          <ProgressBar aria-label={progressLabel} progress={request.uploadedCount / kinds.length} />
        </View>
      )}
      <SubmitButton
        label={request.isLoading ? progressLabel : `Submit ${subject}`}
        isCompact
        request={request}
        onPress={submitPhotos}
      />
    </>
  );
}

/**
 * `blocker`, if given, replaces the form with what the user must do first.
 * `onDirty` is called when the form gets unsent photos, and returns the callback for when it has
 * none.
 */
export function VerificationCard({
  title,
  status: { state, rejectReason },
  blocker,
  ...formProps
}) {
  return (
    <Card testID={`verification-${formProps.subject}`}>
      <Row isSpread>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <VerificationBadge state={state} />
      </Row>
      {state === 'pending' && (
        <Text variant="small" tone="secondary">
          Our staff are checking your documents.
        </Text>
      )}
      {state === 'rejected' && (
        <Notice tone="danger" message="Please submit again" detail={rejectReason} />
      )}
      {!isSubmitted(state) && (blocker || <DocumentForm {...formProps} />)}
    </Card>
  );
}
