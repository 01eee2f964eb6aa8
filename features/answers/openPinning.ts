import { router } from 'expo-router';

/** Opens the screen that pins an answer. Without a view, it starts from the answer that the class has. */
export function openPinning(classId: string, viewIndex?: number): void {
  router.navigate(`/class/${classId}/answer${viewIndex === undefined ? '' : `?view=${viewIndex}`}`);
}
