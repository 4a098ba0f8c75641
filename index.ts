import 'expo-router/entry';

import { startApp } from '@/lib/session';

// Before the first render, so that the server's replies travel while the screen is being built.
void startApp();
