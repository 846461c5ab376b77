import type { UploadTarget } from '@realtor/domain/uploads/upload';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { useUserScope } from '../api/user-scope.ts';
import { getFileErrorCode } from './file-errors.ts';
import type { PickedFile } from './picked-file.ts';
import { sendFile, type SentFile } from './send-file.ts';

export interface FileUploadState {
  file: PickedFile | null;
  /** Set once the server holds `file`. */
  sentFile: SentFile | null;
  progress: number;
  errorCode: string | null;
  /** Replaces the current file. Pass `file` again to retry. */
  startUpload: (file: PickedFile) => void;
  clearUpload: () => void;
}

/** Uploads the one file of a form, which attaches it on submit. Leaving the form aborts the upload. */
export function useFileUpload(target: UploadTarget, targetId: string): FileUploadState {
  const { imageResizer, mediaStore } = useAdapters();
  const { api } = useUserScope();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const upload = useMutation({
    mutationFn: (file: PickedFile) => {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress(0);
      const options = { target, targetId, controller, onProgress: setProgress };
      return sendFile({ api, imageResizer, mediaStore }, file, options);
    },
  });

  return {
    file: upload.variables ?? null,
    sentFile: upload.data ?? null,
    progress,
    errorCode: upload.error && getFileErrorCode(upload.error),
    startUpload: upload.mutate,
    clearUpload: () => {
      controllerRef.current?.abort();
      upload.reset();
    },
  };
}
