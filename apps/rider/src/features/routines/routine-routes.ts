import { router } from 'expo-router';

export const NEW_ROUTINE_ID = 'new';

export function openRoutineEditor(id: string): void {
  router.navigate({ pathname: '/routines/[id]', params: { id } });
}
