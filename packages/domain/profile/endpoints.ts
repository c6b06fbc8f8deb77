import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api/endpoint.ts';
import { codeSentSchema, codeSubmissionSchema } from '../credentials/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { accountDeletionRequestSchema, deletionPreviewSchema, profileSchema, profileUpdateSchema } from './schemas.ts';

export const getProfileEndpoint = {
  method: 'GET',
  url: '/api/profile',
  schema: { response: { 200: profileSchema } },
} as const satisfies Endpoint;

export const updateProfileEndpoint = {
  method: 'PATCH',
  url: '/api/profile',
  schema: { body: profileUpdateSchema, response: { 200: profileSchema } },
} as const satisfies Endpoint;

export const sendPhoneChangeCodeEndpoint = {
  method: 'POST',
  url: '/api/profile/phone-code',
  schema: { body: z.object({ phone: phoneSchema }), response: { 200: codeSentSchema } },
} as const satisfies Endpoint;

export const changePhoneEndpoint = {
  method: 'PUT',
  url: '/api/profile/phone',
  schema: { body: codeSubmissionSchema.extend({ phone: phoneSchema }), response: { 200: profileSchema } },
} as const satisfies Endpoint;

export const getDeletionPreviewEndpoint = {
  method: 'GET',
  url: '/api/profile/deletion-preview',
  schema: { response: { 200: deletionPreviewSchema } },
} as const satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'POST',
  url: '/api/profile/deletion',
  schema: { body: accountDeletionRequestSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;
