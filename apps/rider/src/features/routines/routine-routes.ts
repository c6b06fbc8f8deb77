import { router } from 'expo-router';

export const NEW_ROUTINE_ID = 'new';

export function openRoutineEditor(id: string): void {
  router.navigate({ pathname: '/routines/[id]', params: { id } });
}

export function openRoutineDates(id: string): void {
  router.navigate({ pathname: '/routine-dates/[id]', params: { id } });
}
