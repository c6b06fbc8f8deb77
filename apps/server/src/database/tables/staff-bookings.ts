/** One row for each booking that staff made. The cars of one off-campus group share `requestId`. */
export interface StaffBookingRow {
  bookingId: string;
  requestId: string;
  carNumber: number;
  carCount: number;
}

export interface StaffBookingTables {
  staffBookings: StaffBookingRow;
}
