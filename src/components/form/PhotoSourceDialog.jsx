import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { Button, ConfirmDialog, ErrorNotice } from '../ui';

const UNREADABLE_PHOTO = { message: 'We could not open that photo. Try another one.' };

/** Calls `onPick` with a base64 JPEG that fits `limits`. */
export function PhotoSourceDialog({ title, isSelfie, limits, onPick, onDismiss }) {
  const { photos } = useServices();
  const [activeSource, setActiveSource] = useState(null);
  const [error, setError] = useState(null);

  async function pickPhoto(source) {
    setActiveSource(source);
    try {
      const base64 = await photos.pickPhoto({ source, isSelfie, limits });
      if (base64) onPick(base64);
      onDismiss();
    } catch (pickError) {
      setError(pickError.details ?? UNREADABLE_PHOTO);
      setActiveSource(null);
    }
  }

  return (
    <ConfirmDialog title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
      <ErrorNotice error={error} />
      <Button
        label="Take a photo"
        icon="camera"
        isLoading={activeSource === 'camera'}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        label="Choose from gallery"
        icon="image"
        variant="outline"
        isLoading={activeSource === 'gallery'}
        onPress={() => pickPhoto('gallery')}
      />
    </ConfirmDialog>
  );
}
