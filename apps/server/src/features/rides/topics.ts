import { z } from 'zod';
import { defineTopic } from '../../realtime/topic.ts';

/** The event id is a ride id. */
export const rideChangedTopic = defineTopic('rideChanged', z.null());
