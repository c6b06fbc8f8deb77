export { OwnReportScreen as default } from '@campus-ride/client/reports/own-report-screen';
