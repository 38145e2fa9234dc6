import { useRef, useState } from 'react';
import { Refusal } from '../../functions/domain/refusals.js';
import { DOCUMENT_KINDS_BY_SUBJECT } from '../../functions/domain/verification.js';
import {
  useSubmitVerificationMutation,
  useUploadDocumentMutation,
} from '../store/api/verification';
import { useServices } from './useServices';

/**
 * Collects a subject's photos, uploads them one by one and submits them. A retry skips finished
 * uploads.
 */
export function useDocumentSubmission({ subject, vehicleId }) {
  const { createId } = useServices();
  const kinds = DOCUMENT_KINDS_BY_SUBJECT[subject];
  const [photoByKind, setPhotoByKind] = useState({});
  const [request, setRequest] = useState({});
  const uploadedIds = useRef(new Set());
  const [uploadDocument] = useUploadDocumentMutation();
  const [submitVerification] = useSubmitVerificationMutation();

  function setPhoto(kind, base64) {
    setRequest({});
    setPhotoByKind({ ...photoByKind, [kind]: { id: createId(), kind, base64 } });
  }

  async function submitPhotos() {
    const photos = kinds.map((kind) => photoByKind[kind]);
    if (!photos.every(Boolean))
      return setRequest({ error: new Refusal('documents_missing').details });
    try {
      for (const [uploadedCount, photo] of photos.entries()) {
        setRequest({ isLoading: true, uploadedCount });
        if (!uploadedIds.current.has(photo.id)) await uploadDocument(photo).unwrap();
        uploadedIds.current.add(photo.id);
      }
      setRequest({ isLoading: true, uploadedCount: photos.length });
      await submitVerification({ subject, vehicleId, docIds: photos.map(({ id }) => id) }).unwrap();
      setPhotoByKind({});
      setRequest({});
    } catch (error) {
      setRequest({ error });
    }
  }

  return { kinds, photoByKind, setPhoto, submitPhotos, request };
}
