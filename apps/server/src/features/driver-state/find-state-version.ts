import { createVersionQuery } from '../../realtime/create-version-query.ts';

export const findStateVersion = createVersionQuery((database, driverIds) =>
  database
    .selectFrom('drivers')
    .select(['userId as id', 'stateVersion as version'])
    .where('userId', 'in', driverIds)
    .execute(),
);
