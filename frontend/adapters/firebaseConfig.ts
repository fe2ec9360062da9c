import Constants from 'expo-constants';
import { z } from 'zod';

const firebaseConfigSchema = z.object({
  apiKey: z.string('FIREBASE_API_KEY was not set when the app was built').min(1),
  projectId: z.string('FIREBASE_PROJECT_ID was not set when the app was built').min(1),
});

export function readFirebaseConfig(): z.infer<typeof firebaseConfigSchema> {
  const result = firebaseConfigSchema.safeParse(Constants.expoConfig?.extra?.firebase ?? {});
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
