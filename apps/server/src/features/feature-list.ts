import { mergeRowCountsJob } from '../database/row-counts.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Router } from '../http/router.ts';
import type { Job } from '../jobs/job-queue.ts';
import { authJobs } from './auth/jobs.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { clientRequestJobs } from './client-requests/jobs.ts';
import { registerClientRequestRoutes } from './client-requests/routes.ts';
import { registerCommentRoutes } from './comments/routes.ts';
import { registerDevelopmentRoutes } from './developments/routes.ts';
import { registerDistrictRoutes } from './districts/routes.ts';
import { registerDocumentRoutes } from './documents/routes.ts';
import { feedbackJobs } from './feedback/jobs.ts';
import { registerFeedbackRoutes } from './feedback/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { registerInternalRequestRoutes } from './internal-requests/routes.ts';
import { registerMediaRoutes } from './media/routes.ts';
import { registerMortgageRoutes } from './mortgages/routes.ts';
import { registerMyPropertyRoutes } from './my-properties/routes.ts';
import { registerNewsRoutes } from './news/routes.ts';
import { registerNotificationRoutes } from './notifications/routes.ts';
import { registerPropertyRoutes } from './properties/routes.ts';
import { registerRatingRoutes } from './ratings/routes.ts';
import { registerSearchRoutes } from './search/routes.ts';
import { registerSelectionRoutes } from './selections/routes.ts';
import { registerShowingRoutes } from './showings/routes.ts';
import { registerFavouriteRoutes } from './staff/favourite-routes.ts';
import { registerStaffRoutes } from './staff/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { uploadJobs } from './uploads/jobs.ts';
import { registerUploadRoutes } from './uploads/routes.ts';

export const FEATURE_ROUTES: ((router: Router, dependencies: Dependencies) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerMediaRoutes,
  registerSearchRoutes,
  registerPropertyRoutes,
  registerDevelopmentRoutes,
  registerMyPropertyRoutes,
  registerUploadRoutes,
  registerSyncRoutes,
  registerStaffRoutes,
  registerFavouriteRoutes,
  registerDistrictRoutes,
  registerClientRequestRoutes,
  registerCommentRoutes,
  registerDocumentRoutes,
  registerShowingRoutes,
  registerNotificationRoutes,
  registerSelectionRoutes,
  registerInternalRequestRoutes,
  registerMortgageRoutes,
  registerNewsRoutes,
  registerRatingRoutes,
  registerFeedbackRoutes,
];

export const FEATURE_JOBS: Job[] = [
  ...authJobs,
  ...clientRequestJobs,
  ...uploadJobs,
  ...feedbackJobs,
  mergeRowCountsJob,
];
