import { ApiError } from '@realtor/domain/api/api-error';
import {
  changePasswordEndpoint,
  confirmPasswordResetEndpoint,
  refreshSessionEndpoint,
  requestPasswordResetEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@realtor/domain/auth/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { Router } from '../../http/router.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { sendResetCodeJob } from './jobs.ts';
import { findStaffByCredentials, replacePassword } from './passwords.ts';
import { checkResetCode } from './reset-codes.ts';
import { endSession, refreshSession, startSession } from './sessions.ts';

export const PASSWORD_LIMIT_PER_EMAIL: RateLimit = { name: 'password', maxCount: 10, windowSeconds: 900 };
export const RESET_LIMIT_PER_EMAIL: RateLimit = { name: 'reset', maxCount: 5, windowSeconds: 3600 };
/** High, because a whole office can share one address. */
export const AUTH_LIMIT_PER_IP: RateLimit = { name: 'auth-ip', maxCount: 300, windowSeconds: 900 };

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  const { database, jobQueue, rateLimiter } = dependencies;

  router.addPublicRoute(signInEndpoint, async ({ input, request }) => {
    await rateLimiter.consume(AUTH_LIMIT_PER_IP, request.ip);
    await rateLimiter.consume(PASSWORD_LIMIT_PER_EMAIL, input.email);
    const user = await findStaffByCredentials(dependencies, input);
    if (!user) {
      throw new ApiError(401, 'invalid_credentials', 'email or password is wrong');
    }
    await rateLimiter.reset(PASSWORD_LIMIT_PER_EMAIL, input.email);
    return startSession(dependencies, user);
  });

  router.addPublicRoute(refreshSessionEndpoint, ({ input }) =>
    refreshSession(dependencies, input.refreshToken),
  );

  router.addPublicRoute(signOutEndpoint, async ({ input }) => {
    await endSession(database, input.refreshToken);
    return {};
  });

  router.addPublicRoute(requestPasswordResetEndpoint, async ({ input, request }) => {
    await rateLimiter.consume(AUTH_LIMIT_PER_IP, request.ip);
    await rateLimiter.consume(RESET_LIMIT_PER_EMAIL, input.email);
    await enqueueJob(jobQueue, database, sendResetCodeJob, input);
    return {};
  });

  router.addPublicRoute(confirmPasswordResetEndpoint, async ({ input, request }) => {
    await rateLimiter.consume(AUTH_LIMIT_PER_IP, request.ip);
    const user = await checkResetCode(dependencies, input);
    if (!user) {
      throw new ApiError(400, 'invalid_reset_code', 'code is wrong, expired or out of attempts');
    }
    await replacePassword(dependencies, { staffId: user.id, password: input.password, keptSessionId: null });
    await rateLimiter.reset(PASSWORD_LIMIT_PER_EMAIL, input.email);
    return startSession(dependencies, user);
  });

  router.addRoute(changePasswordEndpoint, async ({ input, user }) => {
    await rateLimiter.consume(PASSWORD_LIMIT_PER_EMAIL, user.email);
    if (
      !(await findStaffByCredentials(dependencies, { email: user.email, password: input.currentPassword }))
    ) {
      throw new ApiError(400, 'wrong_password', 'currentPassword is wrong', {
        currentPassword: 'wrong_password',
      });
    }
    await replacePassword(dependencies, {
      staffId: user.id,
      password: input.newPassword,
      keptSessionId: user.sessionId,
    });
    return {};
  });
}
