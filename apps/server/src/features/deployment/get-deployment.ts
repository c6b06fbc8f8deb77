import type { Deployment } from '@campus-ride/domain/deployment/schemas';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';

async function findCampusOperatorPhone(database: Database): Promise<string | null> {
  const campus = await database
    .selectFrom('campuses')
    .select('operatorSmsNumber')
    .where('isLive', '=', true)
    .orderBy('slug')
    .limit(1)
    .executeTakeFirst();
  return campus?.operatorSmsNumber ?? null;
}

/** Without OPERATOR_PHONE, the contact number is that of the first live campus. */
export async function getDeployment({ database, config, paymentGateway, voiceRelay }: AppContext): Promise<Deployment> {
  return {
    operator: { ...config.operator, phone: config.operator.phone ?? (await findCampusOperatorPhone(database)) },
    features: { hasMobileMoney: paymentGateway !== null, hasCalls: voiceRelay !== null },
  };
}
