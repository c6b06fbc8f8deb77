import { z } from 'zod';

/**
 * `user` accepts any app's session token; `driver` also requires a registered driver who is not suspended.
 * `dispatcher` accepts any staff session token; `admin` also requires that role.
 */
export type AccessLevel = 'public' | 'user' | 'driver' | 'dispatcher' | 'admin';

/** The server spreads an endpoint into Fastify's route options, and the API client builds its request from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** The access level is `user` when omitted. */
  config?: { access: AccessLevel };
  schema: {
    params?: z.ZodType<Record<string, string>, Record<string, string>>;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

export type EndpointInput<E extends Endpoint> = {
  [Part in Exclude<keyof E['schema'], 'response'>]: z.input<E['schema'][Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['schema']['response'][200]>;

// PostgreSQL returns UUIDs in lower case, and ids are compared as strings.
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime();

export const emptyResponseSchema = z.object({});
