export { ReportProblemScreen as default } from '../../../../features/receipts/report-problem-screen';
