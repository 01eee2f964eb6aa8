/** The other ports follow from Expo's, which is how the app finds the API at run time. */
export function portsBeside(expo: number): { expo: number; api: number; inbox: number; feeds: number } {
  return { expo, api: expo + 1, inbox: expo + 2, feeds: expo + 3 };
}
