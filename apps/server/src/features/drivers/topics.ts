import { carPositionSchema } from '@campus-ride/domain/drivers/schemas';
import { z } from 'zod';
import { defineTopic } from '../../realtime/topic.ts';

/** The event id is a driver id. */
export const driverChangedTopic = defineTopic('driverChanged', z.object({ version: z.int() }));

/** The event id is a driver id. */
export const driverPositionTopic = defineTopic('driverPosition', carPositionSchema);
