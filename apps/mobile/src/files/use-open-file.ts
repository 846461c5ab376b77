import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../adapters/adapters.ts';
import { useErrorToast } from '../ui/use-error-toast.ts';
import { runTransfer } from './run-transfer.ts';

interface RemoteFile {
  id: string;
  name: string;
  contentType: string;
  /** Called for each download, so that the signed URL is fresh. */
  getUrl: () => Promise<string>;
}

/** Shows a file in the phone's viewer, downloading it the first time. A failure appears as a toast. */
export function useOpenFile({ id, name, contentType, getUrl }: RemoteFile): {
  openFile: () => void;
  isOpening: boolean;
} {
  const { fileViewer, mediaStore } = useAdapters();
  const showError = useErrorToast();

  async function downloadFile(): Promise<string> {
    const url = await getUrl();
    const controller = new AbortController();
    return runTransfer(controller, (onProgress) =>
      mediaStore.downloadFile({ url, id, name, onProgress, signal: controller.signal }),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const uri = (await mediaStore.findFile(id, name)) ?? (await downloadFile());
      await fileViewer.openFile({ uri, name, contentType });
    },
    onError: showError,
  });
  return { openFile: () => isPending || mutate(), isOpening: isPending };
}
