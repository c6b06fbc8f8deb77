import {
  changePhoneEndpoint,
  deleteAccountEndpoint,
  getDeletionPreviewEndpoint,
  getProfileEndpoint,
  sendPhoneChangeCodeEndpoint,
  updateProfileEndpoint,
} from '@campus-ride/domain/profile/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getProfile } from '../auth/queries.ts';
import { changePhone, sendPhoneChangeCode } from './change-phone.ts';
import { deleteAccount } from './delete-account.ts';
import { previewDeletion } from './preview-deletion.ts';
import { updateProfile } from './update-profile.ts';

export function registerProfileRoutes(app: App, context: AppContext): void {
  app.route({ ...getProfileEndpoint, handler: ({ user }) => getProfile(context.database, user.id) });
  app.route({ ...updateProfileEndpoint, handler: ({ user, body }) => updateProfile(context, user.id, body) });
  app.route({
    ...sendPhoneChangeCodeEndpoint,
    handler: ({ user, body }) => sendPhoneChangeCode(context, user.id, body.phone),
  });
  app.route({
    ...changePhoneEndpoint,
    handler: ({ user, body }) => changePhone(context, user.id, body.phone, body),
  });
  app.route({ ...getDeletionPreviewEndpoint, handler: ({ user }) => previewDeletion(context, user.id) });
  app.route({
    ...deleteAccountEndpoint,
    handler: async ({ user, body }) => {
      await deleteAccount(context, user.id, body);
      return {};
    },
  });
}
