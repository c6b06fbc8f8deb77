/** The keys are stored in the append-only audit log, so none may be renamed or removed. */
export const AUDIT_ACTION_LABELS = {
  'staff.signIn': 'Signed in',
  'staff.add': 'Added a staff member',
  'staff.edit': 'Edited a staff member',
  'staff.remove': 'Removed a staff member',

  'incident.view': 'Opened an incident',
  'incident.acknowledge': 'Acknowledged an incident',
  'incident.note': 'Added a note to an incident',
  'incident.reply': 'Replied to an incident',
  'incident.resolve': 'Resolved an incident',
  'sos.list': 'Opened the SOS log',

  'booking.view': 'Opened a ride',
  'booking.create': 'Booked a ride',
  'booking.rematch': 'Rematched a ride',
  'booking.offer': 'Offered a ride to a driver',
  'booking.start': 'Started a trip without its code',
  'booking.complete': 'Completed a ride',
  'booking.cancel': 'Cancelled a ride',
  'booking.refund': 'Refunded a fare',
  'booking.confirmCash': 'Confirmed a cash payment',
  'booking.reverseDebit': 'Reversed a wallet debit',

  'rider.view': 'Opened a rider’s record',
  'rider.credit': 'Gave goodwill credit',
  'rider.suspend': 'Suspended an account',
  'rider.reinstate': 'Reinstated an account',
  'rider.resetPhone': 'Reset a phone number',
  'rider.resetEmail': 'Reset an email address',
  'rider.releasePhone': 'Released a recycled number',
  'pass.refund': 'Refunded a pass',
  'debt.resolve': 'Resolved a debt',

  'driver.view': 'Opened a driver’s record',
  'driver.add': 'Added a driver',
  'driver.edit': 'Edited a driver',
  'driver.suspend': 'Suspended a driver',
  'driver.reinstate': 'Reinstated a driver',
  'payout.send': 'Sent a payout',
  'payout.record': 'Recorded a payment made by hand',
  'payment.credit': 'Credited a mismatched payment',
  'refundDue.send': 'Sent a refund due',
  'refundDue.markPaid': 'Marked a refund due as paid',

  'campus.import': 'Imported a campus',
  'campus.edit': 'Changed campus settings',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
