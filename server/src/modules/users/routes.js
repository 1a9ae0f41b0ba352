import { referenceSchema } from '../../lib/schemas.js';
import { UpdateProfileBody, User } from './schemas.js';
import { getProfile, updateProfile } from './service.js';

export default async function registerUserRoutes(app) {
  app.get(
    '/me',
    {
      schema: {
        tags: ['Profile'],
        summary: 'Get the profile',
        response: { 200: referenceSchema(User) },
      },
    },
    request => getProfile(app.pool, request.userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        tags: ['Profile'],
        summary: 'Change the name, the postal code or the active charity',
        body: UpdateProfileBody,
        response: { 200: referenceSchema(User) },
      },
    },
    request =>
      updateProfile(app, { userId: request.userId, changes: request.body }),
  );
}
