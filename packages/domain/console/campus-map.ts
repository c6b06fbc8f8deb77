import type { Endpoint } from '../api/endpoint.ts';
import { campusMapSchema, campusSchema } from '../campuses/schemas.ts';
import { campusParamsSchema } from './common.ts';

export const getStaffCampusEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, response: { 200: campusSchema } },
} as const satisfies Endpoint;

export const getStaffCampusMapEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/map',
  config: { access: 'dispatcher' },
  schema: { params: campusParamsSchema, response: { 200: campusMapSchema } },
} as const satisfies Endpoint;
