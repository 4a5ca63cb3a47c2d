import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { idSchema } from './primitives';

const reportTargetTypeSchema = z.enum(['user', 'message', 'story']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportReasonSchema = z.enum(['spam', 'harassment', 'violence', 'sexualContent', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportRequestSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    url: '/reports',
    schema: {
      summary: 'Report a user, or content that the requesting user can see; idempotent',
      body: reportRequestSchema,
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
