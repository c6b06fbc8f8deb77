export function formatRequestOutcome(subject: string, isApplied: boolean): string {
  return isApplied ? `${subject} went through.` : `${subject} didn’t go through.`;
}
