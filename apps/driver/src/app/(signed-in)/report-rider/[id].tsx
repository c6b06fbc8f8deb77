export { ReportRiderScreen as default } from '../../../features/reports/report-rider-screen';
