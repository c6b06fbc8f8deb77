/** One row for each booking that staff made. The cars of one off-campus group share `requestId`. */
interface StaffBookingRow {
  bookingId: string;
  requestId: string;
  carNumber: number;
  carCount: number;
}

export interface StaffBookingTables {
  staffBookings: StaffBookingRow;
}
