import { Platform } from 'react-native';
import { z } from 'zod';

// The web app's content policy forbids eval, which zod would try as soon as the first schema is built.
z.config({ jitless: Platform.OS === 'web' });
