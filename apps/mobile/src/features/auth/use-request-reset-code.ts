import { requestPasswordResetEndpoint } from '@realtor/domain/auth/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLanguage } from '../../ui/use-language.ts';
import { useSession } from './session-context.ts';

export function useRequestResetCode(): UseMutationResult<object, Error, string> {
  const { transport } = useSession();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) => transport.send(requestPasswordResetEndpoint, { email, language }),
  });
}
