import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { ACCOUNT_DELETION_PAGE_PATH, PRIVACY_PAGE_PATH, TERMS_PAGE_PATH } from '@campus-ride/domain/privacy/page-paths';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { getDeployment } from '../deployment/get-deployment.ts';
import { INCIDENT_CAUSES_TEXT } from './incident-causes.ts';
import { RETENTION_PERIODS } from './retention-periods.ts';

const PAGES = [
  { path: PRIVACY_PAGE_PATH, templateName: 'legal-privacy', label: 'Privacy' },
  { path: TERMS_PAGE_PATH, templateName: 'legal-terms', label: 'Terms' },
  { path: ACCOUNT_DELETION_PAGE_PATH, templateName: 'legal-account-deletion', label: 'Account deletion' },
];

async function getPageData(context: AppContext, currentPath: string): Promise<object> {
  const { operator, features } = await getDeployment(context);
  return {
    ...features,
    currentPath,
    pages: PAGES,
    operator: { ...operator, formattedPhone: operator.phone && formatPhoneNumber(operator.phone) },
    periods: RETENTION_PERIODS,
    incidentCauses: INCIDENT_CAUSES_TEXT,
    emergencyNumber: EMERGENCY_NUMBER,
    riderWebUrl: context.config.riderWebUrl,
  };
}

export function registerLegalPageRoutes(app: App, context: AppContext): void {
  const errorHandler = createPageErrorHandler('notice', {
    title: 'This page didn’t load',
    text: 'The problem is on our side. Try again in a moment.',
  });

  for (const { path, templateName } of PAGES) {
    app.get(path, { config: { access: 'public' }, errorHandler }, async (_request, reply) =>
      sendPage(reply, templateName, await getPageData(context, path)),
    );
  }
}
